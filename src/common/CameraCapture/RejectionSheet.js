import Button from 'common/Button/Button';
import IconHalo from 'common/IconHalo/IconHalo';
import Sheet from 'common/Sheet/Sheet';
import StateMessage from 'common/StateMessage/StateMessage';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import useStyles from './styles';

const RejectionSheet = ({
  error,
  icon = 'alert-circle-outline',
  title = getErrorMessage(error),
  message,
  onRetry,
}) => {
  const styles = useStyles();

  return (
    <Sheet
      isVisible
      title={title}
      hasHeader={false}
      onClose={onRetry}
      footer={<Button label={strings.common.retry} onPress={onRetry} />}>
      <StateMessage
        illustration={<IconHalo icon={icon} tone="warning" size={88} />}
        title={title}
        message={message}
        style={styles.rejection}
      />
    </Sheet>
  );
};

export default RejectionSheet;
