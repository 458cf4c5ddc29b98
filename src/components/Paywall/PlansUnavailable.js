import Card from 'common/Card/Card';
import IconTile from 'common/IconTile/IconTile';
import {TextBody} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import useIsShortWindow from 'hooks/useIsShortWindow';
import useStyles from './styles';

const PlansUnavailable = ({icon, tone = 'neutral', message}) => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(message);

  return (
    <Card
      style={[styles.plansUnavailable, !isShortWindow && styles.twoPlanHeight]}>
      <IconTile icon={icon} tone={tone} />
      <TextBody align="center">{message}</TextBody>
    </Card>
  );
};

export default PlansUnavailable;
