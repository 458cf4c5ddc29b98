import {v4 as createUuid} from 'uuid';
import {createPlaceholders, insertRows} from './sql';

const ATTEMPT_COLUMNS = `id, scan_id AS scanId, attempt_number AS attemptNumber, kind,
  sentence, choices_json AS choicesJson, correct_index AS correctIndex`;

const toAttempt = ({choicesJson, ...row}) => ({
  ...row,
  choices: JSON.parse(choicesJson),
});

/** Stores all attempts at once, because the page text is not kept. */
export const insertAttempts = (transaction, scanId, questions) =>
  insertRows(
    transaction,
    'quiz_attempts',
    [
      'id',
      'scan_id',
      'attempt_number',
      'kind',
      'sentence',
      'choices_json',
      'correct_index',
    ],
    questions.map(({kind, sentence, choices, correctIndex}, index) => [
      createUuid(),
      scanId,
      index + 1,
      kind,
      sentence,
      JSON.stringify(choices),
      correctIndex,
    ]),
  );

export const listUnansweredAttempts = async (transaction, scanId) => {
  const rows = await transaction.execute(
    `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempts
     WHERE scan_id = ? AND chosen_index IS NULL ORDER BY attempt_number`,
    [scanId],
  );
  return rows.map(toAttempt);
};

export const listAttempts = async (transaction, scanIds) => {
  const rows = await transaction.execute(
    `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempts
     WHERE scan_id IN (${createPlaceholders(scanIds)})`,
    scanIds,
  );
  return rows.map(toAttempt);
};

export const saveAnswer = (transaction, attemptId, {chosenIndex, isCorrect}) =>
  transaction.execute(
    'UPDATE quiz_attempts SET chosen_index = ?, is_correct = ? WHERE id = ?',
    [chosenIndex, Number(isCorrect), attemptId],
  );
