import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';
import {SYSTEM_SETTINGS} from '../../../dev/phone/createAppSwitcher';

const renderPermissions = async ({
  manufacturer = 'google',
  ...statuses
} = {}) => {
  const app = await renderApp({
    platform: 'android',
    beforeLaunch: phone => {
      phone.screenTime.setState({manufacturer});
      phone.permissions.setState(statuses);
    },
  });
  await app.pressButton('Settings');
  await app.pressButton(/^Permissions/);
  return app;
};

test.each([
  ['usageAccess', 'Usage access'],
  ['overlay', 'Display over other apps'],
  ['battery', 'Unrestricted battery'],
])('opens the system page for %s', async (name, title) => {
  const {phone, pressButton} = await renderPermissions({[name]: 'denied'});
  const openPermissionSettings = jest.spyOn(
    phone.services.screenTime,
    'openPermissionSettings',
  );

  await pressButton(`${title}, not allowed`);

  expect(openPermissionSettings).toHaveBeenCalledWith(name);
});

test('says that blocking is paused without a required permission', async () => {
  await renderPermissions({overlay: 'denied'});

  expect(
    screen.getByRole('heading', {name: 'Blocking is paused'}),
  ).toBeVisible();
});

test('updates on return from system Settings', async () => {
  const {phone, runInBackground} = await renderPermissions({overlay: 'denied'});

  await runInBackground(() =>
    phone.permissions.setStatus('overlay', 'approved'),
  );

  expect(
    screen.getByLabelText('Display over other apps, allowed'),
  ).toBeVisible();
  expect(screen.getByText('Blocking is ready')).toBeVisible();
});

test('requests notifications with the system dialog', async () => {
  const {phone, pressButton} = await renderPermissions({
    notifications: 'notDetermined',
  });
  phone.dialogs.presetResponse('notifications', true);

  await pressButton('Notifications, not allowed');

  expect(screen.getByLabelText('Notifications, allowed')).toBeVisible();
});

test('opens system Settings after a refusal of notifications', async () => {
  const {phone, pressButton} = await renderPermissions({
    notifications: 'denied',
  });
  await pressButton('Notifications, not allowed');

  await pressButton('Notifications, not allowed');

  expect(phone.apps.getState().foregroundApp).toBe(SYSTEM_SETTINGS);
});

test.each([
  ['xiaomi', /Display pop-up windows/],
  ['samsung', /Never sleeping apps/],
  ['oneplus', /allow background activity/],
])('gives the advice for %s', async (manufacturer, expectedAdvice) => {
  await renderPermissions({manufacturer});

  expect(screen.getByText(expectedAdvice)).toBeVisible();
});

test('gives no advice for a manufacturer without restrictions', async () => {
  await renderPermissions({manufacturer: 'google'});

  expect(screen.queryByText('Keep it running')).toBeNull();
});
