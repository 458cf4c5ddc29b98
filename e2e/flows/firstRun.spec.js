const {randomUUID} = require('node:crypto');
const {expect, test} = require('@playwright/test');

const SHIELD_TITLE = 'Read a page to unlock';

test.use({viewport: {width: 1200, height: 900}});

const pressButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).click();

const signInByEmail = async ({foxleaf, panel}) => {
  const email = `${randomUUID()}@example.com`;
  await pressButton(foxleaf, 'Continue with Email');
  await foxleaf.getByRole('textbox', {name: 'Email address'}).fill(email);
  await pressButton(foxleaf, 'Send code');
  const code = await panel
    .getByText(email)
    .getByLabel('Sign-in code')
    .textContent();
  await foxleaf.getByRole('textbox', {name: 'Six-digit code'}).fill(code);
};

const completeOnboarding = async ({foxleaf, dialog}) => {
  await pressButton(foxleaf, 'Continue');

  await expect(foxleaf.getByText('Turn on blocking')).toBeVisible();
  await pressButton(foxleaf, 'Continue');
  await pressButton(dialog.filter({hasText: 'Screen Time'}), 'Allow');
  await pressButton(dialog.filter({hasText: 'Notifications'}), 'Allow');

  await pressButton(foxleaf, 'Choose apps');
  await dialog.getByLabel('Chirp').check();
  await pressButton(dialog, 'Done');
  await pressButton(foxleaf, 'Continue');

  await expect(foxleaf.getByText('Scan what you read')).toBeVisible();
  await pressButton(foxleaf, 'Continue');
  await pressButton(dialog, 'Allow');

  await foxleaf.getByRole('textbox', {name: "Fox's name"}).fill('Juniper');
  await pressButton(foxleaf, 'Start reading');
};

test('a new user meets the shield, earns two minutes, and spends them', async ({
  page,
}) => {
  const foxleaf = page.frameLocator('iframe');
  const panel = page.getByLabel('Phone simulator');
  const dialog = page.getByRole('dialog', {name: 'System dialog'});
  await page.goto('/');

  await test.step('set up', async () => {
    await signInByEmail({foxleaf, panel});
    await completeOnboarding({foxleaf, dialog});
    await expect(foxleaf.getByText('Apps locked')).toBeVisible();
  });

  await test.step('meet the shield', async () => {
    await pressButton(panel, 'Open a blocked app');
    await expect(page.getByText(SHIELD_TITLE)).toBeVisible();
  });

  await test.step('earn a page', async () => {
    await pressButton(page, 'Scan a page');
    await foxleaf.getByRole('textbox').first().fill('Treasure Island');
    await pressButton(foxleaf, /Robert Louis Stevenson/);
    await pressButton(foxleaf, 'Take photo');
    await expect(foxleaf.getByText('One quick question')).toBeVisible();
    const {correctChoice} = await page.evaluate(() => {
      const {phone, readOpenChoices} = window.frames[0].preview;
      return readOpenChoices(phone);
    });
    await pressButton(foxleaf, correctChoice);
    await expect(foxleaf.getByText('2:00', {exact: true})).toBeVisible();
  });

  await test.step('open the unlocked app', async () => {
    await pressButton(panel, 'Open a blocked app');
    await expect(page.getByRole('heading', {name: 'Chirp'})).toBeVisible();
  });

  await test.step('spend the two minutes', async () => {
    await pressButton(panel, 'Use 1 min');
    await pressButton(panel, 'Use 1 min');
    await expect(page.getByText(SHIELD_TITLE)).toBeVisible();
    await expect(
      panel.getByText("Time's up – read to earn more."),
    ).toBeVisible();
  });
});
