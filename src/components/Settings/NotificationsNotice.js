import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {selectNotificationPermission} from 'store/permissions/permissionsSelectors';
import {requestNotificationPermission} from 'store/permissions/permissionsThunks';

const {notifications} = strings.settings;

const NotificationsNotice = () => {
  const dispatch = useDispatch();
  const {linking} = useServices();
  const permission = useSelector(selectNotificationPermission);
  // The system shows no prompt after a refusal.
  const canPrompt = permission === 'notDetermined';
  const [enableNotifications] = useAsyncAction(() =>
    canPrompt
      ? dispatch(requestNotificationPermission())
      : linking.openSettings(),
  );

  if (permission === 'approved') {
    return null;
  }
  return (
    <Banner
      icon="bell-off"
      title={notifications.title}
      message={notifications.message}
      actionLabel={
        canPrompt ? notifications.request : strings.common.openSettings
      }
      onAction={enableNotifications}
    />
  );
};

export default NotificationsNotice;
