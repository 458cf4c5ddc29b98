const {expect, test} = require('../support/test');

test.beforeEach(async ({app, page}) => {
  await app.launchApp();
  await app.pressButton('Settings');
  await page.getByRole('switch', {name: 'Strict Mode'}).click();
  await app.pressButton('Lock in for 1 day');
  await app.pressButton('Lock in');
  await app.pressButton('Back');
});

test('check 9: Strict Mode hides the override button', async ({app, page}) => {
  await app.pressButton('Back');

  await expect(page.getByRole('button', {name: 'Scan Page'})).toBeVisible();
  await expect(page.getByText('Emergency Override')).toHaveCount(0);
});

test('check 9: the Strict Mode toggle cannot be turned off', async ({page}) => {
  const toggle = page.getByRole('switch', {name: 'Strict Mode'});

  await toggle.click({force: true});

  await expect(toggle).toBeChecked();
  await expect(toggle).toBeDisabled();
});

test('check 9: removing an app from the Blocked Set is refused', async ({
  app,
  page,
}) => {
  await app.runOnPhone(phone =>
    phone.dialogs.presetResponse(
      'picker',
      JSON.stringify({packageNames: ['example.chirp'], categories: []}),
    ),
  );
  const blockedAppsRow = page.getByRole('button', {name: 'Blocked apps'});

  await blockedAppsRow.click();

  await expect(page.getByRole('alert')).toContainText('added but not removed');
  await expect(blockedAppsRow).toContainText('4 apps');
});
