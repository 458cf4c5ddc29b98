import {v4 as createUuid} from 'uuid';
import {insertRows} from './sql';

export const getBalance = async transaction => {
  const [balance] = await transaction.execute(
    `SELECT seconds AS balanceSeconds,
       acknowledged_sequence_number AS acknowledgedSequenceNumber
     FROM balance`,
  );
  return balance;
};

export const updateAcknowledgedSequenceNumber = (transaction, sequenceNumber) =>
  transaction.execute('UPDATE balance SET acknowledged_sequence_number = ?', [
    sequenceNumber,
  ]);

/** A trigger applies each entry to the balance. */
export const appendEntries = (transaction, entries) =>
  insertRows(
    transaction,
    'credit_entries',
    ['id', 'type', 'seconds', 'source_id', 'created_at'],
    entries.map(({type, seconds, sourceId, createdAt}) => [
      createUuid(),
      type,
      seconds,
      sourceId,
      createdAt,
    ]),
  );

export const getEarnedSeconds = async (transaction, scanId) => {
  const [{seconds}] = await transaction.execute(
    "SELECT seconds FROM credit_entries WHERE type = 'earn' AND source_id = ?",
    [scanId],
  );
  return seconds;
};

export const insertUsageSessions = (transaction, sessions) =>
  insertRows(
    transaction,
    'usage_sessions',
    ['id', 'kind', 'started_at', 'ended_at', 'used_seconds'],
    sessions.map(({id, kind, startedAt, endedAt, usedSeconds}) => [
      id,
      kind,
      startedAt,
      endedAt,
      usedSeconds,
    ]),
  );
