import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import ConfirmationSheet from 'common/ConfirmationSheet/ConfirmationSheet';
import strings from 'localization/strings';

/** Asks before the screen is left while `hasChanges`. */
const DiscardConfirmation = ({hasChanges, icon = 'pencil-off', message}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={blockedAction !== null}
      icon={icon}
      title={strings.common.discardTitle}
      message={message}
      confirmLabel={strings.common.discard}
      cancelLabel={strings.common.keepEditing}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default DiscardConfirmation;
