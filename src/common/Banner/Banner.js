import {View} from 'react-native';
import Button from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {TextBody, TextBodyStrong} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import tones from 'theme/tones';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const TONE_ICONS = {
  danger: 'alert-circle',
  warning: 'alert',
  info: 'information',
  positive: 'check-circle',
};

const Banner = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <TextBodyStrong color={foreground}>{title}</TextBodyStrong>
          ) : null}
          {message ? <TextBody>{message}</TextBody> : null}
        </View>
        {actionLabel ? (
          <Button
            isCompact
            label={actionLabel}
            color="background"
            onPress={() => onAction()}
            style={[styles.action, {backgroundColor: colors[foreground]}]}
          />
        ) : null}
      </View>
    </View>
  );
};

export default Banner;
