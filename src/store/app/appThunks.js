import {resumeAccountDeletion} from 'store/auth/authDeletionThunks';
import {selectIsSignedIn} from 'store/auth/authSelectors';
import {refreshEntitlement} from 'store/billing/billingThunks';
import {verifyClock} from 'store/clock/clockThunks';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {loadCachedBalance} from 'store/ledger/ledgerCache';
import {loadPermissions} from 'store/permissions/permissionsThunks';
import {selectIsOnline} from './appSelectors';
import {launchFailed, launchSucceeded, launchUrlRead} from './appSlice';

/** Reads what can change on the phone while the app is closed. Needs no network. */
export const syncWithPhone = () => dispatch =>
  Promise.all([dispatch(syncEnforcement()), dispatch(loadPermissions())]);

/** Never rejects: each task runs again on the next foreground or reconnection. */
export const syncWithServer = () => async (dispatch, getState) => {
  const tasks = [resumeAccountDeletion(), verifyClock()];
  if (selectIsOnline(getState()) && selectIsSignedIn(getState())) {
    tasks.push(refreshEntitlement());
  }
  await Promise.allSettled(tasks.map(task => dispatch(task)));
};

export const launchApp = () => async dispatch => {
  try {
    await dispatch(syncWithPhone());
    dispatch(launchSucceeded());
  } catch (error) {
    dispatch(launchFailed(error.code ?? 'unknown'));
    await dispatch(loadCachedBalance());
  }
};

/** Resolves with the launch URL once, so that a recovery does not reopen its screen. */
export const consumeLaunchUrl =
  () =>
  async (dispatch, getState, {linking}) => {
    if (getState().app.isLaunchUrlRead) {
      return null;
    }
    dispatch(launchUrlRead());
    return linking.getInitialUrl();
  };
