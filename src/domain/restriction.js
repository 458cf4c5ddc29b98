import {millisecondsInHour} from 'date-fns/constants';
import {getNextLocalMidnight} from './day';

/**
 * Strict Mode, the scan cooldown or a daily quota. Times are on the trusted
 * clock's provenTimeMs timeline.
 *
 * @typedef {object} Restriction
 * @property {number} startedAt
 * @property {number} expiresAt
 * @property {number} usedCount Quotas only; otherwise 0.
 * @property {boolean} isProvisional Whether an unverified clock set expiresAt.
 */

export const STRICT_MODE = 'strictMode';
export const COOLDOWN = 'cooldown';
export const PAGE_QUOTA = 'pageQuota';
export const OVERRIDE_QUOTA = 'overrideQuota';

const QUOTA_NAMES = [PAGE_QUOTA, OVERRIDE_QUOTA];
// The shortest day under daylight saving time.
const MIN_RESET_INTERVAL_MS = 23 * millisecondsInHour;

export const getSecondsUntil = (provenTimeMs, clock) =>
  Math.max(0, Math.ceil((provenTimeMs - clock.provenTimeMs) / 1000));

export const getRemainingSeconds = (restriction, clock) =>
  restriction ? getSecondsUntil(restriction.expiresAt, clock) : 0;

export const isRestrictionActive = (restriction, clock) =>
  getRemainingSeconds(restriction, clock) > 0;

/** Adds `durationMs` to an active restriction, or starts a new one. */
export const extendRestriction = (restriction, durationMs, clock) =>
  isRestrictionActive(restriction, clock)
    ? {
        ...restriction,
        expiresAt: restriction.expiresAt + durationMs,
        isProvisional: !clock.isVerified,
      }
    : {
        startedAt: clock.provenTimeMs,
        expiresAt: clock.provenTimeMs + durationMs,
        usedCount: 0,
        isProvisional: !clock.isVerified,
      };

export const getUsedCount = (quota, clock) =>
  isRestrictionActive(quota, clock) ? quota.usedCount : 0;

// Without the minimum, each step west in time zones would bring another midnight.
const getNextResetTime = (previousQuota, clock) =>
  Math.max(
    getNextLocalMidnight(clock.provenTimeMs),
    previousQuota?.usedCount > 0
      ? previousQuota.expiresAt + MIN_RESET_INTERVAL_MS
      : 0,
  );

/** The first use fixes the reset time, so a later time-zone change cannot move it. */
export const consumeQuota = (quota, clock) =>
  isRestrictionActive(quota, clock)
    ? {...quota, usedCount: quota.usedCount + 1}
    : {
        startedAt: clock.provenTimeMs,
        expiresAt: getNextResetTime(quota, clock),
        usedCount: 1,
        isProvisional: !clock.isVerified,
      };

/** Moves a provisional restriction by the server's correction of provenTimeMs. */
export const correctRestriction = (name, restriction, correctionMs) => {
  if (!restriction.isProvisional) {
    return restriction;
  }
  const startedAt = restriction.startedAt + correctionMs;
  const expiresAt = QUOTA_NAMES.includes(name)
    ? Math.max(getNextLocalMidnight(startedAt), restriction.expiresAt)
    : restriction.expiresAt + correctionMs;
  return {...restriction, startedAt, expiresAt, isProvisional: false};
};
