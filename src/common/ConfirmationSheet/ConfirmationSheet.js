import {View} from 'react-native';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import IconHalo from 'common/IconHalo/IconHalo';
import Sheet from 'common/Sheet/Sheet';
import TitledMessage from 'common/TitledMessage/TitledMessage';
import strings from 'localization/strings';
import useStyles from './styles';

/** Cancelling is the filled button. The sheet cannot be closed while `isLoading`. */
const ConfirmationSheet = ({
  isVisible,
  icon,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const styles = useStyles();

  const handleCancel = () => {
    if (!isLoading) {
      onCancel();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      hasHeader={false}
      onClose={handleCancel}>
      <View style={styles.summary}>
        {icon ? (
          <IconHalo
            icon={icon}
            size={88}
            tone={isDestructive ? 'danger' : 'positive'}
          />
        ) : null}
        <TitledMessage title={title} message={message} />
      </View>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'secondary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} disabled={isLoading} onPress={handleCancel} />
    </Sheet>
  );
};

export default ConfirmationSheet;
