import {useState} from 'react';
import {useDispatch} from 'react-redux';
import ConfirmationSheet from 'common/ConfirmationSheet/ConfirmationSheet';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {startStrictMode} from 'store/strictMode/strictModeThunks';

const LockInSheet = ({option, actionText, onClose}) => {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const [error, setError] = useState(null);

  const [confirmDuration, isPending] = useAsyncAction(async () => {
    setError(null);
    await dispatch(startStrictMode(option.dayCount));
    onClose();
    haptics.playSuccess();
    showToast({type: 'success', message: actionText.success});
  }, setError);

  return (
    <ConfirmationSheet
      isVisible
      icon="shield-lock"
      title={actionText.formatQuestion(option.dayCount)}
      message={strings.strictMode.formatConfirmationMessage(option.endTime)}
      error={error && getErrorMessage(error)}
      confirmLabel={actionText.confirm}
      cancelLabel={strings.strictMode.cancel}
      isLoading={isPending}
      onConfirm={confirmDuration}
      onCancel={onClose}
    />
  );
};

export default LockInSheet;
