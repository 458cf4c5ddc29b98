import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {permissionsLoaded} from './permissionsSlice';

export const loadPermissions =
  () =>
  async (dispatch, getState, {camera, notifications, screenTime}) => {
    dispatch(
      permissionsLoaded({
        camera: await camera.getPermissionStatus(),
        notifications: await notifications.getPermissionStatus(),
        android:
          screenTime.platform === 'android'
            ? await screenTime.getPermissionStatus()
            : null,
      }),
    );
  };

export const requestCameraPermission =
  () =>
  async (dispatch, getState, {camera}) => {
    await camera.requestPermission();
    await dispatch(loadPermissions());
  };

export const requestNotificationPermission =
  () =>
  async (dispatch, getState, {notifications}) => {
    await notifications.requestPermission();
    await dispatch(loadPermissions());
  };

/** iOS only. Resolves with the resulting authorization status. */
export const requestAuthorization =
  () =>
  async (dispatch, getState, {screenTime}) => {
    const authorizationStatus = await screenTime.requestAuthorization();
    await dispatch(syncEnforcement());
    return authorizationStatus;
  };
