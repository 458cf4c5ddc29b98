import {Platform} from 'react-native';
import NativeScreenTime from './specs/NativeScreenTime';
import NativeScreenTimeAndroid from './specs/NativeScreenTimeAndroid';
import NativeScreenTimeIOS from './specs/NativeScreenTimeIOS';

export default {
  platform: Platform.OS,
  getStatus: () => NativeScreenTime.getStatus(),
  applyPolicy: policy => NativeScreenTime.applyPolicy(JSON.stringify(policy)),
  clearPolicy: () => NativeScreenTime.clearPolicy(),
  containsSelection: (token, previousToken) =>
    NativeScreenTime.containsSelection(token, previousToken),
  describeSelection: token => NativeScreenTime.describeSelection(token),

  ...Platform.select({
    ios: {
      requestAuthorization: () => NativeScreenTimeIOS.requestAuthorization(),
      presentPicker: token => NativeScreenTimeIOS.presentPicker(token),
    },
    android: {
      getPermissionStatus: () => NativeScreenTimeAndroid.getPermissionStatus(),
      openPermissionSettings: permission =>
        NativeScreenTimeAndroid.openPermissionSettings(permission),
      listInstalledApps: () => NativeScreenTimeAndroid.listInstalledApps(),
    },
  }),
};
