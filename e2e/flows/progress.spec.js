const {earnSamplePage} = require('../support/readingSteps');
const {expect, test} = require('../support/test');

const swipeLeft = async (page, row) => {
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  // The pointer ends outside the row, so that releasing it is not a tap.
  await page.mouse.move(x - 10, y + height / 2, {steps: 12});
  await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(x);
  await page.mouse.up();
};

test('check 10: reaching the goal of 10 after 10 pages yesterday makes the streak 2', async ({
  app,
  page,
}) => {
  await app.launchApp({dailyPageCounts: [10, 9]});
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();

  await earnSamplePage({app, page});
  await app.pressButton('Progress');

  await expect(page.getByLabel('Current streak: 2 days')).toBeVisible();
});

test('check 11: swiping a credited page away lowers a balance of 4:00 to 2:00', async ({
  app,
  page,
}) => {
  await app.launchApp({dailyPageCounts: [2]});
  await expect(page.getByText('4:00', {exact: true})).toBeVisible();
  await app.pressButton('Progress');

  await swipeLeft(
    page,
    page.getByRole('button', {name: /2 minutes earned$/}).first(),
  );
  await app.pressButton('Delete page');
  await app.pressButton('Back');

  await expect(page.getByText('2:00', {exact: true})).toBeVisible();
});
