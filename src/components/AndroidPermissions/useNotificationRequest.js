import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {requestNotificationPermission} from 'store/permissions/permissionsThunks';

/**
 * Android reports notifications as denied before the first request too, so
 * only `hasRequested` identifies a refusal.
 */
const useNotificationRequest = () => {
  const dispatch = useDispatch();
  const [hasRequested, setHasRequested] = useState(false);

  const requestPermission = async () => {
    await dispatch(requestNotificationPermission());
    setHasRequested(true);
  };

  return {hasRequested, requestPermission};
};

export default useNotificationRequest;
