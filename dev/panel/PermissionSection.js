import {SYSTEM_SETTINGS} from '../phone/createAppSwitcher';
import {PERMISSION_NAMES} from '../phone/createPermissions';
import useStoreState from '../preview/useStoreState';
import {Checkbox, Section} from './controls';

export const PERMISSION_LABELS = {
  screenTime: 'Screen Time',
  usageAccess: 'Usage access',
  overlay: 'Display over other apps',
  battery: 'Unrestricted battery',
  camera: 'Camera',
  notifications: 'Notifications',
};

const PermissionSection = ({phone: {apps, permissions, platform}}) => {
  useStoreState(permissions);

  // A permission changes in system Settings, so the app sees it on returning.
  const changePermission = (name, isApproved) => {
    const {foregroundApp} = apps.getState();
    apps.openApp(SYSTEM_SETTINGS);
    permissions.setStatus(name, isApproved ? 'approved' : 'denied');
    apps.openApp(foregroundApp);
  };

  return (
    <Section title="Permissions">
      {PERMISSION_NAMES[platform].map(name => (
        <Checkbox
          key={name}
          label={PERMISSION_LABELS[name]}
          isChecked={permissions.isApproved(name)}
          onChange={isApproved => changePermission(name, isApproved)}
        />
      ))}
    </Section>
  );
};

export default PermissionSection;
