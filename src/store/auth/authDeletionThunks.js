// The deletion status is stored before each step, so that a lost response or a
// crash still ends in the wipe: 'requested', then 'confirmed', then absent.
import {assertOnline} from 'store/app/appSelectors';
import {lastCreditCleared} from 'store/scan/scanSlice';
import {loadSnapshot} from 'store/snapshot';
import {ACCOUNT_DELETION_KEY} from 'store/storageKeys';
import {cancelStrictModeNotification} from 'store/strictMode/strictModeNotification';
import {deletionDeferred} from './authSlice';
import {clearSession} from './authThunks';

const wipeLocalData = () => (dispatch, getState, services) =>
  services.enforcementMutex.runExclusive(async () => {
    await services.keyValueStorage.setItem(ACCOUNT_DELETION_KEY, 'confirmed');
    await services.database.deleteAllData();
    await services.screenTime.clearPolicy();
    await dispatch(cancelStrictModeNotification());
    await services.secureStorage.deleteSessionToken();
    await services.keyValueStorage.clear();
    dispatch(lastCreditCleared());
    await dispatch(loadSnapshot());
  });

const requestDeletion =
  ({isRetry}) =>
  async (dispatch, getState, {api, keyValueStorage}) => {
    if (!isRetry) {
      assertOnline(getState());
      await keyValueStorage.setItem(ACCOUNT_DELETION_KEY, 'requested');
    }
    try {
      await api.deleteAccount();
    } catch (error) {
      if (error.code !== 'invalidSession') {
        dispatch(deletionDeferred());
        throw error;
      }
      // A 401 confirms an earlier request. On the first one, nothing was deleted.
      if (!isRetry) {
        await dispatch(clearSession());
        throw error;
      }
    }
  };

const completeDeletion = status => async dispatch => {
  if (status !== 'confirmed') {
    await dispatch(requestDeletion({isRetry: status === 'requested'}));
  }
  await dispatch(wipeLocalData());
};

const runWithDeletionStatus = ({keyValueStorage, sessionMutex}, callback) =>
  sessionMutex.runExclusive(async () =>
    callback(await keyValueStorage.getItem(ACCOUNT_DELETION_KEY)),
  );

export const deleteAccount = () => (dispatch, getState, services) =>
  runWithDeletionStatus(services, status => dispatch(completeDeletion(status)));

/** Finishes a deletion that an error or a crash interrupted. */
export const resumeAccountDeletion = () => (dispatch, getState, services) =>
  runWithDeletionStatus(
    services,
    status => status && dispatch(completeDeletion(status)),
  );

/** A rejected session signs the user out, unless their own deletion ended it. */
export const handleSessionRejection = () => (dispatch, getState, services) =>
  runWithDeletionStatus(services, status =>
    dispatch(status ? completeDeletion(status) : clearSession()),
  );
