import {selectIsOnboardingComplete} from 'store/app/appSelectors';
import {selectTotalPages} from 'store/companion/companionSelectors';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';
import createCrashingServices from '../../../__tests__/support/createCrashingServices';
import createTestApp from '../../../__tests__/support/createTestApp';
import {deleteAccount, handleSessionRejection} from './authDeletionThunks';
import {selectIsDeletionDeferred, selectIsSignedIn} from './authSelectors';
import {signInWithProvider, signOut} from './authThunks';

const INTACT_DATA = {
  isOnboardingComplete: true,
  isStrictModeActive: true,
  isShielded: true,
  totalPages: 3,
  scheduledNotificationCount: 1,
};
const WIPED_DATA = {
  isOnboardingComplete: false,
  isStrictModeActive: false,
  isShielded: false,
  totalPages: 0,
  scheduledNotificationCount: 0,
};

const createStrictApp = () =>
  createTestApp({dailyPageCounts: [3], balanceSeconds: 0, strictDayCount: 1});

const readLocalData = ({select, phone}) => ({
  isOnboardingComplete: select(selectIsOnboardingComplete),
  isStrictModeActive: select(selectIsStrictModeActive),
  isShielded: phone.enforcer.isShielded(),
  totalPages: select(selectTotalPages),
  scheduledNotificationCount: phone.notifications.getState().scheduled.length,
});

const requestDeletionDuringOutage = async app => {
  app.phone.server.failRoute('delete /account', 503, 'service_unavailable');
  await expect(app.dispatch(deleteAccount())).rejects.toHaveProperty(
    'code',
    'serverUnreachable',
  );
  app.phone.server.restoreRoute('delete /account');
};

test('wipes the data and the shields during Strict Mode', async () => {
  const app = await createStrictApp();

  await app.dispatch(deleteAccount());

  expect(readLocalData(app)).toEqual(WIPED_DATA);
});

test('wipes a database that holds fingerprints and questions', async () => {
  const app = await createStrictApp();
  await app.earnSamplePage(0);

  await app.dispatch(deleteAccount());

  expect(app.phone.database.queryRows('SELECT * FROM quiz_attempts')).toEqual(
    [],
  );
});

test('deletes the stored session', async () => {
  const app = await createStrictApp();

  await app.dispatch(deleteAccount());

  expect(await app.phone.services.secureStorage.getSessionToken()).toBeNull();
});

test('keeps everything until the server confirms', async () => {
  const app = await createStrictApp();

  await requestDeletionDuringOutage(app);

  expect(readLocalData(app)).toEqual(INTACT_DATA);
});

test('stores no request while offline', async () => {
  const app = await createStrictApp();
  app.phone.network.setState({isOnline: false});
  await expect(app.dispatch(deleteAccount())).rejects.toHaveProperty(
    'code',
    'offline',
  );

  app.phone.network.setState({isOnline: true});
  await app.resumeApp();

  expect(readLocalData(app)).toEqual(INTACT_DATA);
});

test('retries a failed request at the next launch', async () => {
  const app = await createStrictApp();
  await requestDeletionDuringOutage(app);

  await app.restartApp();

  expect(readLocalData(app)).toEqual(WIPED_DATA);
});

test('wipes when a 401 follows a lost response', async () => {
  const app = await createStrictApp();
  await requestDeletionDuringOutage(app);
  app.phone.server.revokeSessions();

  await app.dispatch(handleSessionRejection());

  expect(readLocalData(app)).toEqual(WIPED_DATA);
});

test('only signs out when the first request gets a 401', async () => {
  const app = await createStrictApp();
  app.phone.server.revokeSessions();

  await expect(app.dispatch(deleteAccount())).rejects.toHaveProperty(
    'code',
    'invalidSession',
  );
  await app.restartApp();

  expect(app.select(selectIsSignedIn)).toBe(false);
  expect(readLocalData(app)).toEqual(INTACT_DATA);
});

test('does not apply a stored request to the next account', async () => {
  const app = await createStrictApp();
  await requestDeletionDuringOutage(app);
  await app.dispatch(signOut());
  await app.dispatch(signInWithProvider('apple'));

  await app.restartApp();

  expect(readLocalData(app)).toEqual(INTACT_DATA);
});

test('finishes offline a wipe that a crash interrupted', async () => {
  const app = await createStrictApp();
  const {services, crashAfterCalls} = createCrashingServices(
    app.phone.services,
  );
  await app.restartApp(services);
  crashAfterCalls(5);
  await expect(app.dispatch(deleteAccount())).rejects.toThrow(
    'Simulated crash',
  );
  app.phone.network.setState({isOnline: false});

  await app.restartApp();

  expect(readLocalData(app)).toEqual(WIPED_DATA);
});

test('reports a stored request after an offline restart', async () => {
  const app = await createStrictApp();
  await requestDeletionDuringOutage(app);
  app.phone.network.setState({isOnline: false});

  await app.restartApp();

  expect(app.select(selectIsDeletionDeferred)).toBe(true);
});
