import {millisecondsInDay} from 'date-fns/constants';
import AppError from 'domain/AppError';
import {OVERRIDE_PHRASE} from 'domain/override';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {deleteScan} from 'store/ledger/ledgerThunks';
import {startOverride} from 'store/override/overrideThunks';
import {answerQuestion} from 'store/scan/scanThunks';
import {startStrictMode} from 'store/strictMode/strictModeThunks';
import openBlankScan from '../../dev/fixtures/openBlankScan';
import {BLOCKED_APP} from '../../dev/fixtures/seedApp';
import createCrashingServices from './createCrashingServices';
import createTestApp from './createTestApp';

const ignoreAppError = error => {
  if (!(error instanceof AppError)) {
    throw error;
  }
};

/** Runs generated steps on a test app. `model` tracks the truth without the app's clock or ledger. */
const createLedgerSimulation = async platform => {
  const app = await createTestApp({platform});
  const {phone} = app;
  const model = {usedSeconds: 0, strictEndTime: 0, isStrictEndExact: true};
  const queryRow = sql => phone.database.queryRows(sql)[0];
  const queryStrictMode = () =>
    queryRow("SELECT * FROM restrictions WHERE name = 'strictMode'");
  let appProcess;

  const restartApp = () => {
    appProcess = createCrashingServices(phone.services);
    return app.restartApp(appProcess.services);
  };

  const killApp = () => {
    appProcess = null;
    app.killApp();
  };

  const dispatchWithFaults = async (
    thunk,
    {crashCallCount, failingMethods},
  ) => {
    phone.screenTime.setState({failingMethods});
    appProcess.crashAfterCalls(crashCallCount ?? Infinity);
    await app.dispatch(thunk).catch(ignoreAppError);
    phone.screenTime.setState({failingMethods: []});
    if (crashCallCount !== null) {
      killApp();
      // Opening a connection rolls back the transaction of the dead process.
      await phone.services.database.openConnection();
    }
  };

  const trackStrictMode = (previousRow, row) => {
    if (row?.started_at !== previousRow?.started_at) {
      model.strictEndTime = phone.clock.getTrueTime() + millisecondsInDay;
      model.isStrictEndExact = !row.is_provisional;
    } else if (row?.expires_at !== previousRow?.expires_at) {
      model.strictEndTime += millisecondsInDay;
      model.isStrictEndExact &&= !row.is_provisional;
    }
  };

  const appActions = {
    creditPage: async step => {
      const question = await app.dispatch(openBlankScan());
      await dispatchWithFaults(
        answerQuestion(question, question.correctIndex),
        step,
      );
    },
    deletePage: step => {
      const scan = queryRow(
        "SELECT id FROM page_scans WHERE status = 'credited'",
      );
      return dispatchWithFaults(deleteScan(scan?.id ?? 'none'), step);
    },
    startOverride: step =>
      dispatchWithFaults(startOverride(OVERRIDE_PHRASE), step),
    startStrictMode: async step => {
      // Applies any clock correction first, so the rows differ only by this step.
      await app.resumeApp();
      const previousRow = queryStrictMode();
      await dispatchWithFaults(startStrictMode(1), step);
      trackStrictMode(previousRow, queryStrictMode());
    },
    syncEnforcement: step => dispatchWithFaults(syncEnforcement(), step),
  };

  const phoneActions = {
    runBlockedApp: ({seconds}) => {
      const availableSeconds = phone.enforcer.getAvailableSeconds();
      phone.runApp(BLOCKED_APP, seconds);
      model.usedSeconds +=
        availableSeconds - phone.enforcer.getAvailableSeconds();
    },
    advanceTime: ({seconds}) => phone.advanceTime(seconds),
    shiftWallClock: ({seconds}) => phone.shiftWallClock(seconds),
    setConnectivity: ({isOnline}) => {
      killApp();
      phone.network.setState({isOnline});
    },
    rebootPhone: ({seconds}) => {
      killApp();
      phone.rebootPhone(seconds);
    },
  };

  // After a crash the app stays dead, through any phone steps, until it is next used.
  const runStep = async step => {
    if (step.type in phoneActions) {
      phoneActions[step.type](step);
      return;
    }
    if (!appProcess) {
      await restartApp();
    }
    await appActions[step.type](step);
  };

  return {app, model, queryRow, restartApp, runStep};
};

export default createLedgerSimulation;
