const {expect, test} = require('../support/test');

const openOverride = page =>
  page.getByRole('button', {name: 'Override'}).click();

const unlockApps = async (app, page) => {
  await page.getByRole('textbox').fill('I need this');
  await app.pressButton('Unlock for 5 minutes');
};

test('available', async ({app, page}) => {
  await app.launchApp({usedOverrideCount: 1});

  await openOverride(page);
  await expect(page.getByText('2 of 3 left today')).toBeVisible();
  await app.captureState('override');

  await page.getByRole('textbox').fill('I need this');
  await app.captureState('override-phrase-typed');
});

test('running', async ({app, page}) => {
  await app.launchApp();
  await openOverride(page);
  await unlockApps(app, page);
  await page.getByText('Your apps are open for 5 minutes').click();
  await app.runOnPhone(phone => phone.advanceTime(75));

  await openOverride(page);

  await expect(page.getByRole('timer')).toContainText('3:');
  await app.captureState('override-running');
});

test('failed unlock', async ({app, page}) => {
  await app.launchApp();
  await openOverride(page);
  await app.runOnPhone(phone =>
    phone.screenTime.setState({failingMethods: ['applyPolicy']}),
  );

  await unlockApps(app, page);

  await expect(page.getByText('No override was used')).toBeVisible();
  await app.captureState('override-failed');
});

test('limit reached', async ({app, page}) => {
  await app.launchApp({usedOverrideCount: 3});

  await openOverride(page);

  await expect(page.getByText('0 of 3 left today')).toBeVisible();
  await app.captureState('override-limit-reached');
});

test('limit reached, signed out and on an unverified clock', async ({
  app,
  page,
}) => {
  await app.launchApp({usedOverrideCount: 3, isSignedIn: false});
  await openOverride(page);

  await app.runOnPhone(phone => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(86400);
  });

  await expect(page.getByRole('alert')).toContainText('confirm the time');
  await app.captureState('override-unverified-time');
});

test('Strict Mode', async ({app, page}) => {
  await app.launchApp({strictDayCount: 1});
  await app.runOnPhone(phone => phone.advanceTime(86400));
  await openOverride(page);

  // No button opens the screen during Strict Mode, so its stored end is moved.
  await app.runOnPhone(phone => {
    phone.apps.openApp('system.launcher');
    phone.database.queryRows(
      'UPDATE restrictions SET expires_at = expires_at + 3600000',
    );
    phone.apps.openApp('app.foxleaf');
  });

  await expect(page.getByText('Overrides are off until')).toBeVisible();
  await app.captureState('override-strict-mode');
});
