import {View} from 'react-native';
import Button from 'common/Button/Button';
import IconHalo from 'common/IconHalo/IconHalo';
import TitledMessage from 'common/TitledMessage/TitledMessage';
import useAnnouncement from 'hooks/useAnnouncement';
import useStyles from './styles';

/** An empty, denied or failed state, centred in the available space. */
const StateMessage = ({
  icon,
  tone = 'positive',
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
  style,
}) => {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={[styles.container, style]}>
      {illustration ?? <IconHalo icon={icon} tone={tone} size={128} />}
      <View style={styles.text}>
        <TitledMessage title={title} message={message} />
      </View>
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={() => onAction()}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
};

export default StateMessage;
