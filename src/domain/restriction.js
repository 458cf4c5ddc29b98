import {getNextLocalMidnight} from './day';

/**
 * Strict Mode, the scan cooldown or a daily quota. Times are on the trusted
 * clock's provenTimeMs timeline.
 *
 * @typedef {object} Restriction
 * @property {number} startedAt
 * @property {number} expiresAt
 * @property {number} usedCount Quotas only; otherwise 0.
 * @property {boolean} isProvisional Whether it started on an unverified clock.
 */

export const STRICT_MODE = 'strictMode';
export const COOLDOWN = 'cooldown';
export const PAGE_QUOTA = 'pageQuota';
export const OVERRIDE_QUOTA = 'overrideQuota';

const QUOTA_NAMES = [PAGE_QUOTA, OVERRIDE_QUOTA];

export const getSecondsUntil = (provenTimeMs, clock) =>
  Math.max(0, Math.ceil((provenTimeMs - clock.provenTimeMs) / 1000));

export const getRemainingSeconds = (restriction, clock) =>
  restriction ? getSecondsUntil(restriction.expiresAt, clock) : 0;

export const isActive = (restriction, clock) =>
  getRemainingSeconds(restriction, clock) > 0;

/** Adds `durationMs` to an active restriction, or starts a new one. */
export const extendRestriction = (restriction, durationMs, clock) =>
  isActive(restriction, clock)
    ? {...restriction, expiresAt: restriction.expiresAt + durationMs}
    : {
        startedAt: clock.provenTimeMs,
        expiresAt: clock.provenTimeMs + durationMs,
        usedCount: 0,
        isProvisional: !clock.isVerified,
      };

export const getUsedCount = (quota, clock) =>
  isActive(quota, clock) ? quota.usedCount : 0;

/** The first use fixes the reset time, so a later time-zone change cannot move it. */
export const consumeQuota = (quota, clock) =>
  getUsedCount(quota, clock) > 0
    ? {...quota, usedCount: quota.usedCount + 1}
    : {
        startedAt: clock.provenTimeMs,
        expiresAt: getNextLocalMidnight(clock.provenTimeMs),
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
    ? getNextLocalMidnight(startedAt)
    : restriction.expiresAt + correctionMs;
  return {...restriction, startedAt, expiresAt, isProvisional: false};
};
