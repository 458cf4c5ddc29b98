import {useSelector} from 'react-redux';
import PermissionRow from 'common/PermissionRow/PermissionRow';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {selectNotificationPermission} from 'store/permissions/permissionsSelectors';

/** Opens system Settings after a refusal, when Android may show no more dialogs. */
const NotificationRow = ({hasRequested, requestPermission}) => {
  const {linking} = useServices();
  const permission = useSelector(selectNotificationPermission);
  const [handleRequest] = useAsyncAction(() =>
    hasRequested ? linking.openSettings() : requestPermission(),
  );
  const {allow, settings} = strings.onboarding.permissions;

  return (
    <PermissionRow
      name="notifications"
      isGranted={permission === 'approved'}
      actionLabel={hasRequested ? settings : allow}
      onRequest={handleRequest}
    />
  );
};

export default NotificationRow;
