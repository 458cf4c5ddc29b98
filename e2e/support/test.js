const {expect, test: baseTest} = require('@playwright/test');
const {captureState} = require('./captureState');

const createAppDriver = page => ({
  /** Opens the app without the panel. `options` are `platform`, `isFreshInstall` and those of seedApp. */
  launchApp: async ({
    platform = 'ios',
    isFreshInstall,
    ...seedOptions
  } = {}) => {
    await page.goto(`/phone.html?platform=${platform}`);
    await page.waitForFunction(() => window.preview);
    await expect(page.locator('#root > *').first()).toBeAttached();
    await expect(page.getByTestId('launch')).toHaveCount(0);
    if (!isFreshInstall) {
      await page.evaluate(async options => {
        const {phone, seedApp} = window.preview;
        await seedApp(phone, options);
        phone.apps.restartFoxleaf();
      }, seedOptions);
    }
  },
  /** Runs `callback(phone, argument)` in the page, and returns its result. */
  runOnPhone: async (callback, argument) => {
    const phone = await page.evaluateHandle(() => window.preview.phone);
    return phone.evaluate(callback, argument);
  },
  readOpenChoices: () =>
    page.evaluate(() => window.preview.readOpenChoices(window.preview.phone)),
  pressButton: name => page.getByRole('button', {name, exact: true}).click(),
  captureState: stateName => captureState(page, stateName),
});

const test = baseTest.extend({
  app: async ({page}, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await runTest(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

module.exports = {expect, test};
