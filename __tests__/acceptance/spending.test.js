import {screen} from '@testing-library/react-native';
import {BLOCKED_APP} from '../../dev/fixtures/seedApp';
import renderApp from '../support/renderApp';

/** Uses the blocked app, and returns whether it is shielded before Foxleaf resumes. */
const spendMinutes = async ({phone, runInBackground}, minutes) => {
  let isShielded;
  await runInBackground(() => {
    phone.runApp(BLOCKED_APP, minutes * 60);
    isShielded = phone.enforcer.isAppShielded(BLOCKED_APP);
  });
  return {isShielded};
};

test.each(['ios', 'android'])(
  'check 4: spending 15 of 20 minutes leaves 5:00 and the app open on %s',
  async platform => {
    const app = await renderApp({platform, dailyPageCounts: [10]});

    const {isShielded} = await spendMinutes(app, 15);

    expect(isShielded).toBe(false);
    expect(screen.getByText('5:00')).toBeVisible();
    expect(screen.getByText('Unlocked – 5 min left')).toBeVisible();
  },
);

test.each(['ios', 'android'])(
  'check 5: spending the last 5 minutes restores the shield and notifies on %s',
  async platform => {
    const app = await renderApp({
      platform,
      dailyPageCounts: [10],
      balanceSeconds: 300,
    });

    const {isShielded} = await spendMinutes(app, 5);

    expect(isShielded).toBe(true);
    expect(app.phone.notifications.getState().delivered.at(-1).title).toBe(
      "Time's up – read to earn more.",
    );
    expect(screen.getByText('0:00')).toBeVisible();
    expect(screen.getByText('Apps locked')).toBeVisible();
  },
);
