import {useImperativeHandle, useState} from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

const CameraView = ({ref, isActive, isTorchOn, onReady, onError, style}) => {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isStarted, setIsStarted] = useState(false);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {enableShutterSound: false},
        {},
      );
      return `file://${filePath}`;
    },
  }));

  // The device list loads asynchronously.
  if (!device) {
    return null;
  }
  // Android rejects a torch mode, even 'off', unless the session is running.
  const canSetTorch = device.hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';

  const handleStarted = () => {
    setIsStarted(true);
    onReady();
  };

  const handleError = error => {
    // CameraX reports a control call that a later one superseded as an error.
    if (!error.message.includes('OperationCanceledException')) {
      onError(error);
    }
  };

  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      // The sensor cannot report an orientation while the phone is held flat.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface cannot be clipped or drawn over.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsStarted(false)}
      onError={handleError}
    />
  );
};

export default CameraView;
