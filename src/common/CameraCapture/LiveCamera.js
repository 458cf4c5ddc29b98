import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {TextCaption} from 'common/Text/Text';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import {selectIsForeground} from 'store/app/appSelectors';
import BusyIndicator from './BusyIndicator';
import CameraScreen from './CameraScreen';
import RejectionSheet from './RejectionSheet';
import Shutter from './Shutter';
import useStyles from './styles';
import TorchButton from './TorchButton';
import Viewfinder from './Viewfinder';

const LiveCamera = ({
  title,
  hint,
  busyMessage,
  overlay,
  isShutterDisabled = false,
  describeError,
  onCapture,
  onCameraError,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const {camera, haptics} = useServices();
  const cameraRef = useRef(null);
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [rejection, setRejection] = useState(null);

  const [capturePhoto, isBusy] = useAsyncAction(async () => {
    haptics.playImpact();
    const photoUri = await cameraRef.current.capturePhoto();
    await onCapture(photoUri).catch(setRejection);
  }, onCameraError);

  return (
    <CameraScreen
      title={title}
      onClose={onClose}
      headerRight={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={
        <Shutter
          disabled={!isReady || isBusy || isShutterDisabled}
          onPress={capturePhoto}
        />
      }>
      <Viewfinder
        isBusy={isBusy}
        overlay={isBusy ? <BusyIndicator message={busyMessage} /> : overlay}>
        {/* On Android, another screen's camera would unbind a mounted one for good. */}
        {isFocused ? (
          <camera.CameraView
            ref={cameraRef}
            isActive={isForeground}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onCameraError}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Viewfinder>
      <View style={styles.controls}>
        <TextCaption color="onCameraMuted" align="center">
          {hint}
        </TextCaption>
        {children}
      </View>
      {rejection ? (
        <RejectionSheet
          error={rejection}
          {...describeError?.(rejection)}
          onRetry={() => setRejection(null)}
        />
      ) : null}
    </CameraScreen>
  );
};

export default LiveCamera;
