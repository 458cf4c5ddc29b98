const {
  answerCorrectly,
  earnSamplePage,
  photographSample,
  scanSamplePage,
} = require('../support/readingSteps');
const {expect, test} = require('../support/test');

const BOOKS = [
  {title: 'Middlemarch', author: 'George Eliot'},
  {title: 'Treasure Island', author: 'R. L. Stevenson'},
  {
    title:
      'The Strange Case of Dr Jekyll and Mr Hyde and Other Tales of Terror',
  },
];

test('ready, then busy', async ({app, page}) => {
  await app.launchApp();
  await app.pressButton('Scan Page');
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await app.captureState('scan-ready');

  await app.runOnPhone(phone => {
    phone.services.textRecognizer.recognizeText = () => new Promise(() => {});
  });
  await page.getByRole('switch', {name: 'Flashlight'}).click();
  await app.pressButton('Take photo');
  await expect(page.getByText('Reading your page…')).toBeVisible();
  await app.captureState('scan-busy');
});

test('books, with and without premium', async ({app, page}) => {
  await app.launchApp({isPremium: true, books: BOOKS});
  await app.pressButton('Scan Page');
  await app.captureState('scan-long-title');

  await app.pressButton(/^Book: /);
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('scan-books');

  await app.runOnPhone(phone => phone.advanceTime(400 * 86400));
  await expect(page.getByText('Needs Premium')).toHaveCount(2);
  await app.captureState('scan-books-locked');
});

for (const samplePageId of ['title-page', 'index-page']) {
  test(`rejected ${samplePageId}`, async ({app, page}) => {
    await app.launchApp();

    await photographSample({app}, samplePageId);

    await expect(page.getByRole('dialog')).toBeVisible();
    await app.captureState(`scan-rejected-${samplePageId}`);
  });
}

test('rejected duplicate', async ({app, page}) => {
  await app.launchApp();
  await earnSamplePage({app, page}, 'the-letter');

  await photographSample({app}, 'the-letter');

  await expect(page.getByRole('dialog')).toContainText('Already scanned');
  await app.captureState('scan-rejected-duplicate');
});

test('recognition failed', async ({app, page}) => {
  await app.launchApp();
  await app.runOnPhone(phone => {
    phone.services.textRecognizer.recognizeText = () =>
      Promise.reject(new Error('Simulated failure of recognizeText'));
  });

  await photographSample({app}, 'the-letter');

  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureState('scan-recognition-failed');
});

test('rejected for too much text', async ({app, page}) => {
  await app.launchApp();
  await app.runOnPhone(phone => {
    phone.services.textRecognizer.recognizeText = async () => ({
      text: 'word '.repeat(5000),
      blocks: [],
    });
  });

  await photographSample({app}, 'the-letter');

  await expect(page.getByRole('dialog')).toContainText('too much text');
  await app.captureState('scan-rejected-too-much-text');
});

test('daily limit on an unverified clock', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [100]});
  await app.runOnPhone(phone => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(3600);
  });

  await app.pressButton('Scan Page');

  await expect(page.getByText('Connect to confirm the time')).toBeVisible();
  await app.captureState('scan-daily-limit-unverified-time');
});

test('cooldown', async ({app, page}) => {
  await app.launchApp();
  await scanSamplePage({app, page});
  await answerCorrectly({app});

  await app.pressButton('Scan next page');

  await expect(page.getByRole('status')).toHaveCount(0);
  await expect(page.getByRole('timer')).toBeVisible();
  await app.captureState('scan-cooldown');
});

test('daily limit', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [100]});

  await app.pressButton('Scan Page');

  await expect(page.getByText("You've earned all 100 pages")).toBeVisible();
  await app.captureState('scan-daily-limit');
});

test('camera requested, then denied', async ({app, page}) => {
  await app.launchApp();
  await expect(page.getByText('Apps locked')).toBeVisible();
  await app.runOnPhone(phone => {
    phone.permissions.setStatus('camera', 'notDetermined');
    phone.camera.requestPermission = async () => {};
    phone.apps.restartFoxleaf();
  });

  await app.pressButton('Scan Page');
  await expect(page.getByText('Foxleaf needs your camera')).toBeVisible();
  await app.captureState('scan-camera-request');

  await app.runOnPhone(phone =>
    phone.permissions.setStatus('camera', 'denied'),
  );
  await app.pressButton('Continue');
  await expect(page.getByText('Open Settings')).toBeVisible();
  await app.captureState('scan-camera-denied');
});

test('camera failed', async ({app, page}) => {
  await app.launchApp();
  await app.runOnPhone(phone => phone.camera.selectSamplePage('missing-page'));

  await app.pressButton('Scan Page');

  await expect(page.getByText("The camera isn't responding")).toBeVisible();
  await app.captureState('scan-camera-failed');
});
