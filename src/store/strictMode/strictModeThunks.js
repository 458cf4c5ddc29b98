import {getRestrictions, saveRestriction} from 'database/restrictionRepository';
import {STRICT_MODE} from 'domain/restriction';
import {addStrictDays} from 'domain/strictMode';
import {readIsPremium} from 'store/billing/billingOperations';
import {verifyClock} from 'store/clock/clockThunks';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';

/** Starts Strict Mode, or adds `dayCount` days to it. Nothing shortens it. */
export const startStrictMode = dayCount => async dispatch => {
  await dispatch(verifyClock());
  await dispatch(
    syncEnforcement(async (transaction, clock) => {
      const {strictMode} = await getRestrictions(transaction);
      const isPremium = await readIsPremium(transaction, clock);
      await saveRestriction(
        transaction,
        STRICT_MODE,
        addStrictDays({strictMode, dayCount, isPremium, clock}),
      );
    }),
  );
};
