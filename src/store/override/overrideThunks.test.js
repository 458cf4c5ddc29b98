import {secondsInDay, secondsInHour} from 'date-fns/constants';
import {OVERRIDE_PHRASE, OVERRIDE_SECONDS} from 'domain/override';
import {tickClock, verifyClock} from 'store/clock/clockThunks';
import {selectLockState} from 'store/enforcement/enforcementSelectors';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import createTestApp from '../../../__tests__/support/createTestApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {
  selectOverrideRemainingSeconds,
  selectRemainingOverrideCount,
} from './overrideSelectors';
import {startOverride} from './overrideThunks';

const TWO_MINUTES_TO_MIDNIGHT = '2027-02-01T23:58:00-05:00';

const requestOverride = app => app.dispatch(startOverride(OVERRIDE_PHRASE));

test.each(['i need this', '  I  NEED this. ', 'I\u00a0need this .'])(
  'accepts the phrase %j',
  async phrase => {
    const app = await createTestApp();

    await app.dispatch(startOverride(phrase));

    expect(app.select(selectLockState)).toBe('override');
  },
);

test.each(['', 'I need', 'Ineedthis', 'I need this now'])(
  'refuses the phrase %j',
  async phrase => {
    const app = await createTestApp();

    await expect(app.dispatch(startOverride(phrase))).rejects.toHaveProperty(
      'code',
      'overridePhraseMismatch',
    );
  },
);

test('refuses a second override while one runs', async () => {
  const app = await createTestApp();
  await requestOverride(app);

  await expect(requestOverride(app)).rejects.toHaveProperty(
    'code',
    'overrideRunning',
  );
});

test('suspends spending', async () => {
  const app = await createTestApp({dailyPageCounts: [1]});
  await requestOverride(app);

  app.phone.runApp(BLOCKED_APP, OVERRIDE_SECONDS);
  await app.resumeApp();

  expect(app.select(selectBalanceSeconds)).toBe(120);
});

test('keeps its deadline across an app restart', async () => {
  const app = await createTestApp();
  await requestOverride(app);
  app.phone.advanceTime(100);

  await app.restartApp();

  expect(app.select(selectOverrideRemainingSeconds)).toBe(200);
});

test('shows the apps as locked when the countdown ends', async () => {
  const app = await createTestApp();
  await requestOverride(app);
  app.phone.advanceTime(OVERRIDE_SECONDS);

  await app.dispatch(tickClock());

  expect(app.select(selectLockState)).toBe('locked');
});

test.each([
  ['applyPolicy fails', {failingMethods: ['applyPolicy']}],
  ['the shield stays on', {canStartMonitoring: false}],
])('uses none when %s', async (name, fault) => {
  const app = await createTestApp();
  app.phone.screenTime.setState(fault);

  await expect(requestOverride(app)).rejects.toHaveProperty(
    'code',
    'unlockFailed',
  );

  expect(app.select(selectRemainingOverrideCount)).toBe(3);
});

describe('an override that spans midnight', () => {
  test('counts only on the day on which it starts', async () => {
    const app = await createTestApp({startTime: TWO_MINUTES_TO_MIDNIGHT});
    await requestOverride(app);

    app.phone.advanceTime(OVERRIDE_SECONDS);
    await app.resumeApp();

    expect(app.phone.database.queryRows('SELECT day FROM overrides')).toEqual([
      {day: '2027-02-01'},
    ]);
    expect(app.select(selectRemainingOverrideCount)).toBe(3);
  });

  test.each([
    [OVERRIDE_SECONDS - 1, false],
    [OVERRIDE_SECONDS, true],
  ])(
    'after %i seconds with the app closed has isShielded %s',
    async (seconds, expected) => {
      const app = await createTestApp({startTime: TWO_MINUTES_TO_MIDNIGHT});
      await requestOverride(app);

      app.phone.runApp(BLOCKED_APP, seconds);

      expect(app.phone.enforcer.isShielded()).toBe(expected);
    },
  );
});

test('does not reset the quota at a midnight that a changed clock fakes', async () => {
  const app = await createTestApp();
  app.phone.network.setState({isOnline: false});
  app.phone.shiftWallClock(14 * secondsInHour - 60);
  await requestOverride(app);

  app.phone.advanceTime(OVERRIDE_SECONDS);
  await app.resumeApp();

  expect(app.select(selectRemainingOverrideCount)).toBe(2);
});

test('does not reset the quota when the time is confirmed after a reboot', async () => {
  const app = await createTestApp();
  app.phone.network.setState({isOnline: false});
  app.phone.rebootPhone(2 * secondsInDay);
  await app.restartApp();
  await requestOverride(app);

  app.phone.network.setState({isOnline: true});
  await app.resumeApp();

  expect(app.select(selectRemainingOverrideCount)).toBe(2);
});

test('gives no second reset when midnight reaches a time zone further west', async () => {
  const app = await createTestApp({
    startTime: TWO_MINUTES_TO_MIDNIGHT,
    usedOverrideCount: 1,
  });
  setTimeZone('America/Chicago');
  await requestOverride(app);

  app.phone.advanceTime(secondsInHour);
  await app.resumeApp();

  expect(app.select(selectRemainingOverrideCount)).toBe(2);
});

test('shows the apps as locked when a clock check precedes the last tick', async () => {
  const app = await createTestApp();
  await requestOverride(app);
  app.phone.advanceTime(OVERRIDE_SECONDS);
  await app.dispatch(verifyClock());

  await app.dispatch(tickClock());

  expect(app.select(selectLockState)).toBe('locked');
});
