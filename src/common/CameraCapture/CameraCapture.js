import {useState} from 'react';
import {useSelector} from 'react-redux';
import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import {selectCameraPermission} from 'store/permissions/permissionsSelectors';
import CameraPermission from './CameraPermission';
import CameraScreen from './CameraScreen';
import LiveCamera from './LiveCamera';

/**
 * A whole camera screen, including its permission and error states.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.hint Shown under the frame.
 * @param {string} props.busyMessage Shown while `onCapture` is pending.
 * @param {(photoUri: string) => Promise<void>} props.onCapture Must delete the
 *   photo. A rejection opens a sheet with a Retry button.
 * @param {(error: Error) => {icon?: string, title?: string, message?: string}} [props.describeError]
 *   The content of that sheet. `title` defaults to getErrorMessage(error).
 * @param {() => void} props.onClose
 * @param {boolean} [props.isShutterDisabled]
 * @param {React.ReactNode} [props.overlay] Shown over the dimmed preview.
 * @param {React.ReactNode} [props.children] Shown above the shutter.
 */
const CameraCapture = props => {
  const permission = useSelector(selectCameraPermission);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission === 'approved' && !hasCameraFailed) {
    return (
      <LiveCamera {...props} onCameraError={() => setHasCameraFailed(true)} />
    );
  }
  return (
    <CameraScreen title={props.title} onClose={props.onClose}>
      {permission === 'approved' ? (
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title={strings.scan.camera.failedTitle}
          message={strings.scan.camera.failedMessage}
          actionLabel={strings.common.retry}
          onAction={() => setHasCameraFailed(false)}
        />
      ) : (
        <CameraPermission isDenied={permission === 'denied'} />
      )}
    </CameraScreen>
  );
};

export default CameraCapture;
