const {expect, test} = require('../support/test');

const openSettings = async (app, options) => {
  await app.launchApp({
    dailyPageCounts: [40, 40, 6],
    balanceSeconds: 720,
    ...options,
  });
  await app.pressButton('Settings');
};

const scrollToHeading = (page, name) =>
  page
    .getByRole('heading', {name})
    .evaluate(element => element.scrollIntoView());

test('free plan', async ({app, page}) => {
  await openSettings(app);

  await expect(page.getByText('Free plan')).toBeVisible();
  await app.captureState('settings');
});

test('premium and account', async ({app, page}) => {
  await openSettings(app, {isPremium: true});

  await scrollToHeading(page, 'Subscription');
  await app.captureState('settings-premium');

  await app.pressButton('Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('settings-sign-out');
});

test('expired premium, offline', async ({app, page}) => {
  await openSettings(app, {isPremium: true});

  await app.runOnPhone(phone => {
    phone.network.setState({isOnline: false});
    phone.advanceTime(370 * 86400);
  });

  await expect(page.getByText('Premium ended')).toBeVisible();
  await scrollToHeading(page, 'Subscription');
  await app.captureState('settings-expired-offline');
});

test('refused removal in Strict Mode', async ({app, page}) => {
  await openSettings(app, {isPremium: true, strictDayCount: 7});
  await app.runOnPhone(phone =>
    phone.dialogs.presetResponse(
      'picker',
      JSON.stringify({packageNames: ['example.chirp'], categories: []}),
    ),
  );

  await page.getByRole('button', {name: 'Blocked apps'}).click();

  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureState('settings-strict-mode');
});

test('Android with missing permissions and a long name', async ({
  app,
  page,
}) => {
  await app.launchApp({
    platform: 'android',
    companionName: 'Wilhelmina Wordsmith',
  });
  await app.runOnPhone(phone => {
    phone.permissions.setStatus('battery', 'denied');
    phone.permissions.setStatus('notifications', 'denied');
    phone.apps.restartFoxleaf();
  });

  await app.pressButton('Settings');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.captureState('settings-android-permissions');
});

test('daily goal', async ({app, page}) => {
  await openSettings(app);

  await page.getByRole('button', {name: 'Daily goal'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('settings-daily-goal');

  await page.getByRole('textbox').fill('250');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureState('settings-daily-goal-invalid');
});

test.describe('delete account', () => {
  test.beforeEach(async ({app}) => {
    await openSettings(app, {isPremium: true});
    await app.pressButton('Delete account');
  });

  test('confirmation', async ({app, page}) => {
    await page.getByRole('textbox').fill('delete');

    await app.captureState('delete-account');
  });

  test('offline', async ({app, page}) => {
    await app.runOnPhone(phone => phone.network.setState({isOnline: false}));

    await expect(page.getByText('Connect to delete')).toBeVisible();
    await app.captureState('delete-account-offline');
  });

  test('timeout', async ({app, page}) => {
    await app.runOnPhone(phone =>
      phone.network.setState({isServerReachable: false}),
    );
    await page.getByRole('textbox').fill('delete');

    await app.pressButton('Delete account and data');

    await expect(page.getByText('Nothing was deleted yet')).toBeVisible();
    await app.captureState('delete-account-deferred');

    await app.runOnPhone(phone => phone.apps.restartFoxleaf());

    await expect(page.getByText('Your account is being deleted')).toBeVisible();
    await app.captureState('home-deletion-deferred');
  });
});
