import {useState} from 'react';
import {useDispatch} from 'react-redux';
import showErrorToast from 'common/Toast/showErrorToast';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {deleteAccount} from 'store/auth/authDeletionThunks';

const {deletion} = strings.settings;
const DEFERRING_ERROR_CODES = ['serverUnreachable', 'rateLimited'];

/** `isDeferred` means that the request is stored, and that the store will retry it. */
const useAccountDeletion = () => {
  const dispatch = useDispatch();
  const [isDeferred, setIsDeferred] = useState(false);

  const handleError = error => {
    if (DEFERRING_ERROR_CODES.includes(error.code) && !isDeferred) {
      setIsDeferred(true);
    } else if (error.code === 'invalidSession') {
      showToast({type: 'error', message: deletion.sessionExpired});
    } else {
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
