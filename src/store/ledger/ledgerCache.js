// The cached balance is shown when the database cannot be opened. No rule reads it.
import {CACHED_BALANCE_KEY} from 'store/storageKeys';
import {selectBalanceSeconds} from './ledgerSelectors';
import {cachedBalanceLoaded} from './ledgerSlice';

export const cacheBalance =
  () =>
  (dispatch, getState, {keyValueStorage}) =>
    keyValueStorage.setItem(
      CACHED_BALANCE_KEY,
      String(selectBalanceSeconds(getState())),
    );

export const loadCachedBalance =
  () =>
  async (dispatch, getState, {keyValueStorage}) => {
    const cachedValue = await keyValueStorage.getItem(CACHED_BALANCE_KEY);
    dispatch(cachedBalanceLoaded(Number(cachedValue)));
  };
