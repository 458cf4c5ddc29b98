const {expect, test} = require('../support/test');

const openOverride = page =>
  page.getByRole('button', {name: 'Emergency Override'}).click();

const startOverride = async (app, page) => {
  await openOverride(page);
  await page.getByRole('textbox').fill('I need this');
  await app.pressButton('Unlock for 5 minutes');
  await expect(page.getByRole('button', {name: 'Scan Page'})).toBeVisible();
};

const runBlockedApp = (app, seconds) =>
  app.runOnPhone(
    (phone, durationSeconds) => phone.runApp('example.chirp', durationSeconds),
    seconds,
  );

const openFoxleaf = app =>
  app.runOnPhone(phone => phone.apps.openApp('app.foxleaf'));

const readIsShielded = app =>
  app.runOnPhone(phone => phone.enforcer.getStatus().isShielded);

test('check 8: an override opens the blocked app for 5 minutes', async ({
  app,
  page,
}) => {
  await app.launchApp();

  await startOverride(app, page);
  await runBlockedApp(app, 240);
  expect(await readIsShielded(app)).toBe(false);

  await runBlockedApp(app, 60);
  expect(await readIsShielded(app)).toBe(true);
});

test('check 8: only use after the override is charged', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [6]});
  await startOverride(app, page);

  await runBlockedApp(app, 300 + 60);
  await openFoxleaf(app);

  await expect(page.getByText('11:00', {exact: true})).toBeVisible();
});

test('check 8: a fourth override on the same day is refused', async ({
  app,
  page,
}) => {
  await app.launchApp({usedOverrideCount: 2});
  await startOverride(app, page);
  await runBlockedApp(app, 300);
  await openFoxleaf(app);

  await openOverride(page);

  await expect(page.getByText("That's all for today")).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
