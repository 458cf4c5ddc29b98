import {useImperativeHandle} from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

const CameraView = ({ref, isActive, isTorchOn, onError, style}) => {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  // The device list loads asynchronously.
  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      torchMode={device.hasTorch ? torchMode : undefined}
      // The sensor cannot report an orientation while the phone is held flat.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface cannot be clipped or drawn over.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
};

export default CameraView;
