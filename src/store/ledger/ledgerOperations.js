import {v4 as createUuid} from 'uuid';
import {addBookPages} from 'database/bookRepository';
import {addCompanionPages} from 'database/companionRepository';
import {addDailyStats} from 'database/dailyStatsRepository';
import {
  appendEntries,
  getBalance,
  getEarnedSeconds,
  insertUsageSessions,
  updateAcknowledgedSequenceNumber,
} from 'database/ledgerRepository';
import {
  findScan,
  markScanCredited,
  updateScanStatus,
} from 'database/scanRepository';
import {getSettings} from 'database/settingsRepository';
import {getEstimatedTime} from 'domain/trustedClock';
import {
  chargeUsageRecords,
  groupRecordsBySession,
  sumChargesByDay,
} from 'domain/usage';

const createSession = records => ({
  id: createUuid(),
  kind: records[0].kind,
  startedAt: records[0].startedAt,
  endedAt: records.at(-1).endedAt,
  usedSeconds: records.reduce((sum, record) => sum + record.durationSeconds, 0),
  records,
});

const createSpendEntries = session =>
  session.records
    .filter(record => record.chargedSeconds > 0)
    .map(record => ({
      type: 'spend',
      seconds: record.chargedSeconds,
      sourceId: session.id,
      createdAt: record.endedAt,
    }));

export const importUsageRecords = async (transaction, clock, usageRecords) => {
  const {balanceSeconds, acknowledgedSequenceNumber} =
    await getBalance(transaction);
  const newRecords = usageRecords.filter(
    record => record.sequenceNumber > acknowledgedSequenceNumber,
  );
  if (newRecords.length === 0) {
    return;
  }
  const chargedRecords = chargeUsageRecords(newRecords, balanceSeconds, clock);
  const sessions = groupRecordsBySession(chargedRecords).map(createSession);

  await insertUsageSessions(transaction, sessions);
  await appendEntries(transaction, sessions.flatMap(createSpendEntries));
  for (const [day, spentSeconds] of sumChargesByDay(chargedRecords)) {
    await addDailyStats(transaction, day, {spentSeconds});
  }
  await updateAcknowledgedSequenceNumber(
    transaction,
    newRecords.at(-1).sequenceNumber,
  );
};

const addPageTotals = async (transaction, scan, {pageCount, earnedSeconds}) => {
  await addDailyStats(transaction, scan.day, {pageCount, earnedSeconds});
  await addBookPages(transaction, scan.bookId, pageCount);
  await addCompanionPages(transaction, pageCount);
};

/** Credits a pending scan, and returns the seconds earned. */
export const creditScan = async (transaction, clock, scanId) => {
  const {secondsPerPage} = await getSettings(transaction);
  await markScanCredited(transaction, scanId, clock);
  await appendEntries(transaction, [
    {
      type: 'earn',
      seconds: secondsPerPage,
      sourceId: scanId,
      createdAt: getEstimatedTime(clock),
    },
  ]);
  await addPageTotals(transaction, await findScan(transaction, scanId), {
    pageCount: 1,
    earnedSeconds: secondsPerPage,
  });
  return secondsPerPage;
};

/** Does nothing unless the scan is credited, so a repeated call reverses once. */
export const reverseScan = async (transaction, clock, scanId) => {
  const scan = await findScan(transaction, scanId);
  if (scan?.status !== 'credited') {
    return;
  }
  const earnedSeconds = await getEarnedSeconds(transaction, scanId);
  const {balanceSeconds} = await getBalance(transaction);
  await updateScanStatus(transaction, scanId, 'reversed');
  await appendEntries(transaction, [
    {
      type: 'reverse',
      seconds: Math.min(earnedSeconds, balanceSeconds),
      sourceId: scanId,
      createdAt: getEstimatedTime(clock),
    },
  ]);
  await addPageTotals(transaction, scan, {
    pageCount: -1,
    earnedSeconds: -earnedSeconds,
  });
};
