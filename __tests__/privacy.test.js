import {screen} from '@testing-library/react-native';
import createBilling from 'services/createBilling';
import {BLOCKED_APP} from '../dev/fixtures/seedApp';
import {earnSamplePage} from './support/readingSteps';
import renderApp from './support/renderApp';

const NATIVE_BILLING = {
  getReceipts: async () => [],
  onReceiptsChanged: () => ({remove: () => {}}),
};

// The billing stand-in makes no requests, so the phone's service replaces it.
const installPhoneBilling = ({services}) => {
  services.billing = createBilling({
    nativeBilling: NATIVE_BILLING,
    api: services.api,
    store: 'appStore',
  });
};

test('a full reading flow sends nothing but credentials', async () => {
  const app = await renderApp({beforeLaunch: installPhoneBilling});
  const {identity, server, services, runApp} = app.phone;

  await earnSamplePage(app);
  await app.runInBackground(() => runApp(BLOCKED_APP, 60));
  expect(screen.getByText('1:00')).toBeVisible();
  await app.pressButton('Progress');

  const sessionToken = await services.secureStorage.getSessionToken();
  const distinctRequests = new Set(
    server.requests.map(({route, body}) => `${route} ${JSON.stringify(body)}`),
  );
  expect([...distinctRequests].sort()).toEqual([
    'get /account undefined',
    `post /auth/google {"identityToken":"${identity.getState().subject}"}`,
    `socket {"sessionToken":"${sessionToken}"}`,
  ]);
});
