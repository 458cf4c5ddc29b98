import useAnnouncement from 'common/Announcement/useAnnouncement';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import IconTile from 'common/IconTile/IconTile';
import {TextBody} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

const PlansUnavailable = ({icon, tone = 'neutral', message, onRetry}) => {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Card style={styles.plansUnavailable}>
      <IconTile icon={icon} tone={tone} />
      <TextBody align="center">{message}</TextBody>
      {onRetry ? (
        <Button
          variant="text"
          icon="refresh"
          label={strings.common.retry}
          onPress={onRetry}
        />
      ) : null}
    </Card>
  );
};

export default PlansUnavailable;
