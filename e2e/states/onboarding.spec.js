const {expect, test} = require('../support/test');

const presetResponse = (app, dialogName, dialogResponse) =>
  app.runOnPhone(
    (phone, [name, response]) => phone.dialogs.presetResponse(name, response),
    [dialogName, dialogResponse],
  );

const presetSelection = (app, packageNames, categories) =>
  presetResponse(app, 'picker', JSON.stringify({packageNames, categories}));

const changePermissionsInSettings = (app, statusesByName) =>
  app.runOnPhone((phone, statuses) => {
    phone.apps.openApp('system.settings');
    phone.permissions.setState(statuses);
    phone.apps.openApp('app.foxleaf');
  }, statusesByName);

test('onboarding on iOS', async ({app, page}) => {
  test.slow();
  await app.launchApp({isOnboarded: false});
  await expect(page.getByText('Pages open your apps')).toBeVisible();
  await app.captureState('onboarding-intro');

  await app.pressButton('Continue');
  await app.captureState('onboarding-screen-time');

  await presetResponse(app, 'screenTime', false);
  await app.pressButton('Continue');
  await expect(page.getByText("Blocking can't work")).toBeVisible();
  await app.captureState('onboarding-screen-time-refused');

  await presetResponse(app, 'screenTime', true);
  await presetResponse(app, 'notifications', true);
  await app.pressButton('Retry');
  await expect(page.getByText('Nothing chosen yet')).toBeVisible();
  await app.captureState('onboarding-apps');

  await presetSelection(app, [], []);
  await app.pressButton('Choose apps');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureState('onboarding-apps-empty');

  await presetSelection(app, ['example.chirp', 'example.loopy'], ['game']);
  await app.pressButton('Choose apps');
  await expect(page.getByText('2 apps, 1 category')).toBeVisible();
  await app.captureState('onboarding-apps-chosen');

  await app.pressButton('Continue');
  await app.captureState('onboarding-camera');

  await presetResponse(app, 'camera', false);
  await app.pressButton('Continue');
  await expect(page.getByText('The camera is off')).toBeVisible();
  await app.captureState('onboarding-camera-denied');

  await app.pressButton('Continue');
  await app.captureState('onboarding-name');

  await app.pressButton('Juniper');
  await app.captureState('onboarding-name-suggested');

  await page.getByLabel("Fox's name").fill('Sir Reginald Bushytail III');
  await app.pressButton('Start reading');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureState('onboarding-name-too-long');
});

test('permissions step on Android', async ({app, page}) => {
  await app.launchApp({platform: 'android', isOnboarded: false});
  await app.pressButton('Continue');
  await app.captureState('onboarding-android');

  await app.runOnPhone(phone =>
    phone.screenTime.setState({manufacturer: 'xiaomi'}),
  );
  await changePermissionsInSettings(app, {
    usageAccess: 'approved',
    overlay: 'approved',
  });
  await expect(page.getByText('turn on Autostart')).toBeVisible();
  await app.captureState('onboarding-android-vendor-advice');
});

test('Android permissions after a revocation', async ({app, page}) => {
  await app.launchApp({platform: 'android'});
  await app.pressButton('Settings');
  await page.getByRole('button', {name: 'Permissions'}).click();
  await app.captureState('android-permissions-granted');

  await changePermissionsInSettings(app, {overlay: 'denied'});
  await expect(page.getByText('Allow display over apps')).toBeVisible();
  await app.captureState('android-permissions-revoked');
});
