import {createAction} from '@reduxjs/toolkit';
import {listBooks} from 'database/bookRepository';
import {getCompanion} from 'database/companionRepository';
import {getBestStreak, listDailyStats} from 'database/dailyStatsRepository';
import {getBalance} from 'database/ledgerRepository';
import {getRestrictions} from 'database/restrictionRepository';
import {getSettings} from 'database/settingsRepository';
import {findUser} from 'database/userRepository';
import {getLocalDay, shiftDay} from 'domain/day';
import {PREMIUM_CHART_DAY_COUNT} from 'domain/entitlement';
import {getEstimatedTime} from 'domain/trustedClock';
import {runWithClock} from './clock/clockOperations';

export const snapshotLoaded = createAction('snapshotLoaded');

const readSnapshot = async (transaction, clock) => {
  const today = getLocalDay(getEstimatedTime(clock));
  const firstChartDay = shiftDay(today, 1 - PREMIUM_CHART_DAY_COUNT);
  return {
    clock,
    user: await findUser(transaction),
    settings: await getSettings(transaction),
    restrictions: await getRestrictions(transaction),
    balance: await getBalance(transaction),
    books: await listBooks(transaction),
    companion: await getCompanion(transaction),
    dailyStats: await listDailyStats(transaction, firstChartDay),
    bestStreak: await getBestStreak(transaction),
  };
};

/** `enforcement` is published in the same action, so lock state and balance change together. */
export const loadSnapshot =
  enforcement => async (dispatch, getState, services) => {
    const snapshot = await runWithClock(services, readSnapshot);
    dispatch(snapshotLoaded({...snapshot, enforcement}));
  };

/** Commits a change that does not affect the policy. See syncEnforcement for the others. */
export const commitChange = change => async (dispatch, getState, services) => {
  const result = await runWithClock(services, change);
  await dispatch(loadSnapshot());
  return result;
};
