import {screen} from '@testing-library/react-native';
import {createSelectionToken} from 'domain/androidSelection';
import {ROUTE_ANDROID_PERMISSIONS} from 'navigation/routes';
import getCurrentRoute from '../../../__tests__/support/getCurrentRoute';
import renderApp from '../../../__tests__/support/renderApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {SYSTEM_SETTINGS} from '../../../dev/phone/createAppSwitcher';

const SELECTION_TOKEN = createSelectionToken({packageNames: [BLOCKED_APP]});

const renderWithRevokedScreenTime = ({isApproved, selectionToken}) =>
  renderApp({
    beforeLaunch: phone => {
      phone.permissions.setStatus('screenTime', 'denied');
      phone.dialogs.presetResponse('screenTime', isApproved);
      phone.dialogs.presetResponse('picker', selectionToken);
    },
  });

const renderWithStoppedMonitoring = options =>
  renderApp({
    ...options,
    beforeLaunch: phone =>
      phone.screenTime.setState({canStartMonitoring: false}),
  });

test('shows no banner while blocking works', async () => {
  await renderApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows paused blocking after a revocation in the background', async () => {
  const {phone, runInBackground} = await renderApp();

  await runInBackground(() =>
    phone.permissions.setStatus('screenTime', 'denied'),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Screen Time access is off/,
  );
  expect(screen.getByText('Blocking paused')).toBeVisible();
});

test('restores authorization and the selection with one tap on iOS', async () => {
  const {phone, pressButton} = await renderWithRevokedScreenTime({
    isApproved: true,
    selectionToken: SELECTION_TOKEN,
  });

  await pressButton('Turn blocking on');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(phone.enforcer.isAppShielded(BLOCKED_APP)).toBe(true);
});

test('opens system Settings when authorization is refused again', async () => {
  const {phone, pressButton} = await renderWithRevokedScreenTime({
    isApproved: false,
  });

  await pressButton('Turn blocking on');

  expect(phone.apps.getState().foregroundApp).toBe(SYSTEM_SETTINGS);
});

test('offers the picker again after it is cancelled', async () => {
  const {phone, pressButton} = await renderWithRevokedScreenTime({
    isApproved: true,
    selectionToken: null,
  });
  await pressButton('Turn blocking on');
  phone.dialogs.presetResponse('picker', SELECTION_TOKEN);

  await pressButton('Choose apps');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('Apps locked')).toBeVisible();
});

test('opens the permissions screen on Android', async () => {
  const {pressButton} = await renderApp({
    platform: 'android',
    beforeLaunch: phone => phone.permissions.setStatus('overlay', 'denied'),
  });

  await pressButton('Turn blocking on');

  expect(getCurrentRoute().name).toBe(ROUTE_ANDROID_PERMISSIONS);
});

test.each([
  ['Apps locked', 'ios'],
  ['Blocking paused', 'android'],
])(
  'shows "%s" while monitoring is stopped on %s',
  async (lockLabel, platform) => {
    await renderWithStoppedMonitoring({platform, dailyPageCounts: [1]});

    expect(screen.getByText(lockLabel)).toBeVisible();
  },
);

test('restarts stopped monitoring', async () => {
  const {phone, pressButton} = await renderWithStoppedMonitoring({
    platform: 'android',
  });
  phone.screenTime.setState({canStartMonitoring: true});

  await pressButton('Restart blocking');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(phone.enforcer.isAppShielded(BLOCKED_APP)).toBe(true);
});

test('reports a restart that did not help', async () => {
  const {pressButton} = await renderWithStoppedMonitoring();

  await pressButton('Restart blocking');

  expect(screen.getByRole('alert')).toHaveTextContent(/That didn't work/);
});
