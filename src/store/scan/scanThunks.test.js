import {secondsInDay} from 'date-fns/constants';
import {COOLDOWN_SECONDS} from 'domain/scan';
import {addBook} from 'store/books/booksThunks';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {deleteScan} from 'store/ledger/ledgerThunks';
import {selectTodayStats} from 'store/progress/progressSelectors';
import createTestApp from '../../../__tests__/support/createTestApp';
import {SAMPLE_PAGES} from '../../../dev/camera/samplePages';
import {selectLastCredit} from './scanSelectors';
import {pruneFingerprints} from './scanThunks';

const failSamplePage = async (app, pageIndex) => {
  const question = await app.scanSamplePage(pageIndex);
  const {nextQuestion} = await app.answerIncorrectly(question);
  await app.answerIncorrectly(nextQuestion);
  return [question, nextQuestion];
};

const dumpTables = ({queryRows}) =>
  Object.fromEntries(
    queryRows("SELECT name FROM sqlite_master WHERE type = 'table'").map(
      ({name}) => [name, queryRows(`SELECT * FROM ${name}`)],
    ),
  );

describe('duplicates', () => {
  test('rejects a credited page under another book', async () => {
    const app = await createTestApp({isPremium: true});
    await app.earnSamplePage(0);
    await app.dispatch(addBook({title: 'Another book'}));

    await expect(app.scanSamplePage(0)).rejects.toHaveProperty(
      'code',
      'duplicatePage',
    );
  });

  test('rejects a page whose scan was deleted', async () => {
    const app = await createTestApp();
    await app.dispatch(deleteScan(await app.earnSamplePage(0)));

    await expect(app.scanSamplePage(0)).rejects.toHaveProperty(
      'code',
      'duplicatePage',
    );
  });

  test('rejects a page after 29 days and a pruning', async () => {
    const app = await createTestApp();
    await app.earnSamplePage(0);
    app.phone.advanceTime(29 * secondsInDay);
    await app.dispatch(pruneFingerprints());

    await expect(app.scanSamplePage(0)).rejects.toHaveProperty(
      'code',
      'duplicatePage',
    );
  });

  test('credits a page again after 30 days', async () => {
    const app = await createTestApp();
    await app.earnSamplePage(0);
    app.phone.advanceTime(30 * secondsInDay);

    await app.earnSamplePage(0);

    expect(app.select(selectBalanceSeconds)).toBe(240);
  });

  test('keeps the window when the date moves 31 days ahead', async () => {
    const app = await createTestApp();
    await app.earnSamplePage(0);
    app.phone.shiftWallClock(31 * secondsInDay);
    await app.dispatch(pruneFingerprints());

    await expect(app.scanSamplePage(0)).rejects.toHaveProperty(
      'code',
      'duplicatePage',
    );
  });

  test('deletes a fingerprint after 30 days', async () => {
    const app = await createTestApp();
    await app.earnSamplePage(0);
    app.phone.advanceTime(30 * secondsInDay);

    await app.dispatch(pruneFingerprints());

    expect(dumpTables(app.phone.database).page_fingerprint_hashes).toEqual([]);
  });
});

describe('attempts', () => {
  test('asks other questions when a failed page is rescanned', async () => {
    const app = await createTestApp();
    const askedQuestions = await failSamplePage(app, 0);

    const {sentence} = await app.scanSamplePage(0);

    expect(askedQuestions.map(question => question.sentence)).not.toContain(
      sentence,
    );
  });

  test('resumes a pending page at the same attempt after a restart', async () => {
    const app = await createTestApp();
    const {nextQuestion} = await app.answerIncorrectly(
      await app.scanSamplePage(0),
    );
    await app.restartApp();

    expect(await app.scanSamplePage(0)).toEqual(nextQuestion);
  });

  test('omits the answer from a question', async () => {
    const app = await createTestApp();

    expect(await app.scanSamplePage(0)).not.toHaveProperty('correctIndex');
  });

  test('ignores a second answer to a missed question', async () => {
    const app = await createTestApp();
    const question = await app.scanSamplePage(0);
    await app.answerIncorrectly(question);

    expect(await app.answerCorrectly(question)).toEqual({
      outcome: 'alreadyAnswered',
    });
  });
});

describe('credit', () => {
  test('credits a double tap once', async () => {
    const app = await createTestApp();
    const question = await app.scanSamplePage(0);

    await Promise.all([
      app.answerCorrectly(question),
      app.answerCorrectly(question),
    ]);

    expect(app.select(selectBalanceSeconds)).toBe(120);
  });

  test('changes no table when the write fails midway', async () => {
    const app = await createTestApp();
    const {database} = app.phone;
    const question = await app.scanSamplePage(0);
    database.queryRows(
      "CREATE TRIGGER fail BEFORE UPDATE ON companion BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    const expectedTables = dumpTables(database);

    await expect(app.answerCorrectly(question)).rejects.toHaveProperty(
      'code',
      'storageFailed',
    );

    expect(dumpTables(database)).toEqual(expectedTables);
  });

  test('counts a page on the day of its answer', async () => {
    const app = await createTestApp();
    const question = await app.scanSamplePage(0);
    app.phone.advanceTime(secondsInDay);

    await app.answerCorrectly(question);

    expect(app.select(selectTodayStats)).toMatchObject({
      day: '2027-02-02',
      pageCount: 1,
    });
  });

  test.each([
    [[9], {hasReachedGoal: true, hasReachedStage: true}],
    [[10], {hasReachedGoal: false, hasReachedStage: false}],
    [[9, 0], {hasReachedGoal: false, hasReachedStage: true}],
  ])(
    'after the daily page counts %j reports %j',
    async (dailyPageCounts, expected) => {
      const app = await createTestApp({dailyPageCounts});

      await app.earnSamplePage(0);

      expect(app.select(selectLastCredit)).toMatchObject(expected);
    },
  );
});

describe('limits', () => {
  test('keeps the cooldown when its scan is deleted', async () => {
    const app = await createTestApp();
    const question = await app.scanSamplePage(0);
    await app.answerCorrectly(question);
    await app.dispatch(deleteScan(question.scanId));
    app.phone.advanceTime(COOLDOWN_SECONDS - 1);

    await expect(app.scanSamplePage(1)).rejects.toHaveProperty(
      'code',
      'cooldownActive',
    );
  });

  test('applies the cooldown to a question that was opened earlier', async () => {
    const app = await createTestApp();
    const earlierQuestion = await app.scanSamplePage(0);
    await app.answerCorrectly(await app.scanSamplePage(1));

    await expect(app.answerCorrectly(earlierQuestion)).rejects.toHaveProperty(
      'code',
      'cooldownActive',
    );
  });

  test('counts a deleted page toward the 100 pages of a day', async () => {
    const app = await createTestApp({dailyPageCounts: [99]});
    await app.dispatch(deleteScan(await app.earnSamplePage(0)));

    await expect(app.scanSamplePage(1)).rejects.toHaveProperty(
      'code',
      'pageLimitReached',
    );
  });

  test('resets the page limit at local midnight', async () => {
    const app = await createTestApp({
      dailyPageCounts: [100],
      startTime: '2027-02-01T23:59:00-05:00',
    });
    app.phone.advanceTime(60);

    await app.earnSamplePage(0);

    expect(app.select(selectTodayStats).pageCount).toBe(1);
  });
});

describe('privacy', () => {
  test('deletes the photo after recognition', async () => {
    const app = await createTestApp();

    await app.scanSamplePage(0);

    expect(app.phone.camera.getStoredPhotoCount()).toBe(0);
  });

  test('deletes the photo when recognition fails', async () => {
    const app = await createTestApp();
    app.phone.camera.showUnreadableImage();

    await expect(app.scanVisiblePage()).rejects.toHaveProperty(
      'code',
      'recognitionFailed',
    );

    expect(app.phone.camera.getStoredPhotoCount()).toBe(0);
  });

  test('stores page text only in the questions', async () => {
    const app = await createTestApp();
    const longWords = SAMPLE_PAGES[0].paragraphs.join(' ').match(/[a-z]{8,}/g);

    await app.earnSamplePage(0);

    const storedText = JSON.stringify({
      ...dumpTables(app.phone.database),
      quiz_attempts: [],
    });
    expect(longWords.filter(word => storedText.includes(word))).toEqual([]);
  });
});
