import {useNavigation} from '@react-navigation/native';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/strings';
import {ROUTE_ANDROID_PERMISSIONS} from 'navigation/routes';

const {blocking} = strings.settings;

const AndroidPermissionsRow = ({permissions}) => {
  const navigation = useNavigation();
  const areAllApproved =
    permissions.usageAccess && permissions.overlay && permissions.battery;

  return (
    <ListRow
      icon={areAllApproved ? 'cellphone-check' : 'alert'}
      tone={areAllApproved ? 'info' : 'warning'}
      title={blocking.permissions}
      subtitle={
        areAllApproved
          ? blocking.permissionsApproved
          : blocking.permissionsMissing
      }
      onPress={() => navigation.navigate(ROUTE_ANDROID_PERMISSIONS)}
    />
  );
};

export default AndroidPermissionsRow;
