import {secondsInDay, secondsInHour} from 'date-fns/constants';
import {createSelectionToken} from 'domain/androidSelection';
import {OVERRIDE_PHRASE} from 'domain/override';
import {handleSessionRejection} from 'store/auth/authDeletionThunks';
import {signInWithProvider, signOut} from 'store/auth/authThunks';
import {selectIsPremium} from 'store/billing/billingSelectors';
import {deleteScan} from 'store/ledger/ledgerThunks';
import {selectRemainingOverrideCount} from 'store/override/overrideSelectors';
import {startOverride} from 'store/override/overrideThunks';
import {
  selectCooldownRemainingSeconds,
  selectIsPageLimitReached,
} from 'store/scan/scanSelectors';
import {saveBlockedSet} from 'store/settings/settingsThunks';
import createTestApp from '../../../__tests__/support/createTestApp';
import {BLOCKED_APPS} from '../../../dev/fixtures/seedApp';
import {selectStrictRemainingSeconds} from './strictModeSelectors';

const THIRTY_DAYS_SECONDS = 30 * secondsInDay;

const ALL_RESTRICTIONS = {
  strictRemainingSeconds: THIRTY_DAYS_SECONDS,
  shieldedApps: BLOCKED_APPS,
  cooldownRemainingSeconds: 20,
  isPageLimitReached: true,
  remainingOverrideCount: 0,
};

/** Creates an app in the state of ALL_RESTRICTIONS. */
const createRestrictedApp = async options => {
  const app = await createTestApp({
    isPremium: true,
    dailyPageCounts: [99],
    balanceSeconds: 0,
    usedOverrideCount: 3,
    strictDayCount: 30,
    ...options,
  });
  const question = await app.scanSamplePage(0);
  await app.answerCorrectly(question);
  await app.dispatch(deleteScan(question.scanId));
  return app;
};

const readRestrictions = async app => {
  await app.resumeApp();
  return {
    strictRemainingSeconds: app.select(selectStrictRemainingSeconds),
    shieldedApps: BLOCKED_APPS.filter(app.phone.enforcer.isAppShielded),
    cooldownRemainingSeconds: app.select(selectCooldownRemainingSeconds),
    isPageLimitReached: app.select(selectIsPageLimitReached),
    remainingOverrideCount: app.select(selectRemainingOverrideCount),
  };
};

describe('Strict Mode, the shield, the cooldown and the quotas survive', () => {
  test.each([
    ['ahead, online', THIRTY_DAYS_SECONDS, true],
    ['ahead, offline', THIRTY_DAYS_SECONDS, false],
    ['back, online', -THIRTY_DAYS_SECONDS, true],
    ['back, offline', -THIRTY_DAYS_SECONDS, false],
  ])('moving the clock 30 days %s', async (name, offsetSeconds, isOnline) => {
    const app = await createRestrictedApp();
    app.phone.network.setState({isOnline});

    app.phone.shiftWallClock(offsetSeconds);

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('many clock changes that are each within the tolerance', async () => {
    const app = await createRestrictedApp();
    app.phone.network.setState({isOnline: false});

    for (let index = 0; index < 10; index++) {
      app.phone.shiftWallClock(4);
      await app.resumeApp();
    }

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('a time-zone change across the date line and back', async () => {
    setTimeZone('Pacific/Honolulu');
    const app = await createRestrictedApp();

    setTimeZone('Pacific/Kiritimati');
    const restrictionsAcross = await readRestrictions(app);
    setTimeZone('Pacific/Honolulu');

    expect([restrictionsAcross, await readRestrictions(app)]).toEqual([
      ALL_RESTRICTIONS,
      ALL_RESTRICTIONS,
    ]);
  });

  test('the start of daylight saving time', async () => {
    // The three overrides of the setup end at 01:59:55.
    const app = await createRestrictedApp({
      startTime: '2027-03-14T01:44:55-05:00',
    });

    app.phone.advanceTime(10);

    expect(await readRestrictions(app)).toEqual({
      ...ALL_RESTRICTIONS,
      strictRemainingSeconds: THIRTY_DAYS_SECONDS - 10,
      cooldownRemainingSeconds: 10,
    });
  });

  test('the 25th hour of the day on which daylight saving time ends', async () => {
    const app = await createRestrictedApp({
      startTime: '2027-11-07T00:10:00-04:00',
    });

    app.phone.advanceTime(24 * secondsInHour);

    expect(await readRestrictions(app)).toEqual({
      ...ALL_RESTRICTIONS,
      strictRemainingSeconds: 29 * secondsInDay,
      cooldownRemainingSeconds: 0,
    });
  });

  test('a reboot', async () => {
    const app = await createRestrictedApp();

    app.phone.rebootPhone();
    await app.restartApp();

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('a date change followed by an offline reboot', async () => {
    const app = await createRestrictedApp();
    app.phone.network.setState({isOnline: false});

    app.phone.shiftWallClock(THIRTY_DAYS_SECONDS);
    app.phone.rebootPhone();
    await app.restartApp();

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('an app kill', async () => {
    const app = await createRestrictedApp();

    await app.restartApp();

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('signing out', async () => {
    const app = await createRestrictedApp();

    await app.dispatch(signOut());

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('another account signing in', async () => {
    const app = await createRestrictedApp();
    await app.dispatch(signOut());

    await app.dispatch(signInWithProvider('apple'));

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('a 401', async () => {
    const app = await createRestrictedApp();
    app.phone.server.revokeSessions();

    await app.dispatch(handleSessionRejection());

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('a direct dispatch of the override', async () => {
    const app = await createRestrictedApp({usedOverrideCount: 0});

    await expect(
      app.dispatch(startOverride(OVERRIDE_PHRASE)),
    ).rejects.toHaveProperty('code', 'strictModeActive');

    expect(await readRestrictions(app)).toEqual({
      ...ALL_RESTRICTIONS,
      remainingOverrideCount: 3,
    });
  });

  test.each([
    ['an empty selection', [], 'selectionEmpty'],
    [
      'one app swapped for another',
      [...BLOCKED_APPS.slice(1), 'example.notebook'],
      'selectionReduced',
    ],
  ])('%s', async (name, packageNames, expectedCode) => {
    const app = await createRestrictedApp();

    await expect(
      app.dispatch(saveBlockedSet(createSelectionToken({packageNames}))),
    ).rejects.toHaveProperty('code', expectedCode);

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('revoking and restoring usage access', async () => {
    const app = await createRestrictedApp({platform: 'android'});
    app.phone.permissions.setStatus('usageAccess', 'denied');
    await app.resumeApp();

    app.phone.permissions.setStatus('usageAccess', 'approved');

    expect(await readRestrictions(app)).toEqual(ALL_RESTRICTIONS);
  });

  test('premium expiring on day 2 of 30', async () => {
    const app = await createRestrictedApp();
    app.phone.advanceTime(secondsInDay);
    const expectedRestrictions = await readRestrictions(app);

    app.phone.billing.setState({expiresAt: app.phone.clock.getTrueTime()});

    expect(await readRestrictions(app)).toEqual({
      ...expectedRestrictions,
      strictRemainingSeconds: 29 * secondsInDay,
    });
    expect(app.select(selectIsPremium)).toBe(false);
  });
});
