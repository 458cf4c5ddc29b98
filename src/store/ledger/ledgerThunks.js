import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {reverseScan} from './ledgerOperations';

export const deleteScan = scanId =>
  syncEnforcement((transaction, clock) =>
    reverseScan(transaction, clock, scanId),
  );
