import {screen} from '@testing-library/react-native';
import {renderProgress} from '../../../__tests__/support/progressSteps';

const EIGHT_DAYS = [5, 1, 0, 0, 0, 0, 10, 3];

const selectThirtyDays = app =>
  app.press(screen.getByRole('radio', {name: /^30 days/}));

test('shows the empty state before the first page', async () => {
  await renderProgress();

  expect(screen.getByText('Scan your first page to start.')).toBeVisible();
});

test('opens Scan from the empty state', async () => {
  const app = await renderProgress();

  await app.pressButton('Scan Page');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeVisible();
});

test('totals the pages of the last 7 days', async () => {
  await renderProgress({dailyPageCounts: EIGHT_DAYS});

  expect(screen.getByRole('heading', {name: '14 pages'})).toBeVisible();
});

test('totals the minutes earned and spent', async () => {
  await renderProgress({dailyPageCounts: [2, 3], balanceSeconds: 180});

  expect(screen.getByText('10 earned')).toBeVisible();
  expect(screen.getByText('7 spent')).toBeVisible();
});

test('labels the bar of every day, including zero days', async () => {
  await renderProgress({dailyPageCounts: EIGHT_DAYS});

  const bars = screen.getAllByRole('button', {name: /: \d+ page/});

  expect(bars.map(bar => bar.props.accessibilityLabel)).toEqual([
    'Tue, Jan 26: 1 page',
    'Wed, Jan 27: 0 pages',
    'Thu, Jan 28: 0 pages',
    'Fri, Jan 29: 0 pages',
    'Sat, Jan 30: 0 pages',
    'Yesterday: 10 pages, goal met',
    'Today: 3 pages',
  ]);
});

test('shows the value of a tapped bar', async () => {
  const app = await renderProgress({dailyPageCounts: [3]});

  await app.pressButton(/^Today: 6 min/);

  expect(
    screen.getByText('6 min earned, 0 spent', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('keeps the best streak after the current one restarts', async () => {
  await renderProgress({dailyPageCounts: [10, 10, 0, 10]});

  expect(screen.getByLabelText('Current streak: 1 day')).toBeVisible();
  expect(screen.getByLabelText('Best streak: 2 days')).toBeVisible();
});

test('totals 30 days with premium', async () => {
  const app = await renderProgress({
    isPremium: true,
    dailyPageCounts: EIGHT_DAYS,
  });

  await selectThirtyDays(app);

  expect(screen.getByRole('heading', {name: '19 pages'})).toBeVisible();
});

describe('30 days without premium', () => {
  let app;

  beforeEach(async () => {
    app = await renderProgress({dailyPageCounts: [1]});
    await selectThirtyDays(app);
  });

  test('opens the Paywall', () => {
    expect(screen.getByText('See your whole month')).toBeVisible();
  });

  test('is selected after a purchase', async () => {
    await app.pressButton('Subscribe');

    expect(screen.getByRole('radio', {name: '30 days'})).toBeChecked();
  });

  test('leaves 7 days selected when the Paywall is closed', async () => {
    await app.pressButton('Close');

    expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  });
});
