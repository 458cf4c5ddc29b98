import {fireEvent, screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const CONNECT_TITLE = 'Connect to sign in';

const renderWelcome = beforeLaunch =>
  renderApp({isFreshInstall: true, beforeLaunch});

const getButton = name => screen.getByRole('button', {name});

test.each(['Apple', 'Google'])(
  'opens onboarding after a first sign-in with %s',
  async provider => {
    const {pressButton} = await renderWelcome();

    await pressButton(`Continue with ${provider}`);

    expect(screen.getByLabelText('Step 1 of 5')).toBeVisible();
  },
);

test('opens Home after a later sign-in', async () => {
  const {pressButton} = await renderApp({isSignedIn: false});

  await pressButton('Continue with Google');

  expect(getButton('Scan Page')).toBeVisible();
});

test('disables sign-in while offline, and says why', async () => {
  await renderWelcome(phone => phone.network.setState({isOnline: false}));

  expect(screen.getByText(CONNECT_TITLE)).toBeVisible();
  expect(getButton('Continue with Apple')).toBeDisabled();
});

test('enables sign-in when the connection returns', async () => {
  const {phone, changePhone} = await renderWelcome(({network}) =>
    network.setState({isOnline: false}),
  );

  await changePhone(() => phone.network.setState({isOnline: true}));

  expect(screen.queryByText(CONNECT_TITLE)).toBeNull();
  expect(getButton('Continue with Apple')).toBeEnabled();
});

test.each([
  ['times out', phone => phone.network.setState({isServerReachable: false})],
  [
    'fails',
    phone => phone.server.failRoute('post /auth/google', 503, 'unavailable'),
  ],
  [
    'refuses the token',
    phone => phone.server.failRoute('post /auth/google', 401, 'invalid_token'),
  ],
])('asks to connect when the server %s', async (_, breakServer) => {
  const {pressButton} = await renderWelcome(breakServer);

  await pressButton('Continue with Google');

  expect(screen.getByText(CONNECT_TITLE)).toBeVisible();
  expect(getButton('Continue with Google')).toBeEnabled();
});

test('shows no error after a cancelled sign-in', async () => {
  const {pressButton} = await renderWelcome(phone =>
    phone.identity.setState({outcome: 'cancelled'}),
  );

  await pressButton('Continue with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Continue with Apple')).toBeEnabled();
});

test('reports a provider failure', async () => {
  const {pressButton} = await renderWelcome(phone =>
    phone.identity.setState({outcome: 'failed'}),
  );

  await pressButton('Continue with Apple');

  expect(screen.getByText(/Couldn't sign you in/)).toBeVisible();
});

test('allows no second sign-in while one is pending', async () => {
  const {phone, pressButton} = await renderWelcome();
  phone.services.identityProvider.requestCredential = () =>
    new Promise(() => {});

  await pressButton('Continue with Apple');

  expect(getButton('Continue with Apple')).toBeBusy();
  expect(getButton('Continue with Google')).toBeDisabled();
  expect(getButton('Continue with Email')).toBeDisabled();
});

test.each([
  ['Terms of Use', 'https://foxleaf.example/terms'],
  ['Privacy Policy', 'https://foxleaf.example/privacy'],
])('opens the %s', async (name, expectedUrl) => {
  const {phone, press} = await renderWelcome();

  await press(screen.getByRole('link', {name}));

  expect(phone.apps.getState().browserUrl).toBe(expectedUrl);
});

test('offers no override without a Blocked Set', async () => {
  await renderWelcome();

  expect(screen.queryByText(/Emergency Override/)).toBeNull();
});

describe('with a Blocked Set', () => {
  test('says that blocking continues', async () => {
    await renderApp({isSignedIn: false});

    expect(screen.getByText(/Blocking continues/)).toBeVisible();
  });

  test('counts down an override that was started signed out', async () => {
    const {phone, pressButton, changePhone, restartApp} = await renderApp({
      isSignedIn: false,
    });
    await pressButton('Emergency Override · 3 left');
    fireEvent.changeText(screen.getByLabelText(/I need this/), 'I need this');
    await pressButton('Unlock for 5 minutes');
    await restartApp();

    await changePhone(() => phone.advanceTime(28));

    expect(getButton('Emergency Override · 4:32')).toBeVisible();
  });

  test('offers no override during Strict Mode', async () => {
    await renderApp({isSignedIn: false, strictDayCount: 1});

    expect(screen.queryByText(/Emergency Override/)).toBeNull();
    expect(
      screen.getByText('Strict Mode until Tue, Feb 2, 10:00 AM'),
    ).toBeVisible();
  });
});
