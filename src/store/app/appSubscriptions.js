// Each thunk starts a subscription and returns the function that ends it.
import {handleSessionRejection} from 'store/auth/authDeletionThunks';
import {refreshEntitlement} from 'store/billing/billingThunks';
import {tickClock, verifyClock} from 'store/clock/clockThunks';
import {lastCreditCleared} from 'store/scan/scanSlice';
import {pruneFingerprints} from 'store/scan/scanThunks';
import {selectIsOnline} from './appSelectors';
import {connectivityChanged, foregroundChanged} from './appSlice';
import {syncWithPhone, syncWithServer} from './appThunks';

const TICK_INTERVAL_MS = 1000;
const VERIFICATION_RETRY_INTERVAL_MS = 60000;

export const subscribeToForeground =
  onError =>
  (dispatch, getState, {appState}) => {
    const runDeferredTasks = () =>
      Promise.all([dispatch(syncWithServer()), dispatch(pruneFingerprints())]);

    runDeferredTasks().catch(onError);
    return appState.subscribe(isForeground => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        dispatch(syncWithPhone()).then(runDeferredTasks).catch(onError);
      } else {
        dispatch(lastCreditCleared());
      }
    });
  };

export const subscribeToNetwork =
  () =>
  (dispatch, getState, {network}) =>
    network.subscribe(isOnline => {
      const wasOnline = selectIsOnline(getState());
      dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        dispatch(syncWithServer());
      }
    });

export const subscribeToClock = onError => dispatch => {
  const startInterval = (createThunk, intervalMs) =>
    setInterval(() => dispatch(createThunk()).catch(onError), intervalMs);
  const intervalIds = [
    startInterval(tickClock, TICK_INTERVAL_MS),
    startInterval(verifyClock, VERIFICATION_RETRY_INTERVAL_MS),
  ];
  return () => intervalIds.forEach(intervalId => clearInterval(intervalId));
};

export const subscribeToSessionRejection =
  onError =>
  (dispatch, getState, {api}) =>
    api.subscribeToSessionRejection(() =>
      dispatch(handleSessionRejection()).catch(onError),
    );

// After a failure the cached entitlement holds until the next refresh.
const createEntitlementListener = dispatch => () =>
  dispatch(refreshEntitlement()).catch(() => {});

export const subscribeToAccountUpdates =
  () =>
  (dispatch, getState, {api}) =>
    api.subscribeToAccountUpdates(createEntitlementListener(dispatch));

export const subscribeToPurchases =
  () =>
  (dispatch, getState, {billing}) =>
    billing.subscribeToPurchases(createEntitlementListener(dispatch));
