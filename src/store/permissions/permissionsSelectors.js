export const selectCameraPermission = state => state.permissions.camera;

export const selectNotificationPermission = state =>
  state.permissions.notifications;

export const selectAndroidPermissions = state => state.permissions.android;
