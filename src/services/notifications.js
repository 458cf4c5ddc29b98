import notifee, {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import strings from 'localization/strings';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'notDetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'approved',
  [AuthorizationStatus.PROVISIONAL]: 'approved',
};

const addAndroidOptions = async notification => ({
  ...notification,
  android: {
    channelId: await notifee.createChannel({
      id: 'strictMode',
      name: strings.notifications.strictModeChannel,
    }),
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  },
});

export default {
  getPermissionStatus: async () => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return PERMISSION_STATUSES[authorizationStatus];
  },
  requestPermission: () => notifee.requestPermission(),
  displayNotification: async notification =>
    notifee.displayNotification(await addAndroidOptions(notification)),
  scheduleNotification: async (notification, wallTimeMs) =>
    notifee.createTriggerNotification(await addAndroidOptions(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: wallTimeMs,
    }),
  isNotificationScheduled: async notificationId =>
    (await notifee.getTriggerNotificationIds()).includes(notificationId),
  cancelNotification: notificationId =>
    notifee.cancelTriggerNotification(notificationId),
};
