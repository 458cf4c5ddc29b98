import useAnnouncement from 'common/Announcement/useAnnouncement';
import Entrance from 'common/Entrance/Entrance';
import Icon from 'common/Icon/Icon';
import {TextBodyStrong} from 'common/Text/Text';
import tones from 'theme/tones';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const Ribbon = ({icon, tone, message}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = tones[tone];
  useAnnouncement(message);

  return (
    <Entrance
      animation="pop"
      style={[styles.ribbon, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <TextBodyStrong
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.ribbonText}>
        {message}
      </TextBodyStrong>
    </Entrance>
  );
};

export default Ribbon;
