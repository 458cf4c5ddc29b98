import {parseSelectionToken} from 'domain/androidSelection';
import {SYSTEM_SETTINGS} from '../phone/createAppSwitcher';
import {createInstalledApp, INSTALLED_APPS} from './installedApps';

const isSuperset = (items, otherItems) =>
  otherItems.every(item => items.includes(item));

const createExtraApp = (_, index) =>
  createInstalledApp(
    `Sample ${index + 1}`,
    INSTALLED_APPS[index % INSTALLED_APPS.length].category,
    (index * 47) % 360,
  );

/** Creates the `screenTime` stand-in. Both platforms use Android's token format. */
const createScreenTime = ({
  createStore,
  platform,
  apps,
  permissions,
  dialogs,
  enforcer,
}) => {
  const store = createStore('screenTime', {
    // Any of 'getStatus', 'applyPolicy' and 'clearPolicy'.
    failingMethods: [],
    canStartMonitoring: true,
    extraAppCount: 0,
    manufacturer: 'google',
  });

  const injectFault = (methodName, method) => async argument => {
    if (store.getState().failingMethods.includes(methodName)) {
      throw new Error(`Simulated failure of ${methodName}`);
    }
    return method(argument);
  };

  const applyPolicy = policy => {
    enforcer.applyPolicy(policy);
    if (!store.getState().canStartMonitoring) {
      enforcer.stopMonitoring();
    }
  };

  const platformMethods = {
    ios: {
      requestAuthorization: () => permissions.requestPermission('screenTime'),
      presentPicker: token => dialogs.showDialog('picker', token),
    },
    android: {
      getPermissionStatus: async () => ({
        usageAccess: permissions.isApproved('usageAccess'),
        overlay: permissions.isApproved('overlay'),
        battery: permissions.isApproved('battery'),
        manufacturer: store.getState().manufacturer,
      }),
      openPermissionSettings: async () => apps.openApp(SYSTEM_SETTINGS),
      listInstalledApps: async () => [
        ...INSTALLED_APPS,
        ...Array.from({length: store.getState().extraAppCount}, createExtraApp),
      ],
    },
  };

  return {
    ...store,
    service: {
      platform,
      getStatus: injectFault('getStatus', enforcer.getStatus),
      applyPolicy: injectFault('applyPolicy', applyPolicy),
      clearPolicy: injectFault('clearPolicy', enforcer.clearPolicy),
      containsSelection: async (token, previousToken) => {
        const selection = parseSelectionToken(token);
        const previousSelection = parseSelectionToken(previousToken);
        return (
          isSuperset(selection.packageNames, previousSelection.packageNames) &&
          isSuperset(selection.categories, previousSelection.categories)
        );
      },
      describeSelection: async token => {
        const {packageNames, categories} = parseSelectionToken(token);
        return {
          applicationCount: packageNames.length,
          categoryCount: categories.length,
          webDomainCount: 0,
        };
      },
      ...platformMethods[platform],
    },
  };
};

export default createScreenTime;
