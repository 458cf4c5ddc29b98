import {getBalance} from 'database/ledgerRepository';
import {findOpenOverride} from 'database/overrideRepository';
import {getRestrictions} from 'database/restrictionRepository';
import {getSettings, markSelectionVoided} from 'database/settingsRepository';
import {getRemainingSeconds} from 'domain/restriction';
import {importUsageRecords} from 'store/ledger/ledgerOperations';
import {reconcileOverride} from 'store/override/overrideOperations';

export const importStatus = async (transaction, clock, {status, platform}) => {
  await importUsageRecords(transaction, clock, status.usageRecords);
  await reconcileOverride(transaction, status);
  // Revoking authorization on iOS voids every token of the selection.
  if (platform === 'ios' && status.authorizationStatus === 'denied') {
    await markSelectionVoided(transaction);
  }
};

/** Returns the policy for the stored state, or null before the first selection. */
export const buildPolicy = async (transaction, clock) => {
  const {selectionToken} = await getSettings(transaction);
  if (selectionToken === null) {
    return null;
  }
  const {balanceSeconds, acknowledgedSequenceNumber} =
    await getBalance(transaction);
  const {strictMode} = await getRestrictions(transaction);
  const strictRemainingSeconds = getRemainingSeconds(strictMode, clock);
  const override =
    strictRemainingSeconds > 0 ? null : await findOpenOverride(transaction);

  return {
    selectionToken,
    balanceSeconds,
    acknowledgedSequenceNumber,
    override: override && {
      id: override.id,
      durationSeconds: override.durationSeconds,
    },
    strictRemainingSeconds,
  };
};
