const {expect, test} = require('../support/test');

const EMAIL = 'maya@example.com';
const REQUEST_URL = '**/auth/email/request';
const VERIFY_URL = '**/auth/email/verify';

const stubResponse = (page, url, status, json) =>
  page.route(url, route => route.fulfill({status, json}));

// A request held in the network would time out during the capture.
const stallRequest = (app, methodName) =>
  app.runOnPhone((phone, name) => {
    phone.services.api[name] = () => new Promise(() => {});
  }, methodName);

const disconnectPhone = app =>
  app.runOnPhone(phone => phone.network.setState({isOnline: false}));

const openCodeEntry = async ({app, page}, email = EMAIL) => {
  await app.launchApp({isFreshInstall: true});
  await app.pressButton('Continue with Email');
  await page.getByLabel('Email address').fill(email);
  await app.pressButton('Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
};

test('welcome', async ({app, page}) => {
  await app.launchApp({isFreshInstall: true});
  await app.captureState('welcome');

  await app.runOnPhone(phone => phone.identity.setState({outcome: 'failed'}));
  await app.pressButton('Continue with Apple');
  await expect(page.getByText("Couldn't sign you in")).toBeVisible();
  await app.captureState('welcome-provider-failed');

  await disconnectPhone(app);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await app.captureState('welcome-offline');
});

test('welcome with a slow server', async ({app, page}) => {
  await app.launchApp({isFreshInstall: true});
  await page.route('**/auth/google', route => route.abort('timedout'));
  await app.pressButton('Continue with Google');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await app.captureState('welcome-unreachable');

  await stallRequest(app, 'signInWithProvider');
  await app.pressButton('Continue with Apple');
  await expect(page.getByLabel('Continue with Email')).toBeDisabled();
  await app.captureState('welcome-pending');
});

test('welcome with a Blocked Set', async ({app, page}) => {
  await app.launchApp({isSignedIn: false});
  await expect(page.getByText('Emergency Override')).toBeVisible();
  await app.captureState('welcome-blocking');

  await disconnectPhone(app);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await app.captureState('welcome-blocking-offline');
});

test('welcome during an override', async ({app, page}) => {
  await app.launchApp({isSignedIn: false});
  await app.pressButton('Emergency Override · 3 left');
  await page.getByRole('textbox').fill('I need this');
  await app.pressButton('Unlock for 5 minutes');
  await expect(page.getByText('Your apps are open').first()).toBeVisible();
  await app.runOnPhone(phone => phone.apps.restartFoxleaf());
  await expect(page.getByText(/Emergency Override · \d:/)).toBeVisible();
  await app.captureState('welcome-override');
});

test('welcome during Strict Mode', async ({app, page}) => {
  await app.launchApp({isSignedIn: false, strictDayCount: 1});
  await expect(page.getByText('Strict Mode until')).toBeVisible();
  await app.captureState('welcome-strict-mode');
});

test('email entry', async ({app, page}) => {
  await app.launchApp({isFreshInstall: true});
  await app.pressButton('Continue with Email');
  await app.captureState('email-empty');

  await page.getByLabel('Email address').fill('maya.example.com');
  await app.pressButton('Send code');
  await expect(page.getByText("doesn't look like an email")).toBeVisible();
  await app.captureState('email-invalid');

  await page.getByLabel('Email address').fill(EMAIL);
  await disconnectPhone(app);
  await app.captureState('email-offline');
});

test('code entry', async ({app, page}) => {
  test.slow();
  const codeInput = page.getByLabel('Six-digit code');
  await stubResponse(page, REQUEST_URL, 202, {resendAfterSeconds: 60});
  await openCodeEntry({app, page});
  await codeInput.fill('482');
  await app.captureState('code-partial');

  await stubResponse(page, VERIFY_URL, 400, {code: 'invalid_code'});
  await codeInput.fill('482913');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await app.captureState('code-wrong');

  await app.runOnPhone(phone => phone.advanceTime(600));
  await stubResponse(page, VERIFY_URL, 400, {code: 'code_expired'});
  await codeInput.fill('482914');
  await expect(page.getByText('That code has expired')).toBeVisible();
  await app.captureState('code-expired');

  await page.route(VERIFY_URL, route => route.abort('timedout'));
  await codeInput.fill('482915');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await app.captureState('code-unreachable');

  await stallRequest(app, 'verifyEmailCode');
  await app.pressButton('Retry');
  await expect(page.getByText('Checking your code')).toBeVisible();
  await app.captureState('code-pending');
});

test('rate limit with a long address', async ({app, page}) => {
  await stubResponse(page, REQUEST_URL, 429, {
    code: 'rate_limited',
    retryAfterSeconds: 1800,
  });
  await openCodeEntry(
    {app, page},
    'maximiliana.featherstonehaugh+reading@postgraduate.example.com',
  );
  await app.captureState('code-rate-limited');
});
