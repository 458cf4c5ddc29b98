const {expect, test} = require('../support/test');

const WEEK = [4, 12, 10, 17, 11, 13, 6];
const MONTH = [
  3,
  0,
  10,
  12,
  11,
  14,
  10,
  10,
  16,
  12,
  10,
  5,
  0,
  0,
  8,
  11,
  22,
  10,
  2,
  0,
  7,
  12,
  10,
  ...WEEK,
];

const openProgress = async (app, options) => {
  await app.launchApp({balanceSeconds: 720, ...options});
  await app.pressButton('Progress');
};

const scrollHistory = (page, offset) =>
  page.getByTestId('history').evaluate((list, top) => {
    list.scrollTop = top;
  }, offset);

const getFirstRow = page =>
  page.getByRole('button', {name: /2 minutes earned$/}).first();

/** Restarts the app with a history query that fails, or else never settles. */
const setHistoryQueryFailure = (app, shouldFail) =>
  app.runOnPhone((phone, isFailure) => {
    const {database} = phone.services;
    const {openConnection} = database;
    const runBrokenQuery = () =>
      isFailure
        ? Promise.reject(new Error('Simulated disk I/O error'))
        : new Promise(() => {});
    database.openConnection = async () => {
      const {execute} = await openConnection();
      return {
        execute: (sql, parameters) =>
          sql.includes('AS bookTitle')
            ? runBrokenQuery()
            : execute(sql, parameters),
      };
    };
    phone.apps.restartFoxleaf();
  }, shouldFail);

test('no pages', async ({app}) => {
  await openProgress(app);
  await app.captureState('progress-empty');
});

test('one week', async ({app, page}) => {
  await openProgress(app, {dailyPageCounts: WEEK});
  await expect(getFirstRow(page)).toBeVisible();
  await app.captureState('progress');

  await app.pressButton(/^Yesterday: 13 pages/);
  await app.pressButton(/^Today: 12 min/);
  await app.captureState('progress-selected-day');
});

test('one month', async ({app, page}) => {
  await openProgress(app, {isPremium: true, dailyPageCounts: MONTH});
  await page.getByRole('radio', {name: '30 days'}).click();
  await app.pressButton(/: 44 min earned/);
  await app.captureState('progress-30-days');
});

test('history with a long title', async ({app, page}) => {
  await openProgress(app, {
    books: [{title: 'A "Long" <b>Title</b> That Is 100% Real, '.repeat(4)}],
    dailyPageCounts: [2, 0, 1, 2],
  });
  await expect(getFirstRow(page)).toBeVisible();
  await scrollHistory(page, 500);
  await app.captureState('progress-history');

  await getFirstRow(page).click();
  await app.captureState('progress-delete');

  await app.runOnPhone(phone => phone.database.setState({isDiskFull: true}));
  await app.pressButton('Delete page');
  await expect(page.getByText(/^Couldn't save that/)).toBeVisible();
  await app.captureState('progress-delete-failed');
});

test('history loading', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [1]});
  await setHistoryQueryFailure(app, false);
  await app.pressButton('Progress');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureState('progress-loading');
});

test('history failure', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [1]});
  await setHistoryQueryFailure(app, true);
  await app.pressButton('Progress');
  await expect(page.getByText("Couldn't load your pages.")).toBeVisible();
  await app.captureState('progress-failed');
});
