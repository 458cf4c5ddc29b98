import strings from 'localization/strings';
import {selectClock} from 'store/clock/clockSelectors';
import {selectStrictRemainingSeconds} from './strictModeSelectors';

const NOTIFICATION = {
  id: 'strictModeEnded',
  ...strings.notifications.strictModeEnded,
};

/** Keeps the notification, which the system schedules by wall time, at the trusted end time. */
export const updateStrictModeNotification =
  () =>
  async (dispatch, getState, {notifications}) => {
    const remainingMs = selectStrictRemainingSeconds(getState()) * 1000;
    if (remainingMs > 0) {
      const {wallTimeMs} = selectClock(getState());
      await notifications.scheduleNotification(
        NOTIFICATION,
        wallTimeMs + remainingMs,
      );
    } else if (await notifications.isNotificationScheduled(NOTIFICATION.id)) {
      await notifications.cancelNotification(NOTIFICATION.id);
      await notifications.displayNotification(NOTIFICATION);
    }
  };

export const cancelStrictModeNotification =
  () =>
  (dispatch, getState, {notifications}) =>
    notifications.cancelNotification(NOTIFICATION.id);
