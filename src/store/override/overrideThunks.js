import {isOverrideConfirmed} from 'database/overrideRepository';
import AppError from 'domain/AppError';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {requestOverride} from './overrideOperations';

export const startOverride =
  phrase =>
  async (dispatch, getState, {database}) => {
    const overrideId = await dispatch(
      syncEnforcement((transaction, clock) =>
        requestOverride(transaction, clock, phrase),
      ),
    );
    const isConfirmed = await database.runTransaction(transaction =>
      isOverrideConfirmed(transaction, overrideId),
    );
    if (!isConfirmed) {
      throw new AppError(
        'unlockFailed',
        `Native code did not confirm overrideId ${overrideId}`,
      );
    }
  };
