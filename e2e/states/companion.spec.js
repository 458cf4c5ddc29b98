const {expect, test} = require('../support/test');

const openCompanion = async (app, options) => {
  await app.launchApp(options);
  await app.pressButton(/^Juniper/);
};

test('first stage', async ({app}) => {
  await openCompanion(app);
  await app.captureState('companion-first-stage');
});

test('renaming', async ({app, page}) => {
  await openCompanion(app, {dailyPageCounts: [86]});
  await app.captureState('companion');

  await app.pressButton('Rename your fox');
  await page.getByLabel("Fox's name").fill('Sir Reginald Foxington');
  await app.pressButton('Save');
  await app.captureState('companion-rename-too-long');

  await page.getByLabel("Fox's name").fill('Wilhelmina Woodman🦊📚');
  await app.pressButton('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.captureState('companion-long-name');
});

test('last stage', async ({app}) => {
  await openCompanion(app, {dailyPageCounts: Array(10).fill(100)});
  await app.captureState('companion-fully-grown');
});
