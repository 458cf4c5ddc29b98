import {screen} from '@testing-library/react-native';
import {BLOCKED_APP} from '../../dev/fixtures/seedApp';
import {
  answerIncorrectly,
  earnSamplePage,
  scanSamplePage,
} from '../support/readingSteps';
import renderApp from '../support/renderApp';

test('check 2: one correct answer earns 2:00, opens the blocked app and counts one page', async () => {
  const app = await renderApp();

  await earnSamplePage(app);

  expect(screen.getByText('2:00')).toBeVisible();
  expect(app.phone.enforcer.isAppShielded(BLOCKED_APP)).toBe(false);
  expect(
    app.phone.database.queryRows('SELECT page_count FROM daily_stats'),
  ).toEqual([{page_count: 1}]);
});

test('check 3: ten distinct pages earn 20:00', async () => {
  const app = await renderApp();

  for (let pageIndex = 0; pageIndex < 10; pageIndex++) {
    await earnSamplePage(app, pageIndex);
  }

  expect(screen.getByText('20:00')).toBeVisible();
  expect(app.phone.enforcer.getAvailableSeconds()).toBe(1200);
});

test('check 6: a rescan of a credited page shows "Already scanned" and earns nothing', async () => {
  const app = await renderApp();
  await earnSamplePage(app, 0);

  await scanSamplePage(app, 0);

  expect(screen.getByText('Already scanned')).toBeVisible();
  expect(app.phone.enforcer.getAvailableSeconds()).toBe(120);
});

test('check 7: two wrong answers fail the scan and earn nothing', async () => {
  const app = await renderApp();
  await scanSamplePage(app);

  await answerIncorrectly(app);
  await answerIncorrectly(app);

  expect(screen.getByText('Read it again and rescan.')).toBeVisible();
  expect(app.phone.database.queryRows('SELECT status FROM page_scans')).toEqual(
    [{status: 'failed'}],
  );
  expect(app.phone.enforcer.getAvailableSeconds()).toBe(0);
});
