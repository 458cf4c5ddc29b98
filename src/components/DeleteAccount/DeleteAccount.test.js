import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const DELETE_LABEL = 'Delete account and data';
const DELETE_ROUTE = 'delete /account';

const getButton = name => screen.getByRole('button', {name});

const openDeleteAccount = async ({phrase = 'delete', ...options} = {}) => {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  await app.user.paste(screen.getByLabelText(/Type "delete"/), phrase);
  return app;
};

const deferDeletion = async () => {
  const app = await openDeleteAccount();
  app.phone.server.failRoute(DELETE_ROUTE, 503, 'unavailable');
  await app.pressButton(DELETE_LABEL);
  app.phone.server.restoreRoute(DELETE_ROUTE);
  return app;
};

test('lists what is lost', async () => {
  await openDeleteAccount({dailyPageCounts: [6]});

  expect(screen.getByText('1 book, 6 pages and your streaks')).toBeVisible();
  expect(screen.getByText('Your balance of 12 min')).toBeVisible();
  expect(screen.getByText('Juniper, your fox')).toBeVisible();
});

test("links to the store's subscription page", async () => {
  const {phone, pressButton} = await openDeleteAccount({isPremium: true});

  await pressButton('Manage subscription');

  expect(phone.apps.getState().browserUrl).toBe(
    phone.services.billing.managementUrl,
  );
});

test('keeps deletion disabled for an incomplete phrase', async () => {
  await openDeleteAccount({phrase: 'delet'});

  expect(getButton(DELETE_LABEL)).toBeDisabled();
});

test.each(['DELETE', ' Delete ', 'delete. '])(
  'accepts the phrase "%s"',
  async phrase => {
    await openDeleteAccount({phrase});

    expect(getButton(DELETE_LABEL)).toBeEnabled();
  },
);

test('returns to Welcome after deleting', async () => {
  const {pressButton} = await openDeleteAccount();

  await pressButton(DELETE_LABEL);

  expect(getButton('Continue with Google')).toBeVisible();
});

test('removes the shield during Strict Mode', async () => {
  const {phone, pressButton} = await openDeleteAccount({strictDayCount: 1});

  await pressButton(DELETE_LABEL);

  expect(phone.enforcer.getStatus().isShielded).toBe(false);
});

test('disables deletion offline, with the reason', async () => {
  const {phone, changePhone} = await openDeleteAccount();

  await changePhone(() => phone.network.setState({isOnline: false}));

  expect(screen.getByText(/Connect to delete your account/)).toBeVisible();
  expect(getButton(DELETE_LABEL)).toBeDisabled();
});

test('says that nothing was deleted after a timeout', async () => {
  const {phone, pressButton} = await openDeleteAccount();
  phone.network.setState({isServerReachable: false});

  await pressButton(DELETE_LABEL);

  expect(screen.getByText('Nothing was deleted yet')).toBeVisible();
  expect(phone.enforcer.getStatus().isShielded).toBe(true);
});

test('shows a deferred deletion on Home', async () => {
  const {phone, pressButton, restartApp} = await openDeleteAccount();
  phone.network.setState({isServerReachable: false});
  await pressButton(DELETE_LABEL);

  await restartApp();

  expect(screen.getByText('Your account is being deleted')).toBeVisible();
});

test('finishes a deferred deletion on a retry', async () => {
  const {pressButton} = await deferDeletion();

  await pressButton('Retry');

  expect(getButton('Continue with Google')).toBeVisible();
});

test('finishes a deferred deletion on the next foreground', async () => {
  const {runInBackground} = await deferDeletion();

  await runInBackground(() => {});

  expect(getButton('Continue with Google')).toBeVisible();
});

test('says that nothing was deleted when the session has expired', async () => {
  const {phone, pressButton} = await openDeleteAccount();
  phone.server.failRoute(DELETE_ROUTE, 401, 'invalid_session');

  await pressButton(DELETE_LABEL);

  expect(
    screen.getByText(/Nothing was deleted\. Sign in again/),
  ).toBeOnTheScreen();
  expect(phone.enforcer.getStatus().isShielded).toBe(true);
});
