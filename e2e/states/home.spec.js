const {dropLongTimeouts} = require('../support/dropLongTimeouts');
const {answerCorrectly, scanSamplePage} = require('../support/readingSteps');
const {expect, test} = require('../support/test');

const READING_WEEK = [4, 12, 10, 17, 11, 13, 6];

// Each state is reached by seeding alone, and is ready once `text` shows.
const SEEDED_STATES = [
  {name: 'empty', text: 'Juniper · Dreamer', options: {books: []}},
  {
    name: 'unlocked',
    text: 'Juniper · Reader',
    options: {dailyPageCounts: READING_WEEK, balanceSeconds: 720},
  },
  {
    name: 'no-overrides',
    text: 'Juniper · Kit',
    options: {
      dailyPageCounts: [10, 12],
      balanceSeconds: 0,
      usedOverrideCount: 3,
    },
  },
  {
    name: 'strict-day',
    text: 'Juniper · Explorer',
    options: {
      dailyPageCounts: [100, ...READING_WEEK],
      balanceSeconds: 45,
      strictDayCount: 1,
    },
  },
  {
    name: 'strict-month',
    text: 'Juniper · Scholar',
    options: {
      isPremium: true,
      dailyPageCounts: [100, 100, 100, 100, 100, 2],
      balanceSeconds: 0,
      strictDayCount: 30,
    },
  },
  {
    name: 'long-text',
    text: 'Fully grown',
    options: {
      companionName: 'Wilhelmina Woodward🦊',
      books: [
        {
          title:
            'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner',
          author:
            'Daniel Defoe, with an introduction and notes by several hands',
        },
      ],
      dailyPageCounts: Array(10).fill(100),
      balanceSeconds: 72000,
    },
  },
];

for (const {name, text, options} of SEEDED_STATES) {
  test(name, async ({app, page}) => {
    await app.launchApp(options);

    await expect(page.getByText(text)).toBeVisible();
    await app.captureState(`home-${name}`);
  });
}

test('night', async ({app, page}) => {
  await page.clock.setFixedTime(new Date().setHours(23, 30));
  await app.launchApp({dailyPageCounts: READING_WEEK, balanceSeconds: 0});

  await expect(page.getByText('Apps locked')).toBeVisible();
  await app.captureState('home-night');
});

test('override running', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: READING_WEEK, balanceSeconds: 120});

  await app.pressButton(/^Emergency Override/);
  await page.getByRole('textbox').fill('I need this');
  await app.pressButton('Unlock for 5 minutes');

  await expect(page.getByText(/^Override – /)).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await app.captureState('home-override');
});

test('unverified time', async ({app, page}) => {
  await app.launchApp({strictDayCount: 1});
  await expect(page.getByText('Apps locked')).toBeVisible();

  await app.runOnPhone(phone => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(2 * 86400);
  });

  await expect(page.getByText('Connect to confirm the time')).toBeVisible();
  await app.captureState('home-unverified-time');
});

test('authorization revoked, then selection voided', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: READING_WEEK, balanceSeconds: 720});
  await expect(page.getByText('12:00')).toBeVisible();

  await app.runOnPhone(phone => {
    phone.permissions.setStatus('screenTime', 'denied');
    phone.dialogs.presetResponse('screenTime', true);
    phone.dialogs.presetResponse('picker', null);
    phone.apps.restartFoxleaf();
  });
  await expect(page.getByText('Blocking is paused')).toBeVisible();
  await app.captureState('home-revoked');

  await app.pressButton('Turn blocking on');
  await expect(page.getByText('Choose your apps again')).toBeVisible();
  await app.captureState('home-selection-voided');
});

test('monitoring stopped', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: READING_WEEK, balanceSeconds: 720});
  await expect(page.getByText('12:00')).toBeVisible();

  await app.runOnPhone(phone => {
    phone.screenTime.setState({canStartMonitoring: false});
    phone.apps.restartFoxleaf();
  });
  await expect(page.getByText('Blocking has stopped')).toBeVisible();
  await app.captureState('home-monitoring-stopped');

  await app.pressButton('Restart blocking');
  await expect(page.getByText("That didn't work")).toBeVisible();
  await app.captureState('home-repair-failed');
});

const CELEBRATIONS = [
  {name: 'earned', dailyPageCounts: READING_WEEK},
  {name: 'goal-met', dailyPageCounts: [12, 10, 17, 11, 9]},
  {name: 'stage-reached', dailyPageCounts: [100, 47, 2]},
  {name: 'goal-and-stage', dailyPageCounts: [9]},
];

for (const {name, dailyPageCounts} of CELEBRATIONS) {
  test(name, async ({app, page}) => {
    await app.launchApp({dailyPageCounts, balanceSeconds: 0});
    await scanSamplePage({app, page});
    await dropLongTimeouts(page, 3000);

    await answerCorrectly({app});

    await expect(page.getByText('2:00')).toBeVisible();
    await expect(page.getByRole('status')).toHaveCount(0);
    await app.captureState(`home-${name}`);
  });
}
