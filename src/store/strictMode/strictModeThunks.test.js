import {secondsInDay, secondsInHour} from 'date-fns/constants';
import {createSelectionToken} from 'domain/androidSelection';
import {OVERRIDE_PHRASE} from 'domain/override';
import {startOverride} from 'store/override/overrideThunks';
import {saveBlockedSet} from 'store/settings/settingsThunks';
import createTestApp from '../../../__tests__/support/createTestApp';
import {BLOCKED_APPS} from '../../../dev/fixtures/seedApp';
import {
  selectIsStrictModeActive,
  selectStrictRemainingSeconds,
} from './strictModeSelectors';
import {startStrictMode} from './strictModeThunks';

const OTHER_APP = 'example.notebook';

const getDeliveredIds = ({phone}) =>
  phone.notifications.getState().delivered.map(({id}) => id);

const saveApps = (app, packageNames) =>
  app.dispatch(saveBlockedSet(createSelectionToken({packageNames})));

const revokeAndRestore = async (app, permission) => {
  app.phone.permissions.setStatus(permission, 'denied');
  await app.resumeApp();
  app.phone.permissions.setStatus(permission, 'approved');
};

describe('starting', () => {
  test.each([7, 30])('refuses %i days without premium', async dayCount => {
    const app = await createTestApp();

    await expect(
      app.dispatch(startStrictMode(dayCount)),
    ).rejects.toHaveProperty('code', 'premiumRequired');
  });

  test.each([0, -1, 2])('refuses dayCount %i', async dayCount => {
    const app = await createTestApp({strictDayCount: 1});

    await expect(app.dispatch(startStrictMode(dayCount))).rejects.toThrow(
      `dayCount must be one of 1, 7, 30, got ${dayCount}`,
    );
  });

  test('adds an extension to the current end', async () => {
    const app = await createTestApp({isPremium: true, strictDayCount: 7});

    await app.dispatch(startStrictMode(1));

    expect(app.select(selectStrictRemainingSeconds)).toBe(8 * secondsInDay);
  });

  test('refuses a free extension while more than a day remains', async () => {
    const app = await createTestApp({strictDayCount: 1});
    await app.dispatch(startStrictMode(1));

    await expect(app.dispatch(startStrictMode(1))).rejects.toHaveProperty(
      'code',
      'premiumRequired',
    );
  });

  test('ends a running override', async () => {
    const app = await createTestApp();
    await app.dispatch(startOverride(OVERRIDE_PHRASE));

    await app.dispatch(startStrictMode(1));

    expect(app.phone.enforcer.isShielded()).toBe(true);
  });
});

describe('the Blocked Set', () => {
  test('can gain an app', async () => {
    const app = await createTestApp({strictDayCount: 1});

    await saveApps(app, [...BLOCKED_APPS, OTHER_APP]);

    expect(app.phone.enforcer.isAppShielded(OTHER_APP)).toBe(true);
  });

  test('can be replaced after a revocation voids the iOS tokens', async () => {
    const app = await createTestApp({strictDayCount: 1});
    await revokeAndRestore(app, 'screenTime');

    await saveApps(app, [OTHER_APP]);

    expect(app.phone.enforcer.isAppShielded(OTHER_APP)).toBe(true);
  });

  test('can be replaced only once per revocation', async () => {
    const app = await createTestApp({strictDayCount: 1});
    await revokeAndRestore(app, 'screenTime');
    await saveApps(app, BLOCKED_APPS);

    await expect(saveApps(app, [OTHER_APP])).rejects.toHaveProperty(
      'code',
      'selectionReduced',
    );
  });

  test('cannot be replaced after a revocation on Android', async () => {
    const app = await createTestApp({platform: 'android', strictDayCount: 1});
    await revokeAndRestore(app, 'usageAccess');

    await expect(saveApps(app, [OTHER_APP])).rejects.toHaveProperty(
      'code',
      'selectionReduced',
    );
  });
});

describe('ending', () => {
  test('notifies at the end time with the app closed', async () => {
    const app = await createTestApp({strictDayCount: 1});

    app.phone.advanceTime(secondsInDay);

    expect(getDeliveredIds(app)).toEqual(['strictModeEnded']);
  });

  test('does not repeat the notification at the next launch', async () => {
    const app = await createTestApp({strictDayCount: 1});
    app.phone.advanceTime(secondsInDay);

    await app.restartApp();

    expect(getDeliveredIds(app)).toEqual(['strictModeEnded']);
  });

  test('notifies at launch if a wrong date delayed the notification', async () => {
    const app = await createTestApp({strictDayCount: 1});
    app.phone.shiftWallClock(-30 * secondsInDay);
    app.phone.advanceTime(secondsInDay);

    await app.restartApp();

    expect(getDeliveredIds(app)).toEqual(['strictModeEnded']);
  });

  test('happens offline when the phone has stayed on', async () => {
    const app = await createTestApp({strictDayCount: 1});
    app.phone.network.setState({isOnline: false});
    app.phone.advanceTime(secondsInDay);

    await app.resumeApp();

    expect(app.select(selectIsStrictModeActive)).toBe(false);
  });

  test('happens on a connected phone that was off past the end time', async () => {
    const app = await createTestApp({strictDayCount: 1});
    app.phone.rebootPhone(secondsInDay);

    await app.restartApp();

    expect(app.select(selectIsStrictModeActive)).toBe(false);
  });

  test.each([30, -30])(
    'keeps the chosen duration when a clock that was %i days off is corrected',
    async offsetDays => {
      const app = await createTestApp();
      app.phone.network.setState({isOnline: false});
      app.phone.shiftWallClock(offsetDays * secondsInDay);
      await app.dispatch(startStrictMode(1));
      app.phone.advanceTime(secondsInHour);

      app.phone.shiftWallClock(-offsetDays * secondsInDay);
      app.phone.network.setState({isOnline: true});
      await app.resumeApp();

      expect(app.select(selectStrictRemainingSeconds)).toBe(23 * secondsInHour);
    },
  );

  test('keeps the end time shown for an extension after an offline reboot', async () => {
    const app = await createTestApp({strictDayCount: 1});
    app.phone.network.setState({isOnline: false});
    app.phone.rebootPhone(2 * secondsInDay);
    await app.restartApp();
    await app.dispatch(startStrictMode(1));

    app.phone.network.setState({isOnline: true});
    await app.resumeApp();

    expect(app.select(selectStrictRemainingSeconds)).toBe(2 * secondsInDay);
  });

  test('keeps the chosen duration when it started after an offline reboot', async () => {
    const app = await createTestApp();
    app.phone.network.setState({isOnline: false});
    app.phone.rebootPhone(3 * secondsInDay);
    await app.restartApp();
    await app.dispatch(startStrictMode(1));

    app.phone.network.setState({isOnline: true});
    await app.resumeApp();

    expect(app.select(selectStrictRemainingSeconds)).toBe(secondsInDay);
  });
});
