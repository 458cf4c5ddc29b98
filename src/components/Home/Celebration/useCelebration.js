import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectLastCredit} from 'store/scan/scanSelectors';
import {creditCelebrated} from 'store/scan/scanSlice';

// Multiples of the fox's hop, so that the last hop completes.
export const CREDIT_DURATION_MS = 3600;
export const MILESTONE_DURATION_MS = 7200;

export const isMilestone = credit =>
  Boolean(credit?.hasReachedGoal || credit?.hasReachedStage);

/**
 * Returns the credit whose animation Home is playing, or null. The animation
 * starts when Home gains focus, and ends on a timeout or when Home loses focus.
 */
const useCelebration = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const lastCredit = useSelector(selectLastCredit);
  const credit = isFocused && !lastCredit?.isCelebrated ? lastCredit : null;

  useEffect(() => {
    if (!credit) {
      return undefined;
    }
    const endCelebration = () => dispatch(creditCelebrated());
    const timeoutId = setTimeout(
      endCelebration,
      isMilestone(credit) ? MILESTONE_DURATION_MS : CREDIT_DURATION_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      endCelebration();
    };
  }, [credit, dispatch]);

  return credit;
};

export default useCelebration;
