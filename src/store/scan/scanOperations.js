import {v4 as createUuid} from 'uuid';
import {
  insertAttempts,
  listAttempts,
  listUnansweredAttempts,
  saveAnswer,
} from 'database/attemptRepository';
import {getRestrictions, saveRestriction} from 'database/restrictionRepository';
import {
  findScansOfPage,
  insertPendingScan,
  updateScanBook,
  updateScanStatus,
  findScan,
} from 'database/scanRepository';
import AppError from 'domain/AppError';
import {generateQuestions} from 'domain/page';
import {
  consumeQuota,
  COOLDOWN,
  extendRestriction,
  PAGE_QUOTA,
} from 'domain/restriction';
import {assertScanAllowed, COOLDOWN_SECONDS} from 'domain/scan';
import {setCurrentBook} from 'store/books/booksOperations';
import {creditScan} from 'store/ledger/ledgerOperations';

/** Omits correctIndex, so no screen can reveal the answer. */
const toQuestion = ({scanId, attemptNumber, kind, sentence, choices}) => ({
  scanId,
  attemptNumber,
  kind,
  sentence,
  choices,
});

const createScan = async (transaction, clock, {page, bookId, failedScans}) => {
  const askedQuestions = await listAttempts(
    transaction,
    failedScans.map(scan => scan.id),
  );
  const questions = generateQuestions(
    page.pageText,
    Math.random,
    askedQuestions,
  );
  if (questions.length === 0) {
    throw new AppError('tooLittleProse', 'pageText yields no question');
  }
  const id = createUuid();
  const {textHash, fingerprint, characterCount} = page;
  await insertPendingScan(
    transaction,
    {id, bookId, textHash, fingerprint, characterCount},
    clock,
  );
  await insertAttempts(transaction, id, questions);
  return id;
};

/** Stores a scan of `page`, or resumes its pending scan, and returns the question to ask. */
export const openScan = async (transaction, clock, {page, bookId}) => {
  const scans = await findScansOfPage(transaction, page, clock);
  const duplicate = scans.find(
    ({status}) => status === 'credited' || status === 'reversed',
  );
  if (duplicate) {
    throw new AppError('duplicatePage', `page matches scanId ${duplicate.id}`);
  }
  assertScanAllowed(await getRestrictions(transaction), clock);
  await setCurrentBook(transaction, clock, bookId);

  const pendingScan = scans.find(({status}) => status === 'pending');
  if (pendingScan) {
    await updateScanBook(transaction, pendingScan.id, bookId);
  }
  const scanId =
    pendingScan?.id ??
    (await createScan(transaction, clock, {page, bookId, failedScans: scans}));
  const [attempt] = await listUnansweredAttempts(transaction, scanId);
  return toQuestion(attempt);
};

const restrictNextScan = async (transaction, clock, {cooldown, pageQuota}) => {
  await saveRestriction(
    transaction,
    COOLDOWN,
    extendRestriction(cooldown, COOLDOWN_SECONDS * 1000, clock),
  );
  await saveRestriction(
    transaction,
    PAGE_QUOTA,
    consumeQuota(pageQuota, clock),
  );
};

/**
 * @returns {Promise<{outcome: 'credited', earnedSeconds: number}
 *   | {outcome: 'retry', nextQuestion: object}
 *   | {outcome: 'failed' | 'alreadyAnswered'}>}
 */
export const recordAnswer = async (
  transaction,
  clock,
  {question: {scanId, attemptNumber}, chosenIndex},
) => {
  const scan = await findScan(transaction, scanId);
  const [attempt, nextAttempt] = await listUnansweredAttempts(
    transaction,
    scanId,
  );
  if (scan?.status !== 'pending' || attempt.attemptNumber !== attemptNumber) {
    return {outcome: 'alreadyAnswered'};
  }
  const restrictions = await getRestrictions(transaction);
  assertScanAllowed(restrictions, clock);

  const isCorrect = chosenIndex === attempt.correctIndex;
  await saveAnswer(transaction, attempt.id, {chosenIndex, isCorrect});
  if (isCorrect) {
    await restrictNextScan(transaction, clock, restrictions);
    const earnedSeconds = await creditScan(transaction, clock, scanId);
    return {outcome: 'credited', earnedSeconds};
  }
  if (nextAttempt) {
    return {outcome: 'retry', nextQuestion: toQuestion(nextAttempt)};
  }
  await updateScanStatus(transaction, scanId, 'failed');
  return {outcome: 'failed'};
};
