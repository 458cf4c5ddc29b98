// Rebuilds docs/screens.png from the output of `npm run screenshots`.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import playwrightConfig from '../e2e/playwright.config.js';
import {
  saveMontage,
  SCREENSHOT_DIRECTORY,
} from '../e2e/support/captureState.js';

const SHEET_WIDTH = 2014;
const STATES = [
  ['light', 'welcome'],
  ['light', 'home-unlocked'],
  ['light', 'scan-ready'],
  ['light', 'question-cloze'],
  ['light', 'progress'],
  ['dark', 'home-strict-month'],
  ['dark', 'strict-mode'],
  ['dark', 'books'],
  ['dark', 'companion'],
  ['dark', 'paywall'],
];

const images = STATES.map(([colorScheme, stateName]) =>
  readFileSync(
    path.join(
      SCREENSHOT_DIRECTORY,
      `${colorScheme}-390x844`,
      `${stateName}.png`,
    ),
  ),
);
const browser = await chromium.launch(playwrightConfig.use.launchOptions);
await saveMontage(browser, images, {
  width: SHEET_WIDTH,
  outputPath: 'docs/screens.png',
});
await browser.close();
