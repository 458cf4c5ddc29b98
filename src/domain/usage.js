import {getLocalDay} from './day';
import {getEstimatedTime} from './trustedClock';

const MAX_SESSION_GAP_MS = 5000;

/**
 * Converts native usage records to trusted time, and gives each its `day` and
 * its `chargedSeconds`, clamped so that their sum stays within the balance.
 */
export const chargeUsageRecords = (records, balanceSeconds, clock) => {
  // A record written while the date was set ahead would lie in the future.
  const toTrustedTime = wallTimeMs =>
    Math.min(Math.round(wallTimeMs) + clock.offsetMs, getEstimatedTime(clock));
  let availableSeconds = balanceSeconds;

  return records.map(({kind, durationSeconds, ...record}) => {
    const startedAt = toTrustedTime(record.startedAt);
    const chargedSeconds =
      kind === 'earned' ? Math.min(durationSeconds, availableSeconds) : 0;
    availableSeconds -= chargedSeconds;
    return {
      kind,
      durationSeconds,
      chargedSeconds,
      startedAt,
      endedAt: toTrustedTime(record.endedAt),
      day: getLocalDay(startedAt),
    };
  });
};

/** Splits records into runs of uninterrupted use of one kind. */
export const groupRecordsBySession = records => {
  const sessions = [];
  records.forEach((record, index) => {
    const previousRecord = records[index - 1];
    const isContinuation =
      previousRecord?.kind === record.kind &&
      Math.abs(record.startedAt - previousRecord.endedAt) <= MAX_SESSION_GAP_MS;
    if (isContinuation) {
      sessions.at(-1).push(record);
    } else {
      sessions.push([record]);
    }
  });
  return sessions;
};

export const sumChargesByDay = records => {
  const secondsByDay = new Map();
  for (const {day, chargedSeconds} of records) {
    secondsByDay.set(day, (secondsByDay.get(day) ?? 0) + chargedSeconds);
  }
  return secondsByDay;
};
