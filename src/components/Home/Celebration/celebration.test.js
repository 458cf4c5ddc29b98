import {screen} from '@testing-library/react-native';
import Fox from 'common/Fox/Fox';
import {
  answerCorrectly,
  earnSamplePage,
  openScan,
  scanSamplePage,
} from '../../../../__tests__/support/readingSteps';
import renderApp from '../../../../__tests__/support/renderApp';
import {CREDIT_DURATION_MS, MILESTONE_DURATION_MS} from './useCelebration';

const STAGE_MESSAGE = 'Meet Juniper the Kit!';

const getBalance = () => screen.getByLabelText(/^Balance/);

const getFoxMood = () => screen.UNSAFE_getByType(Fox.type).props.mood;

/** Ends at the moment when Home returns. */
const renderAfterCredit = async options => {
  const app = await renderApp(options);
  await scanSamplePage(app);
  await answerCorrectly(app);
  return app;
};

test('starts from the previous balance and lock state', async () => {
  await renderAfterCredit();

  expect(getBalance()).toHaveTextContent('0:00');
  expect(screen.getByText('Apps locked')).toBeVisible();
});

test('opens the lock while the balance counts up', async () => {
  const {flushUpdates} = await renderAfterCredit();

  await flushUpdates(800);

  expect(getBalance()).toHaveTextContent(/^1:\d\d$/);
  expect(screen.getByText('Unlocked – 2 min left')).toBeVisible();
});

test('speaks the final balance during the count', async () => {
  await renderAfterCredit();

  expect(getBalance()).toHaveAccessibleName('Balance: 2 minutes, 0 seconds');
});

test('keeps the lock closed when the policy could not be applied', async () => {
  const app = await renderApp();
  app.phone.screenTime.setState({failingMethods: ['applyPolicy']});

  await earnSamplePage(app);

  expect(getBalance()).toHaveTextContent('2:00');
  expect(screen.getByText('Apps locked')).toBeVisible();
});

test('makes the fox hop', async () => {
  await renderAfterCredit();

  expect(getFoxMood()).toBe('happy');
});

test('leaves the fox awake after a credit at night', async () => {
  const {flushUpdates} = await renderAfterCredit({
    startTime: '2027-02-01T23:30:00-05:00',
  });

  await flushUpdates(CREDIT_DURATION_MS);

  expect(getFoxMood()).toBe('idle');
});

test('offers the next page', async () => {
  await renderAfterCredit();

  expect(screen.getByRole('button', {name: 'Scan next page'})).toBeEnabled();
});

test('offers Scan Page again after the app was in the background', async () => {
  const {runInBackground} = await renderAfterCredit();

  await runInBackground(() => {});

  expect(screen.getByRole('button', {name: 'Scan Page'})).toBeEnabled();
});

test('celebrates a new stage', async () => {
  await renderAfterCredit({dailyPageCounts: [9, 0]});

  expect(screen.getByText(STAGE_MESSAGE)).toBeVisible();
});

test('celebrates a met goal with the new streak', async () => {
  await renderAfterCredit({dailyPageCounts: [10, 9]});

  expect(screen.getByText('Goal met! 2-day streak')).toBeVisible();
});

test('shows no milestone for a page past the goal', async () => {
  await renderAfterCredit({dailyPageCounts: [10]});

  expect(screen.queryByText(/Goal met|Meet Juniper/)).toBeNull();
});

test('ends a milestone without a tap', async () => {
  const {flushUpdates} = await renderAfterCredit({dailyPageCounts: [9]});

  await flushUpdates(MILESTONE_DURATION_MS);

  expect(screen.queryByText(STAGE_MESSAGE)).toBeNull();
  expect(screen.getByText('40 pages to grow')).toBeVisible();
});

test('does not replay a celebration that the user left', async () => {
  const app = await renderAfterCredit({dailyPageCounts: [9]});

  await openScan(app);
  await app.pressButton('Close');

  expect(screen.queryByText(STAGE_MESSAGE)).toBeNull();
  expect(getBalance()).toHaveTextContent('20:00');
});
