const path = require('node:path');
const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../screenshots');
const LARGE_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};
const LAYOUT_DELAY_MS = 150;

// The last variant is the default one, so the test continues in it.
const VARIANTS = [
  {colorScheme: 'light', viewport: SMALL_VIEWPORT},
  {colorScheme: 'dark', viewport: SMALL_VIEWPORT},
  {colorScheme: 'dark', viewport: LARGE_VIEWPORT},
  {colorScheme: 'light', viewport: LARGE_VIEWPORT},
];

const findSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};

/** Saves `images`, PNG buffers, side by side in rows of up to `width` pixels. */
const saveMontage = async (context, images, {width, outputPath}) => {
  const page = await context.newPage();
  const imageTags = images.map(
    image =>
      `<img src="data:image/png;base64,${image.toString('base64')}" style="border-radius: 28px">`,
  );
  await page.setContent(
    `<main style="display: flex; flex-wrap: wrap; align-items: start; gap: 16px; padding: 16px;
      width: ${width}px; background: #ddd6c9">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: outputPath});
  await page.close();
};

/**
 * Saves the current state in both themes and sizes under e2e/screenshots/, with
 * a montage of the four, and checks both themes with axe.
 */
const captureState = async (page, stateName) => {
  const images = [];
  for (const {colorScheme, viewport} of VARIANTS) {
    const variantName = `${colorScheme}-${viewport.width}x${viewport.height}`;
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    images.unshift(
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, variantName, `${stateName}.png`),
      }),
    );
    if (viewport === LARGE_VIEWPORT) {
      expect
        .soft(await findSeriousViolations(page), `${stateName} ${variantName}`)
        .toEqual([]);
    }
  }
  await saveMontage(page.context(), images, {
    width: 1468,
    outputPath: path.join(SCREENSHOT_DIRECTORY, `${stateName}.png`),
  });
};

module.exports = {captureState, saveMontage, SCREENSHOT_DIRECTORY};
