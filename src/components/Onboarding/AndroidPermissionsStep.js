import Button from 'common/Button/Button';
import PermissionChecklist from 'components/AndroidPermissions/PermissionChecklist';
import useNotificationRequest from 'components/AndroidPermissions/useNotificationRequest';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';

const AndroidPermissionsStep = ({header, onContinue}) => {
  const notificationRequest = useNotificationRequest();

  const [finishStep, isPending] = useAsyncAction(async () => {
    if (!notificationRequest.hasRequested) {
      await notificationRequest.requestPermission();
    }
    onContinue();
  });

  return (
    <PermissionChecklist
      isFirstSetup
      header={header}
      notificationRequest={notificationRequest}
      finishButton={
        <Button
          label={strings.common.continue}
          isLoading={isPending}
          onPress={finishStep}
        />
      }
    />
  );
};

export default AndroidPermissionsStep;
