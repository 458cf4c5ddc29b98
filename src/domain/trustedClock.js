/**
 * The time source of every rule. All values are milliseconds.
 *
 * @typedef {object} TrustedClock
 * @property {number} wallTimeMs The last wall-clock reading.
 * @property {number} monotonicTimeMs The last monotonic reading.
 * @property {number} provenTimeMs The last server time plus the monotonic time
 *   since then: a lower bound of the true time. Restrictions expire by it.
 * @property {number} offsetMs The last server time minus the wall time then.
 * @property {boolean} isVerified Whether provenTimeMs is the true time.
 */

// Allows for drift and network time adjustments. provenTimeMs never follows the
// wall clock, so a change within the tolerance shortens no restriction.
const CLOCK_TOLERANCE_MS = 5000;

/** Returns the clock of a phone that has not reached the server yet. */
export const createUnverifiedClock = reading => ({
  ...reading,
  provenTimeMs: reading.wallTimeMs,
  offsetMs: 0,
  isVerified: false,
});

export const createVerifiedClock = (reading, serverTimeMs) => ({
  ...reading,
  provenTimeMs: serverTimeMs,
  offsetMs: serverTimeMs - reading.wallTimeMs,
  isVerified: true,
});

export const advanceClock = (clock, reading) => {
  const hasRebooted = reading.monotonicTimeMs < clock.monotonicTimeMs;
  const elapsedMs = hasRebooted
    ? reading.monotonicTimeMs
    : reading.monotonicTimeMs - clock.monotonicTimeMs;
  const provenTimeMs = clock.provenTimeMs + elapsedMs;
  const deviationMs = reading.wallTimeMs + clock.offsetMs - provenTimeMs;

  return {
    ...reading,
    provenTimeMs,
    offsetMs: clock.offsetMs,
    isVerified:
      clock.isVerified &&
      !hasRebooted &&
      Math.abs(deviationMs) <= CLOCK_TOLERANCE_MS,
  };
};

/** Returns the best estimate of the true time, for timestamps and display. */
export const getEstimatedTime = clock =>
  clock.isVerified ? clock.provenTimeMs : clock.wallTimeMs + clock.offsetMs;
