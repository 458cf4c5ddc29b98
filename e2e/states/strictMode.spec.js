const {expect, test} = require('../support/test');

const openStrictMode = async (app, page, options = {}) => {
  await app.launchApp(options);
  await app.pressButton('Settings');
  const role = options.strictDayCount ? 'button' : 'switch';
  await page.getByRole(role, {name: /^(Extend )?Strict Mode/}).click();
};

test('setup and confirmation', async ({app, page}) => {
  await openStrictMode(app, page, {isPremium: true});

  await page.getByRole('radio', {name: '7 days'}).click();
  await app.captureState('strict-mode');

  await app.pressButton('Lock in for 7 days');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('strict-mode-confirmation');
});

test('premium required', async ({app, page}) => {
  await openStrictMode(app, page);

  await page.getByRole('radio', {name: '30 days'}).click();
  await app.captureState('strict-mode-premium-required');

  await app.pressButton('Lock in for 30 days');
  await expect(page.getByText('Lock in for longer')).toBeVisible();
  await app.captureState('paywall-strict-mode');
});

test('active', async ({app, page}) => {
  await openStrictMode(app, page, {
    isPremium: true,
    strictDayCount: 30,
    dailyPageCounts: [60],
  });

  await app.runOnPhone(phone => phone.advanceTime(600));

  await expect(page.getByRole('timer')).toContainText('29 days 23 hr');
  await app.captureState('strict-mode-active');
});

test('unverified time', async ({app, page}) => {
  await openStrictMode(app, page, {strictDayCount: 1});

  await app.runOnPhone(phone => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(3600);
  });

  await expect(page.getByRole('alert')).toContainText('confirm the time');
  await app.captureState('strict-mode-unverified-time');
});

test('failed extension', async ({app, page}) => {
  await openStrictMode(app, page, {strictDayCount: 1});
  await app.pressButton('Extend by 1 day');
  await app.runOnPhone(phone => phone.database.setState({isDiskFull: true}));

  await app.pressButton('Extend');

  await expect(page.getByRole('dialog')).toContainText("Couldn't save that");
  await app.captureState('strict-mode-extension-failed');
});
