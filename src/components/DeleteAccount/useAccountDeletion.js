import {useDispatch, useSelector} from 'react-redux';
import showErrorToast from 'common/Toast/showErrorToast';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {deleteAccount} from 'store/auth/authDeletionThunks';
import {selectIsDeletionDeferred} from 'store/auth/authSelectors';

const {deletion} = strings.settings;

const useAccountDeletion = () => {
  const dispatch = useDispatch();
  const isDeferred = useSelector(selectIsDeletionDeferred);

  const handleError = error => {
    // The screen for a deferred deletion explains its first failure.
    const isFirstOutage = error.code === 'serverUnreachable' && !isDeferred;
    if (error.code === 'invalidSession') {
      showToast({type: 'error', message: deletion.sessionExpired});
    } else if (!isFirstOutage) {
      showErrorToast(error);
    }
  };

  const [requestDeletion, isPending] = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    showToast({message: deletion.deleted});
  }, handleError);

  return {requestDeletion, isPending, isDeferred};
};

export default useAccountDeletion;
