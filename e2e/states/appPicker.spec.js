const {expect, test} = require('../support/test');

const launchOnboarding = async app => {
  await app.launchApp({platform: 'android', isOnboarded: false});
  await app.runOnPhone(phone => {
    phone.permissions.approveAll();
    phone.apps.restartFoxleaf();
  });
};

const openPickerFromOnboarding = async (
  {app, page},
  changePhone = () => {},
) => {
  await launchOnboarding(app);
  await app.runOnPhone(changePhone);
  await expect(page.getByText('Blocking is ready')).toBeVisible();
  await app.pressButton('Continue');
  await app.pressButton('Choose apps');
};

test('choosing apps', async ({app, page}) => {
  await openPickerFromOnboarding({app, page});
  await expect(page.getByText('Chirp')).toBeVisible();
  await app.captureState('app-picker-unselected');

  await page.getByRole('checkbox', {name: 'Social'}).click();
  await page.getByRole('checkbox', {name: 'Loopy'}).click();
  await app.captureState('app-picker-selected');

  await page.getByLabel('Search apps').fill('li');
  await app.captureState('app-picker-search');

  await page.getByLabel('Search apps').fill('dialer');
  await app.captureState('app-picker-no-results');

  await app.pressButton('Clear search');
  await app.pressButton('Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('app-picker-discard');
});

test('Strict Mode', async ({app, page}) => {
  await app.launchApp({platform: 'android', strictDayCount: 1});
  await app.pressButton('Settings');
  await page.getByRole('button', {name: 'Blocked apps'}).click();
  await expect(page.getByRole('checkbox', {name: 'Chirp'})).toBeDisabled();
  await app.captureState('app-picker-strict-mode');
});

test('loading', async ({app, page}) => {
  await openPickerFromOnboarding({app, page}, phone => {
    phone.services.screenTime.listInstalledApps = () => new Promise(() => {});
  });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureState('app-picker-loading');
});

test('failure', async ({app, page}) => {
  await openPickerFromOnboarding({app, page}, phone => {
    phone.services.screenTime.listInstalledApps = () =>
      Promise.reject(new Error('Simulated failure of listInstalledApps'));
  });
  await expect(page.getByText("Couldn't list your apps")).toBeVisible();
  await app.captureState('app-picker-failed');
});

test('no installed apps', async ({app, page}) => {
  await openPickerFromOnboarding({app, page}, phone => {
    phone.services.screenTime.listInstalledApps = async () => [];
  });
  await expect(page.getByText('No apps to lock yet')).toBeVisible();
  await app.captureState('app-picker-no-apps');
});

test('500 apps and a long name', async ({app, page}) => {
  await openPickerFromOnboarding({app, page}, async phone => {
    phone.screenTime.setState({extraAppCount: 488});
    const {screenTime} = phone.services;
    const [firstApp, ...otherApps] = await screenTime.listInstalledApps();
    const label =
      'Chirp: Breaking News, Live Video, Friends and Communities Near You';
    screenTime.listInstalledApps = async () => [
      {...firstApp, label},
      ...otherApps,
    ];
  });
  await page.getByRole('checkbox', {name: 'Social'}).click();
  await expect(page.getByText('126 apps selected')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
  await app.captureState('app-picker-500-apps');
});
