const {randomUUID} = require('node:crypto');
const {SERVER_URL} = require('../support/environment');
const {expect, test} = require('../support/test');

// The server limits requests per address, so each test has its own.
const createEmail = () => `reader-${randomUUID()}@example.com`;

const requestCode = async ({app, page}, typedEmail) => {
  await app.launchApp({isFreshInstall: true});
  await app.pressButton('Continue with Email');
  await page.getByLabel('Email address').fill(typedEmail);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
};

const listSentCodes = async (page, email) => {
  const response = await page.request.get(`${SERVER_URL}/dev/emails`);
  const messages = await response.json();
  return messages
    .filter(message => message.email === email)
    .map(message => message.code);
};

const expectSignedIn = page =>
  expect(page.getByLabel('Step 1 of 5')).toBeVisible();

test('signs in with an address typed in capitals and a pasted code', async ({
  app,
  page,
}) => {
  const email = createEmail();
  await requestCode({app, page}, ` ${email.toUpperCase()} `);
  const [code] = await listSentCodes(page, email);

  await page.keyboard.insertText(
    `Your code: ${code.slice(0, 3)}-${code.slice(3)}`,
  );

  await expectSignedIn(page);
});

test('signs in with the right code typed after a wrong one', async ({
  app,
  page,
}) => {
  const email = createEmail();
  await requestCode({app, page}, email);
  const [code] = await listSentCodes(page, email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();

  await page.keyboard.type(code);

  await expectSignedIn(page);
});

test('accepts the first code after a request within the resend interval', async ({
  app,
  page,
}) => {
  const email = createEmail();
  await requestCode({app, page}, email);
  const [code] = await listSentCodes(page, email);
  await app.pressButton('Back');
  await app.pressButton('Send code');
  await expect(page.getByText('too soon for a new code')).toBeVisible();

  await page.getByLabel('Six-digit code').fill(code);

  await expectSignedIn(page);
});
