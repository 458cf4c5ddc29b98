import {findClock, saveClock} from 'database/clockRepository';
import {getRestrictions, saveRestriction} from 'database/restrictionRepository';
import {correctProvisionalScans} from 'database/scanRepository';
import {correctRestriction} from 'domain/restriction';
import {
  advanceClock,
  createUnverifiedClock,
  createVerifiedClock,
} from 'domain/trustedClock';

// Each save costs an fsync. A reboot loses at most this much proven time.
const MIN_SAVE_INTERVAL_MS = 1000;

const shouldSaveClock = (storedClock, clock) =>
  storedClock?.isVerified !== clock.isVerified ||
  Math.abs(clock.monotonicTimeMs - storedClock.monotonicTimeMs) >=
    MIN_SAVE_INTERVAL_MS;

/** Runs `callback(transaction, clock)` with the trusted clock advanced to now. */
export const runWithClock = ({database, systemClock}, callback) =>
  database.runTransaction(async transaction => {
    const storedClock = await findClock(transaction);
    const reading = systemClock.readClock();
    const clock = storedClock
      ? advanceClock(storedClock, reading)
      : createUnverifiedClock(reading);
    if (shouldSaveClock(storedClock, clock)) {
      await saveClock(transaction, clock);
    }
    return callback(transaction, clock);
  });

/** `responseReading` is the system clock's reading when `serverTimeMs` arrived. */
export const anchorClock = async (
  transaction,
  clock,
  {serverTimeMs, responseReading},
) => {
  const {wallTimeMs, monotonicTimeMs} = clock;
  const verifiedClock = advanceClock(
    createVerifiedClock(responseReading, serverTimeMs),
    {wallTimeMs, monotonicTimeMs},
  );
  const correctionMs = verifiedClock.provenTimeMs - clock.provenTimeMs;

  await saveClock(transaction, verifiedClock);
  await correctProvisionalScans(transaction, correctionMs);
  const restrictions = await getRestrictions(transaction);
  for (const [name, restriction] of Object.entries(restrictions)) {
    await saveRestriction(
      transaction,
      name,
      correctRestriction(name, restriction, correctionMs),
    );
  }
};
