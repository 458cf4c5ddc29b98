import {parseSelectionToken} from 'domain/androidSelection';
import {subscribeToValue} from '../phone/createStateStore';
import {INSTALLED_APPS} from './installedApps';

const RECORD_SECONDS = 60;
const WARNING_SECONDS = 60;
const TIME_UP = {id: 'timeUp', title: "Time's up – read to earn more."};
const ONE_MINUTE_WARNING = {id: 'oneMinuteWarning', title: 'One minute left.'};

const EMPTY_STATE = {
  policy: null,
  usageRecords: [],
  unrecordedSeconds: {earned: 0, override: 0},
  lastOverrideId: null,
  runningOverride: null,
  isMonitoringStopped: false,
};

const selectsApp = (token, packageName) => {
  const {packageNames, categories} = parseSelectionToken(token);
  const app = INSTALLED_APPS.find(item => item.packageName === packageName);
  return (
    packageNames.includes(packageName) || categories.includes(app?.category)
  );
};

/** Simulates what native code does with the app closed. It passes contracts/. */
const createEnforcer = ({
  createStore,
  platform,
  apps,
  clock,
  permissions,
  notifications,
}) => {
  const store = createStore('enforcer', {...EMPTY_STATE, selectionCopy: null});
  const {getState, setState} = store;

  const isAuthorized = () =>
    permissions.getAuthorizationStatus() === 'approved';

  const isMonitoring = () =>
    isAuthorized() &&
    getState().policy !== null &&
    !getState().isMonitoringStopped;

  const getAvailableSeconds = () => {
    const {policy, usageRecords, unrecordedSeconds} = getState();
    const usedSeconds = usageRecords
      .filter(record => record.kind === 'earned')
      .reduce(
        (sum, record) => sum + record.durationSeconds,
        unrecordedSeconds.earned,
      );
    return Math.max(0, (policy?.balanceSeconds ?? 0) - usedSeconds);
  };

  const getOverrideRemainingSeconds = () => {
    const {runningOverride} = getState();
    if (!runningOverride) {
      return 0;
    }
    const reading = clock.readClock();
    const elapsedSeconds = ['wallTimeMs', 'monotonicTimeMs'].map(
      name => (reading[name] - runningOverride.startReading[name]) / 1000,
    );
    if (Math.min(...elapsedSeconds) < 0) {
      return 0;
    }
    const remainingSeconds =
      runningOverride.durationSeconds - Math.max(...elapsedSeconds);
    return Math.max(0, Math.ceil(remainingSeconds));
  };

  const isShielded = () => {
    const {selectionCopy, runningOverride, isMonitoringStopped} = getState();
    if (!isAuthorized() || selectionCopy === null) {
      return false;
    }
    if (isMonitoringStopped && platform === 'ios') {
      return true;
    }
    return getAvailableSeconds() === 0 && !runningOverride;
  };

  const isAppBlocked = packageName =>
    selectsApp(getState().selectionCopy, packageName);

  const setUnrecordedSeconds = (kind, seconds) =>
    setState({
      unrecordedSeconds: {...getState().unrecordedSeconds, [kind]: seconds},
    });

  const writeRecord = kind => {
    const {policy, usageRecords, unrecordedSeconds} = getState();
    const durationSeconds = unrecordedSeconds[kind];
    if (durationSeconds === 0) {
      return;
    }
    const lastSequenceNumber =
      usageRecords.at(-1)?.sequenceNumber ?? policy.acknowledgedSequenceNumber;
    const endedAt = clock.readClock().wallTimeMs;
    const record = {
      sequenceNumber: lastSequenceNumber + 1,
      kind,
      durationSeconds,
      startedAt: endedAt - durationSeconds * 1000,
      endedAt,
    };
    setUnrecordedSeconds(kind, 0);
    setState({usageRecords: [...usageRecords, record]});
  };

  const endOverride = () => setState({runningOverride: null});

  const expireOverride = () => {
    if (getState().runningOverride && getOverrideRemainingSeconds() === 0) {
      endOverride();
    }
  };

  const notifyOfLowBalance = () => {
    if (getAvailableSeconds() === WARNING_SECONDS) {
      notifications.postNotification(ONE_MINUTE_WARNING);
    } else if (getAvailableSeconds() === 0) {
      notifications.postNotification(TIME_UP);
    }
  };

  const meterSecond = () => {
    const kind = getState().runningOverride ? 'override' : 'earned';
    const unrecordedSeconds = getState().unrecordedSeconds[kind] + 1;
    setUnrecordedSeconds(kind, unrecordedSeconds);
    if (unrecordedSeconds === RECORD_SECONDS || isShielded()) {
      writeRecord(kind);
    }
    if (kind === 'earned') {
      notifyOfLowBalance();
    }
    expireOverride();
  };

  const applyOverride = override => {
    if (!override) {
      endOverride();
    } else if (override.id !== getState().lastOverrideId) {
      setState({
        lastOverrideId: override.id,
        runningOverride: {...override, startReading: clock.readClock()},
      });
    }
  };

  // Android records the partial minute when use stops; iOS carries it over.
  if (platform === 'android') {
    subscribeToValue(
      apps,
      state => state.foregroundApp,
      () => ['override', 'earned'].forEach(writeRecord),
    );
  }

  return {
    ...store,
    endOverride,
    expireOverride,
    getAvailableSeconds,
    isAppBlocked,
    isShielded,
    meterSecond,
    isAppShielded: packageName => isShielded() && isAppBlocked(packageName),
    isMetering: () =>
      isMonitoring() &&
      !isShielded() &&
      isAppBlocked(apps.getState().foregroundApp),
    stopMonitoring: () => setState({isMonitoringStopped: true}),
    corruptState: () => setState(EMPTY_STATE),

    getStatus: () => {
      expireOverride();
      return {
        authorizationStatus: permissions.getAuthorizationStatus(),
        isMonitoring: isMonitoring(),
        isShielded: isShielded(),
        lastOverrideId: getState().lastOverrideId,
        overrideRemainingSeconds: getOverrideRemainingSeconds(),
        usageRecords: getState().usageRecords,
      };
    },
    applyPolicy: policy => {
      setState({
        policy,
        selectionCopy: policy.selectionToken,
        isMonitoringStopped: false,
        usageRecords: getState().usageRecords.filter(
          record => record.sequenceNumber > policy.acknowledgedSequenceNumber,
        ),
      });
      applyOverride(policy.override);
    },
    clearPolicy: () => setState({...EMPTY_STATE, selectionCopy: null}),
  };
};

export default createEnforcer;
