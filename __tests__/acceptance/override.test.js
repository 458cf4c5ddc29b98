import {screen} from '@testing-library/react-native';
import {BLOCKED_APP} from '../../dev/fixtures/seedApp';
import renderApp from '../support/renderApp';

const startOverride = async ({user, pressButton}) => {
  await pressButton(/Emergency Override/);
  await user.type(screen.getByLabelText(/I need this/), 'I need this');
  await pressButton('Unlock for 5 minutes');
};

const runBlockedApp = ({phone, runInBackground}, seconds) =>
  runInBackground(() => phone.runApp(BLOCKED_APP, seconds));

test('check 8: an override keeps the blocked app open until its last second', async () => {
  const app = await renderApp();
  await startOverride(app);

  await runBlockedApp(app, 299);

  expect(app.phone.enforcer.getStatus().isShielded).toBe(false);
});

test('check 8: the shield returns after 5 minutes, with Foxleaf in the background', async () => {
  const app = await renderApp();
  await startOverride(app);

  await app.changePhone(() => app.phone.runApp(BLOCKED_APP, 300));

  expect(app.phone.enforcer.getStatus().isShielded).toBe(true);
});

test('check 8: an override leaves the balance unchanged', async () => {
  const app = await renderApp({dailyPageCounts: [2]});
  await startOverride(app);

  await runBlockedApp(app, 300);

  expect(screen.getByText('4:00')).toBeVisible();
});

test('check 8: a fourth override on the same day is refused', async () => {
  const app = await renderApp();
  for (let index = 0; index < 3; index++) {
    await startOverride(app);
    await runBlockedApp(app, 300);
  }

  await app.pressButton(/Emergency Override/);

  expect(screen.getByText('0 of 3 left today')).toBeVisible();
  expect(screen.queryByLabelText(/I need this/)).toBeNull();
});
