import {fireEvent, screen} from '@testing-library/react-native';
import {HISTORY_PAGE_SIZE} from 'store/progress/progressThunks';
import {
  deleteLatestPage,
  getHistoryRows,
  renderProgress,
} from '../../../../__tests__/support/progressSteps';
import {earnSamplePage} from '../../../../__tests__/support/readingSteps';
import renderApp from '../../../../__tests__/support/renderApp';

// FlashList's Jest setup measures every row at this height.
const ROW_HEIGHT = 100;

const openUnreadableHistory = async () => {
  const app = await renderApp({dailyPageCounts: [1]});
  app.phone.database.setState({isDiskFull: true});
  await app.pressButton('Progress');
  return app;
};

test('groups the pages under their days', async () => {
  await renderProgress({dailyPageCounts: [1, 2]});

  expect(screen.getByRole('heading', {name: /^Today/})).toHaveTextContent(
    /2 pages/,
  );
  expect(screen.getByRole('heading', {name: /^Yesterday/})).toHaveTextContent(
    /1 page/,
  );
});

test('shows a newly earned page on return', async () => {
  const app = await renderProgress({dailyPageCounts: [1]});
  await app.pressButton('Back');
  await earnSamplePage(app);

  await app.pressButton('Progress');

  expect(getHistoryRows()).toHaveLength(2);
});

test('loads older pages at the end of the list', async () => {
  const app = await renderProgress({dailyPageCounts: [1, HISTORY_PAGE_SIZE]});

  await app.user.scrollTo(screen.getByTestId('history'), {
    y: (HISTORY_PAGE_SIZE - 5) * ROW_HEIGHT,
  });

  expect(await screen.findByText('Yesterday')).toBeVisible();
});

test('says when the history cannot be loaded', async () => {
  await openUnreadableHistory();

  expect(screen.getByText("Couldn't load your pages.")).toBeVisible();
});

test('loads the history on Retry', async () => {
  const app = await openUnreadableHistory();
  app.phone.database.setState({isDiskFull: false});

  await app.pressButton('Retry');

  expect(getHistoryRows()).toHaveLength(1);
});

test('explains what deleting changes, also through the accessibility action', async () => {
  await renderProgress({dailyPageCounts: [1]});

  fireEvent(getHistoryRows()[0], 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });

  expect(
    screen.getByText(
      "This takes back up to 2 minutes from your balance. That day's pages, your streak and Juniper's growth update too.",
    ),
  ).toBeVisible();
});

test('keeps the page when deletion is cancelled', async () => {
  const app = await renderProgress({dailyPageCounts: [2]});
  await app.press(getHistoryRows()[0]);

  await app.pressButton('Keep page');

  expect(getHistoryRows()).toHaveLength(2);
});

test('removes a deleted page from the list', async () => {
  const app = await renderProgress({dailyPageCounts: [2]});

  await deleteLatestPage(app);

  expect(getHistoryRows()).toHaveLength(1);
});

test('ends the streak when a deletion undoes the goal', async () => {
  const app = await renderProgress({dailyPageCounts: [10]});

  await deleteLatestPage(app);

  expect(screen.getByLabelText('Current streak: 0 days')).toBeVisible();
});

test('shows the empty state after the only page is deleted', async () => {
  const app = await renderProgress({dailyPageCounts: [1]});

  await deleteLatestPage(app);

  expect(screen.getByText('Scan your first page to start.')).toBeVisible();
});

test('shows a failed deletion in the confirmation', async () => {
  const app = await renderProgress({dailyPageCounts: [2]});
  app.phone.database.setState({isDiskFull: true});

  await deleteLatestPage(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
  expect(screen.getByText('Delete this page?')).toBeVisible();
});
