import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import ShieldScene from 'common/FoxScene/ShieldScene';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import ListSection from 'common/ListSection/ListSection';
import PermissionRow from 'common/PermissionRow/PermissionRow';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {selectAuthorizationStatus} from 'store/enforcement/enforcementSelectors';
import {selectNotificationPermission} from 'store/permissions/permissionsSelectors';
import {
  requestAuthorization,
  requestNotificationPermission,
} from 'store/permissions/permissionsThunks';
import OpenSettingsButton from './OpenSettingsButton';

const ScreenTimeStep = ({header, onContinue}) => {
  const dispatch = useDispatch();
  const status = useSelector(selectAuthorizationStatus);
  const notificationPermission = useSelector(selectNotificationPermission);
  // Dismissing the system dialog can leave the status at 'notDetermined'.
  const [hasRequestFailed, setHasRequestFailed] = useState(false);
  const text = strings.onboarding.screenTime;

  const [requestPermissions, isPending] = useAsyncAction(async () => {
    if ((await dispatch(requestAuthorization())) !== 'approved') {
      setHasRequestFailed(true);
      return;
    }
    await dispatch(requestNotificationPermission());
    onContinue();
  });

  if (status === 'denied' || (status === 'notDetermined' && hasRequestFailed)) {
    return (
      <IllustratedScreen
        header={header}
        scene={<ShieldScene status="denied" />}
        title={text.refusedTitle}
        message={text.refusedMessage}
        footer={
          <>
            <OpenSettingsButton />
            <Button
              label={strings.common.retry}
              isLoading={isPending}
              onPress={requestPermissions}
            />
          </>
        }
      />
    );
  }

  return (
    <IllustratedScreen
      header={header}
      scene={<ShieldScene status={status} />}
      title={text.title}
      message={text.message}
      footer={
        <Button
          label={strings.common.continue}
          isLoading={isPending}
          onPress={requestPermissions}
        />
      }>
      <ListSection>
        <PermissionRow name="screenTime" isGranted={status === 'approved'} />
        <PermissionRow
          name="notifications"
          isGranted={notificationPermission === 'approved'}
        />
      </ListSection>
    </IllustratedScreen>
  );
};

export default ScreenTimeStep;
