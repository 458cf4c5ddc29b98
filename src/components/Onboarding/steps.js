import {
  selectAuthorizationStatus,
  selectEnforcementProblem,
} from 'store/enforcement/enforcementSelectors';
import {
  selectAndroidPermissions,
  selectCameraPermission,
} from 'store/permissions/permissionsSelectors';
import {selectHasBlockedSet} from 'store/settings/settingsSelectors';

export const STEP_NAMES = ['intro', 'permissions', 'apps', 'camera', 'name'];

export const selectHasValidBlockedSet = state =>
  selectHasBlockedSet(state) &&
  selectEnforcementProblem(state) !== 'selectionVoided';

/** Derives the step from the phone's state, which can change while the app is closed. */
export const selectInitialStepName = state => {
  const authorizationStatus = selectAuthorizationStatus(state);
  const androidPermissions = selectAndroidPermissions(state);

  if (authorizationStatus !== 'approved') {
    const hasAnsweredRequest = androidPermissions
      ? androidPermissions.usageAccess || androidPermissions.overlay
      : authorizationStatus === 'denied';
    return hasAnsweredRequest ? 'permissions' : 'intro';
  }
  if (!selectHasValidBlockedSet(state)) {
    // Android's step goes on to the recommended permissions.
    return androidPermissions ? 'permissions' : 'apps';
  }
  return selectCameraPermission(state) === 'approved' ? 'name' : 'camera';
};
