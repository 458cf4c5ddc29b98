import {useRef, useState} from 'react';
import showErrorToast from 'common/Toast/showErrorToast';

/**
 * Returns `[runAction, isPending]` for a user-triggered `action`. A call made
 * while one is pending is ignored, and a rejection goes to `onError`.
 */
const useAsyncAction = (action, onError = showErrorToast) => {
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isPendingRef = useRef(false);

  const runAction = async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};

export default useAsyncAction;
