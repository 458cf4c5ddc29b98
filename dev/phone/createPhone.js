import createApi from 'http/createApi';
import createBilling from '../billing/createBilling';
import createBookLookup from '../bookLookup/createBookLookup';
import createEnforcer from '../screenTime/createEnforcer';
import createScreenTime from '../screenTime/createScreenTime';
import createAppSwitcher, {LAUNCHER} from './createAppSwitcher';
import createClock from './createClock';
import createDialogs from './createDialogs';
import createIdentityProvider from './createIdentityProvider';
import createNetwork from './createNetwork';
import createNotifications from './createNotifications';
import createPermissions from './createPermissions';
import createStateStore from './createStateStore';
import {createKeyValueStorage, createSecureStorage} from './createStorages';

const ignoreCall = () => {};

/**
 * Simulates a phone. `services` is passed to the app; the other members control
 * the simulation. The options are what differs between the preview and tests.
 */
const createPhone = ({
  platform,
  storage,
  getHostTime,
  waitForTimeout,
  database,
  createCamera,
  textRecognizer,
  server,
}) => {
  const createStore = (name, initialState) =>
    createStateStore(
      initialState,
      storage && {storage, key: `${platform}.${name}`},
    );

  const clock = createClock({createStore, getHostTime});
  const dialogs = createDialogs();
  const apps = createAppSwitcher();
  const permissions = createPermissions({createStore, dialogs, platform});
  const notifications = createNotifications({createStore, clock, permissions});
  const network = createNetwork({createStore, waitForTimeout});
  const system = {createStore, platform, apps, clock, permissions};
  const enforcer = createEnforcer({...system, notifications});
  const screenTime = createScreenTime({...system, dialogs, enforcer});
  const billing = createBilling({...system, network, waitForTimeout});
  const identity = createIdentityProvider({createStore});
  const camera = createCamera({permissions});
  const secureStorage = createSecureStorage({createStore});

  const runDueEvents = () => {
    enforcer.expireOverride();
    notifications.deliverDueNotifications();
  };

  const advanceTime = seconds => {
    let remainingSeconds = seconds;
    for (; remainingSeconds >= 1 && enforcer.isMetering(); remainingSeconds--) {
      clock.skipTime(1);
      enforcer.meterSecond();
    }
    clock.skipTime(remainingSeconds);
    runDueEvents();
  };

  return {
    platform,
    apps,
    billing,
    camera,
    clock,
    database,
    dialogs,
    enforcer,
    identity,
    network,
    notifications,
    permissions,
    screenTime,
    server,

    advanceTime,
    /** Accounts for one second of host time, which the preview's clock follows. */
    handleHostSecond: () => {
      if (enforcer.isMetering()) {
        enforcer.meterSecond();
      }
      runDueEvents();
    },
    /** Keeps an app in front for `seconds`, then returns to the launcher. */
    runApp: (packageName, seconds) => {
      apps.openApp(packageName);
      advanceTime(seconds);
      apps.openApp(LAUNCHER);
    },
    shiftWallClock: seconds => {
      clock.shiftWallClock(seconds);
      runDueEvents();
    },
    /** Foxleaf must be restarted afterwards. */
    rebootPhone: (downtimeSeconds = 0) => {
      clock.skipTime(downtimeSeconds);
      clock.resetMonotonicClock();
      enforcer.endOverride();
      runDueEvents();
    },

    services: {
      api: createApi({
        baseUrl: server.baseUrl,
        adapter: network.wrapAdapter(server.adapter),
        createSocket: server.createSocket,
        secureStorage,
      }),
      appState: apps.appState,
      billing: billing.service,
      bookLookup: createBookLookup({network}),
      camera,
      database: database.service,
      haptics: {
        playSuccess: ignoreCall,
        playError: ignoreCall,
        playImpact: ignoreCall,
      },
      identityProvider: identity.service,
      keyValueStorage: createKeyValueStorage({createStore}),
      legalUrls: {
        terms: 'https://foxleaf.example/terms',
        privacy: 'https://foxleaf.example/privacy',
      },
      linking: apps.linking,
      network: network.service,
      notifications: notifications.service,
      screenTime: screenTime.service,
      secureStorage,
      serverClock: {
        getServerTime: () =>
          network.assertServerReachable().then(clock.getTrueTime),
      },
      systemClock: {readClock: clock.readClock},
      textRecognizer,
    },
  };
};

export default createPhone;
