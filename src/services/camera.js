import {FileSystem} from 'react-native-file-access';
import {VisionCamera} from 'react-native-vision-camera';
import CameraView from './CameraView';

const PERMISSION_STATUSES = {
  'not-determined': 'notDetermined',
  authorized: 'approved',
  denied: 'denied',
  restricted: 'denied',
};

export default {
  CameraView,
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  deletePhoto: photoUri => FileSystem.unlink(photoUri.replace('file://', '')),
};
