import {v4 as createUuid} from 'uuid';
import {
  deleteOverride,
  findOpenOverride,
  insertPendingOverride,
  updateOverrideStatus,
} from 'database/overrideRepository';
import {
  decrementUsedCount,
  getRestrictions,
  saveRestriction,
} from 'database/restrictionRepository';
import {getLocalDay} from 'domain/day';
import {assertOverrideAllowed, OVERRIDE_SECONDS} from 'domain/override';
import {consumeQuota, OVERRIDE_QUOTA} from 'domain/restriction';
import {getEstimatedTime} from 'domain/trustedClock';

/** Stores a pending override, reserves it in today's quota, and returns its id. */
export const requestOverride = async (transaction, clock, phrase) => {
  const restrictions = await getRestrictions(transaction);
  const openOverride = await findOpenOverride(transaction);
  assertOverrideAllowed({phrase, restrictions, openOverride, clock});

  const id = createUuid();
  const startedAt = getEstimatedTime(clock);
  await insertPendingOverride(transaction, {
    id,
    startedAt,
    durationSeconds: OVERRIDE_SECONDS,
    day: getLocalDay(startedAt),
  });
  await saveRestriction(
    transaction,
    OVERRIDE_QUOTA,
    consumeQuota(restrictions.overrideQuota, clock),
  );
  return id;
};

/** Confirms, ends or discards the open override according to the native status. */
export const reconcileOverride = async (transaction, status) => {
  const override = await findOpenOverride(transaction);
  if (!override) {
    return;
  }
  const hasStarted = status.lastOverrideId === override.id;
  const isRunning = hasStarted && status.overrideRemainingSeconds > 0;
  const hasUnlockFailed = !hasStarted || (isRunning && status.isShielded);

  if (override.status === 'pending' && hasUnlockFailed) {
    await deleteOverride(transaction, override.id);
    await decrementUsedCount(transaction, OVERRIDE_QUOTA);
    return;
  }
  await updateOverrideStatus(
    transaction,
    override.id,
    isRunning ? 'running' : 'ended',
  );
};
