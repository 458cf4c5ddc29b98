import {secondsInDay} from 'date-fns/constants';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {selectRecentDailyStats} from 'store/progress/progressSelectors';
import createTestApp from '../../../__tests__/support/createTestApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {
  selectEnforcementProblem,
  selectLockState,
} from './enforcementSelectors';

test('commits a credit when getStatus fails', async () => {
  const app = await createTestApp();
  app.phone.screenTime.setState({failingMethods: ['getStatus']});

  await app.earnSamplePage(0);

  expect(app.select(selectBalanceSeconds)).toBe(120);
});

test('reports the apps as locked when applyPolicy fails after a credit', async () => {
  const app = await createTestApp();
  app.phone.screenTime.setState({failingMethods: ['applyPolicy']});

  await app.earnSamplePage(0);

  expect(app.select(selectLockState)).toBe('locked');
  expect(app.select(selectEnforcementProblem)).toBe('monitoringStopped');
});

test('unlocks on the next sync after applyPolicy has failed', async () => {
  const app = await createTestApp();
  app.phone.screenTime.setState({failingMethods: ['applyPolicy']});
  await app.earnSamplePage(0);
  app.phone.screenTime.setState({failingMethods: []});

  await app.resumeApp();

  expect(app.select(selectLockState)).toBe('unlocked');
});

test('charges nothing while Foxleaf is in front', async () => {
  const app = await createTestApp({dailyPageCounts: [1]});
  app.phone.advanceTime(90 * secondsInDay);

  await app.resumeApp();

  expect(app.select(selectBalanceSeconds)).toBe(120);
});

test('assigns usage to the day on which it happened', async () => {
  const app = await createTestApp({
    dailyPageCounts: [5],
    startTime: '2027-02-01T23:58:00-05:00',
  });
  app.phone.runApp(BLOCKED_APP, 300);

  await app.resumeApp();

  expect(app.select(selectRecentDailyStats, 2)).toMatchObject([
    {spentSeconds: 120},
    {spentSeconds: 180},
  ]);
});

test('stores uninterrupted use as one session', async () => {
  const app = await createTestApp({dailyPageCounts: [5]});
  app.phone.runApp(BLOCKED_APP, 180);
  app.phone.advanceTime(600);
  app.phone.runApp(BLOCKED_APP, 60);

  await app.resumeApp();

  expect(
    app.phone.database.queryRows('SELECT used_seconds FROM usage_sessions'),
  ).toEqual([{used_seconds: 180}, {used_seconds: 60}]);
});

test('imports more records than one statement can bind', async () => {
  const app = await createTestApp({dailyPageCounts: [100, 50]});
  app.phone.runApp(BLOCKED_APP, 250 * 60);

  await app.resumeApp();

  expect(app.select(selectBalanceSeconds)).toBe(50 * 60);
});

test('restores the balance to native code that has lost its state', async () => {
  const app = await createTestApp({dailyPageCounts: [2]});
  app.phone.enforcer.corruptState();

  await app.resumeApp();

  expect(app.phone.enforcer.getAvailableSeconds()).toBe(240);
});

test.each([
  ['ios', 'screenTime'],
  ['android', 'usageAccess'],
])(
  'reports blocking as paused on %s without %s',
  async (platform, permission) => {
    const app = await createTestApp({platform});
    app.phone.permissions.setStatus(permission, 'denied');

    await app.resumeApp();

    expect(app.select(selectLockState)).toBe('paused');
  },
);

test('does not report a revocation when the status is unavailable at launch', async () => {
  const app = await createTestApp();
  app.phone.screenTime.setState({failingMethods: ['getStatus']});

  await app.restartApp();

  expect(app.select(selectEnforcementProblem)).toBe('monitoringStopped');
});
