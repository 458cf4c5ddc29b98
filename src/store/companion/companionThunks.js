import {updateCompanionName} from 'database/companionRepository';
import {parseCompanionName} from 'domain/companion';
import {commitChange} from 'store/snapshot';

export const saveCompanionName = name =>
  commitChange(transaction =>
    updateCompanionName(transaction, parseCompanionName(name)),
  );
