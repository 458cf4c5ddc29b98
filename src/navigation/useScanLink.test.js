import getCurrentRoute from '../../__tests__/support/getCurrentRoute';
import {
  answerCorrectly,
  scanSamplePage,
  takePhoto,
} from '../../__tests__/support/readingSteps';
import renderApp from '../../__tests__/support/renderApp';
import {BLOCKED_APP} from '../../dev/fixtures/seedApp';
import * as routes from './routes';

const SCAN_URL = 'foxleaf://scan';

const openLink = ({phone, changePhone}, url) =>
  changePhone(() => phone.apps.openDeepLink(url));

const launchWithLink = ({restartApp}, url) => restartApp(url);

describe.each([
  ['while the app is running', openLink],
  ['on a cold start', launchWithLink],
])('%s', (_, followLink) => {
  test('the scan link earns a page with the shutter and the answer alone', async () => {
    const app = await renderApp();
    await app.changePhone(() => app.phone.apps.openApp(BLOCKED_APP));

    await followLink(app, SCAN_URL);
    await takePhoto(app);
    await answerCorrectly(app);

    expect(app.phone.enforcer.isAppShielded(BLOCKED_APP)).toBe(false);
    expect(getCurrentRoute().name).toBe(routes.ROUTE_HOME);
  });

  test('the scan link does nothing when signed out', async () => {
    const app = await renderApp({isSignedIn: false});

    await followLink(app, SCAN_URL);

    expect(getCurrentRoute().name).toBe(routes.ROUTE_WELCOME);
  });

  test('the scan link does nothing during onboarding', async () => {
    const app = await renderApp({isOnboarded: false});

    await followLink(app, SCAN_URL);

    expect(getCurrentRoute().name).toBe(routes.ROUTE_ONBOARDING);
  });

  test('another link does nothing', async () => {
    const app = await renderApp();

    await followLink(app, 'foxleaf://override');

    expect(getCurrentRoute().name).toBe(routes.ROUTE_HOME);
  });
});

test('the scan link closes the screens above Home', async () => {
  const app = await renderApp();
  await app.pressButton('Settings');

  await openLink(app, SCAN_URL);
  await app.pressButton('Close');

  expect(getCurrentRoute().name).toBe(routes.ROUTE_HOME);
});

test('the scan link keeps an open question', async () => {
  const app = await renderApp();
  await scanSamplePage(app);

  await openLink(app, SCAN_URL);

  expect(getCurrentRoute().name).toBe(routes.ROUTE_QUESTION);
});
