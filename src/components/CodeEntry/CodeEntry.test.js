import {fireEvent, screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';
import {EMAIL_CODE} from '../../../dev/server/createFakeServer';

const REQUEST_ROUTE = 'post /auth/email/request';
const VERIFY_ROUTE = 'post /auth/email/verify';

const getCodeInput = () => screen.getByLabelText('Six-digit code');

const expectSignedIn = () =>
  expect(screen.getByLabelText('Step 1 of 5')).toBeVisible();

const renderCodeEntry = async () => {
  const app = await renderApp({isFreshInstall: true});
  await app.pressButton('Continue with Email');
  fireEvent.changeText(
    screen.getByLabelText('Email address'),
    'maya@example.com',
  );
  await app.pressButton('Send code');
  return {
    ...app,
    enterCode: text => {
      fireEvent.changeText(getCodeInput(), text);
      return app.flushUpdates();
    },
    countRequests: route =>
      app.phone.server.requests.filter(request => request.route === route)
        .length,
    limitRoute: (route, retryAfterSeconds) =>
      app.phone.server.failRoute(route, 429, 'rate_limited', {
        retryAfterSeconds,
      }),
  };
};

test('submits a pasted message that contains the code', async () => {
  const {enterCode} = await renderCodeEntry();

  await enterCode('Your code: 246-810');

  expectSignedIn();
});

test('submits nothing before the sixth digit', async () => {
  const {enterCode, countRequests} = await renderCodeEntry();

  await enterCode('24681');

  expect(countRequests(VERIFY_ROUTE)).toBe(0);
});

test('keeps a wrong code beside its error', async () => {
  const {enterCode} = await renderCodeEntry();

  await enterCode('111111');

  expect(screen.getByText(/That code isn't right/)).toBeVisible();
  expect(getCodeInput()).toHaveDisplayValue('111111');
});

test('uses no second attempt when an edit leaves the digits unchanged', async () => {
  const {enterCode, countRequests} = await renderCodeEntry();
  await enterCode('111111');

  await enterCode('111111 ');

  expect(countRequests(VERIFY_ROUTE)).toBe(1);
});

test('accepts a code pasted after a wrong one', async () => {
  const {enterCode} = await renderCodeEntry();
  await enterCode('111111');

  await enterCode(`111111${EMAIL_CODE}`);

  expectSignedIn();
});

test('offers a new code for an expired one', async () => {
  const {phone, enterCode, changePhone} = await renderCodeEntry();
  await changePhone(() => phone.advanceTime(600));
  phone.server.failRoute(VERIFY_ROUTE, 400, 'code_expired');

  await enterCode(EMAIL_CODE);

  expect(screen.getByText(/That code has expired/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

test('states the wait after too many attempts', async () => {
  const {enterCode, limitRoute} = await renderCodeEntry();
  limitRoute(VERIFY_ROUTE, 5400);

  await enterCode(EMAIL_CODE);

  expect(
    screen.getByText('Too many tries. Try again in 1 hr 30 min.'),
  ).toBeVisible();
});

test('retries the same code after a connection failure', async () => {
  const {phone, enterCode, pressButton} = await renderCodeEntry();
  phone.network.setState({isServerReachable: false});
  await enterCode(EMAIL_CODE);
  phone.network.setState({isServerReachable: true});

  await pressButton('Retry');

  expectSignedIn();
});

test('continues the resend countdown in the background', async () => {
  const {phone, runInBackground} = await renderCodeEntry();

  await runInBackground(() => phone.advanceTime(45));

  expect(
    screen.getByRole('button', {name: 'Send a new code in 0:15'}),
  ).toBeDisabled();
});

test('starts over after a resend', async () => {
  const {phone, changePhone, countRequests, enterCode, pressButton} =
    await renderCodeEntry();
  await enterCode('111111');
  await changePhone(() => phone.advanceTime(60));

  await pressButton('Send a new code');

  expect(countRequests(REQUEST_ROUTE)).toBe(2);
  expect(getCodeInput()).toHaveDisplayValue('');
  expect(screen.getByText('Send a new code in 1:00')).toBeVisible();
});

test("counts down the server's wait after a rate-limited resend", async () => {
  const {phone, changePhone, limitRoute, pressButton} = await renderCodeEntry();
  await changePhone(() => phone.advanceTime(60));
  limitRoute(REQUEST_ROUTE, 1800);

  await pressButton('Send a new code');

  expect(screen.getByText(/too soon for a new code/)).toBeVisible();
  expect(screen.getByText('Send a new code in 30:00')).toBeVisible();
});

test('accepts the first code after going back and asking again', async () => {
  const {enterCode, limitRoute, pressButton} = await renderCodeEntry();
  limitRoute(REQUEST_ROUTE, 40);
  await pressButton('Back');
  await pressButton('Send code');

  await enterCode(EMAIL_CODE);

  expectSignedIn();
});
