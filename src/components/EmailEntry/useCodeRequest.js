import {useStore} from 'react-redux';
import {requestEmailCode} from 'store/auth/authThunks';
import {selectClock} from 'store/clock/clockSelectors';

/**
 * Returns `requestCode(email)`, which resolves with the route params of
 * CodeEntry: {email, isCodeSent, resendAt}. `resendAt` is a monotonic time.
 * A rate limit also resolves, because an earlier code may still be valid.
 */
const useCodeRequest = () => {
  const {dispatch, getState} = useStore();
  const getTimeAfter = seconds =>
    selectClock(getState()).monotonicTimeMs + seconds * 1000;

  return async email => {
    try {
      const {resendAfterSeconds} = await dispatch(requestEmailCode(email));
      return {
        email,
        isCodeSent: true,
        resendAt: getTimeAfter(resendAfterSeconds),
      };
    } catch (error) {
      if (error.code !== 'rateLimited') {
        throw error;
      }
      const resendAt = getTimeAfter(error.details.retryAfterSeconds ?? 0);
      return {email, isCodeSent: false, resendAt};
    }
  };
};

export default useCodeRequest;
