import {runWithClock} from 'store/clock/clockOperations';
import {cacheBalance} from 'store/ledger/ledgerCache';
import {loadSnapshot} from 'store/snapshot';
import {updateStrictModeNotification} from 'store/strictMode/strictModeNotification';
import {buildPolicy, importStatus} from './enforcementOperations';

/** Imports the native status. Returns null if native code fails to report it. */
const pullStatus = async services => {
  const {getStatus, platform} = services.screenTime;
  const status = await getStatus().catch(() => null);
  if (status) {
    await runWithClock(services, (transaction, clock) =>
      importStatus(transaction, clock, {status, platform}),
    );
  }
  return status;
};

/** Returns false if native code fails to apply the policy. */
const pushPolicy = async services => {
  const policy = await runWithClock(services, buildPolicy);
  try {
    if (policy) {
      await services.screenTime.applyPolicy(policy);
    }
    return true;
  } catch {
    return false;
  }
};

const applyStoredState = () => async (dispatch, getState, services) => {
  const isPolicyApplied = await pushPolicy(services);
  // The lock state on screen is the one that native code reports afterwards.
  const status = await pullStatus(services);
  await dispatch(loadSnapshot({isPolicyApplied, status}));
  // Neither affects enforcement, and the next sync repeats both.
  await Promise.allSettled([
    dispatch(cacheBalance()),
    dispatch(updateStrictModeNotification()),
  ]);
};

/**
 * Imports native usage, commits `change(transaction, clock)` if given, applies
 * the resulting policy, and resolves with the result of `change`.
 *
 * Every step is idempotent, so the next run repairs a crash between any two.
 * A native failure does not reject: it sets `hasSyncFailed`.
 */
export const syncEnforcement = change => (dispatch, getState, services) =>
  services.enforcementMutex.runExclusive(async () => {
    await pullStatus(services);
    try {
      return change && (await runWithClock(services, change));
    } finally {
      await dispatch(applyStoredState());
    }
  });
