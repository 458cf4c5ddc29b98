import {
  selectEnforcementProblem,
  selectLockState,
} from 'store/enforcement/enforcementSelectors';

/** Apps that are open while nothing meters them count as paused, not unlocked. */
const selectDisplayedLockState = state => {
  const lockState = selectLockState(state);
  const isUnmetered =
    lockState === 'unlocked' &&
    selectEnforcementProblem(state) === 'monitoringStopped';
  return isUnmetered ? 'paused' : lockState;
};

export default selectDisplayedLockState;
