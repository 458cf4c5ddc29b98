import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import StateMessage from 'common/StateMessage/StateMessage';
import showErrorToast from 'common/Toast/showErrorToast';
import useOpenSettings from 'hooks/useOpenSettings';
import strings from 'localization/strings';
import {requestCameraPermission} from 'store/permissions/permissionsThunks';

const CameraPermission = ({isDenied}) => {
  const dispatch = useDispatch();
  const openSettings = useOpenSettings();
  const requestPermission = useCallback(
    () => dispatch(requestCameraPermission()).catch(showErrorToast),
    [dispatch],
  );

  useEffect(() => {
    if (!isDenied) {
      requestPermission();
    }
  }, [isDenied, requestPermission]);

  if (isDenied) {
    return (
      <StateMessage
        icon="camera-off-outline"
        tone="accent"
        title={strings.scan.camera.deniedTitle}
        message={strings.scan.camera.deniedMessage}
        actionLabel={strings.common.openSettings}
        onAction={openSettings}
      />
    );
  }
  // Android's dialog can be dismissed without an answer, so a button asks again.
  return (
    <StateMessage
      icon="camera-outline"
      title={strings.scan.camera.requestTitle}
      message={strings.scan.camera.requestMessage}
      actionLabel={strings.common.continue}
      onAction={requestPermission}
    />
  );
};

export default CameraPermission;
