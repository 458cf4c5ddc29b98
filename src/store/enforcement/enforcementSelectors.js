import {selectOverrideRemainingSeconds} from 'store/override/overrideSelectors';

export const selectAuthorizationStatus = state =>
  state.enforcement.authorizationStatus;

/** @returns {'authorizationRevoked' | 'selectionVoided' | 'monitoringStopped' | null} */
export const selectEnforcementProblem = state => {
  const {authorizationStatus, isMonitoring, hasSyncFailed} = state.enforcement;
  const isAuthorizationUnknown =
    hasSyncFailed && authorizationStatus === 'notDetermined';
  if (authorizationStatus !== 'approved' && !isAuthorizationUnknown) {
    return 'authorizationRevoked';
  }
  if (state.settings.isSelectionVoided) {
    return 'selectionVoided';
  }
  return hasSyncFailed || !isMonitoring ? 'monitoringStopped' : null;
};

/** @returns {'paused' | 'locked' | 'override' | 'unlocked'} */
export const selectLockState = state => {
  const problem = selectEnforcementProblem(state);
  if (problem === 'authorizationRevoked' || problem === 'selectionVoided') {
    return 'paused';
  }
  if (state.enforcement.isShielded) {
    return 'locked';
  }
  if (selectOverrideRemainingSeconds(state) > 0) {
    return 'override';
  }
  return problem === 'monitoringStopped' ? 'paused' : 'unlocked';
};
