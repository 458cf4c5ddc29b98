import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import strings from 'localization/strings';
import PermissionChecklist from './PermissionChecklist';
import useNotificationRequest from './useNotificationRequest';

const AndroidPermissions = ({navigation}) => {
  const notificationRequest = useNotificationRequest();

  return (
    <PermissionChecklist
      header={
        <Header
          title={strings.onboarding.permissions.title}
          onBack={navigation.goBack}
        />
      }
      notificationRequest={notificationRequest}
      finishButton={
        <Button
          label={strings.common.done}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
};

export default AndroidPermissions;
