import {selectCurrentBook} from 'store/books/booksSelectors';
import {deleteBook} from 'store/books/booksThunks';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {deleteScan} from 'store/ledger/ledgerThunks';
import {saveDailyGoal} from 'store/settings/settingsThunks';
import createTestApp from '../../../__tests__/support/createTestApp';
import {
  selectBestStreak,
  selectCurrentStreak,
  selectRecentDailyStats,
} from './progressSelectors';
import {loadHistoryPage} from './progressThunks';

const readStreaks = app => ({
  current: app.select(selectCurrentStreak),
  best: app.select(selectBestStreak),
});

const deleteScanAtIndex = async (app, index) => {
  const scans = await app.dispatch(loadHistoryPage());
  await app.dispatch(deleteScan(scans[index].id));
};

describe('streaks', () => {
  test.each([
    [[], {current: 0, best: 0}],
    [[10, 10], {current: 2, best: 2}],
    [[10, 10, 9], {current: 2, best: 2}],
    [[10, 10, 0, 0], {current: 0, best: 2}],
    [[10, 12, 10, 9, 10], {current: 1, best: 3}],
  ])('the daily page counts %j give %j', async (dailyPageCounts, expected) => {
    const app = await createTestApp({dailyPageCounts});

    expect(readStreaks(app)).toEqual(expected);
  });

  test.each(['2027-03-15T00:30:00-04:00', '2027-11-08T23:30:00-05:00'])(
    'continues across the daylight-saving change before %s',
    async startTime => {
      const app = await createTestApp({
        startTime,
        dailyPageCounts: [10, 10, 10, 0],
      });

      expect(app.select(selectCurrentStreak)).toBe(3);
    },
  );

  test('continues in a time zone where it is already tomorrow', async () => {
    const app = await createTestApp({dailyPageCounts: [10, 10]});
    setTimeZone('Pacific/Auckland');
    await app.dispatch(saveDailyGoal(1));

    await app.earnSamplePage(0);

    expect(app.select(selectCurrentStreak)).toBe(3);
  });

  test('joins two runs when an earlier time zone completes the day between them', async () => {
    const app = await createTestApp({
      startTime: '2027-02-01T02:00:00-05:00',
      dailyPageCounts: [10, 9, 10],
    });
    setTimeZone('Pacific/Honolulu');

    await app.earnSamplePage(0);

    expect(app.select(selectBestStreak)).toBe(3);
  });
});

describe('the daily goal', () => {
  test('repairs no earlier day when it is lowered', async () => {
    const app = await createTestApp({dailyPageCounts: [10, 5, 5]});

    await app.dispatch(saveDailyGoal(5));

    expect(app.select(selectCurrentStreak)).toBe(1);
  });

  test('undoes only today when it is raised', async () => {
    const app = await createTestApp({dailyPageCounts: [10, 10, 10]});

    await app.dispatch(saveDailyGoal(20));

    expect(app.select(selectCurrentStreak)).toBe(2);
  });

  test.each([0, 101, 2.5, NaN])('cannot be %d', async goal => {
    const app = await createTestApp();

    await expect(app.dispatch(saveDailyGoal(goal))).rejects.toThrow(
      `dailyGoalPages must be between 1 and 100, got ${goal}`,
    );
  });
});

describe('deleting a scan', () => {
  test('splits the streak at the day whose goal it undoes', async () => {
    const app = await createTestApp({dailyPageCounts: [10, 10, 10, 10]});

    await deleteScanAtIndex(app, 10);

    expect(readStreaks(app)).toEqual({current: 1, best: 2});
  });

  test('undoes a companion stage', async () => {
    const app = await createTestApp({dailyPageCounts: [10]});

    await deleteScanAtIndex(app, 0);

    expect(app.select(selectCompanionStage)).toBe(0);
  });

  test('caps the reversal at the current balance', async () => {
    const app = await createTestApp({dailyPageCounts: [1], balanceSeconds: 60});

    await deleteScanAtIndex(app, 0);

    expect(app.select(selectBalanceSeconds)).toBe(0);
  });

  test('reverses once when it is repeated', async () => {
    const app = await createTestApp({dailyPageCounts: [3]});
    const [{id}] = await app.dispatch(loadHistoryPage());

    await Promise.all([
      app.dispatch(deleteScan(id)),
      app.dispatch(deleteScan(id)),
    ]);

    expect(app.select(selectBalanceSeconds)).toBe(240);
  });
});

describe('history', () => {
  test("keeps a deleted book's pages and credits", async () => {
    const app = await createTestApp({dailyPageCounts: [1]});

    await app.dispatch(deleteBook(app.select(selectCurrentBook).id));

    expect(await app.dispatch(loadHistoryPage())).toMatchObject([
      {bookTitle: 'Treasure Island', earnedSeconds: 120},
    ]);
    expect(app.select(selectBalanceSeconds)).toBe(120);
  });

  test('pages through scans that share a timestamp without a gap or a repeat', async () => {
    const app = await createTestApp({
      startTime: '2027-02-01T00:00:00-05:00',
      dailyPageCounts: [30, 60],
    });

    const firstPage = await app.dispatch(loadHistoryPage());
    const secondPage = await app.dispatch(loadHistoryPage(firstPage.at(-1)));

    expect(secondPage).toHaveLength(40);
    expect(new Set([...firstPage, ...secondPage].map(({id}) => id)).size).toBe(
      90,
    );
  });

  test.each([
    [false, 7],
    [true, 30],
  ])(
    'with isPremium %s charts %i days',
    async (isPremium, expectedDayCount) => {
      const app = await createTestApp({isPremium});

      expect(app.select(selectRecentDailyStats, 30)).toHaveLength(
        expectedDayCount,
      );
    },
  );
});
