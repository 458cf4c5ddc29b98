import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';

const PERMISSION_ICONS = {
  screenTime: 'timer-sand',
  usageAccess: 'timer-sand',
  overlay: 'layers',
  battery: 'battery-heart-variant',
  notifications: 'bell',
};

const text = strings.onboarding.permissions;

/** A permission with its reason and state. With `onRequest`, a button until it is granted. */
const PermissionRow = ({
  name,
  isGranted,
  actionLabel = text.allow,
  onRequest,
}) => {
  const {title, reason} = text[name];
  const rowProps = {
    icon: PERMISSION_ICONS[name],
    title,
    subtitle: reason,
    'aria-label': text.formatStatus(title, isGranted),
    accessibilityHint: reason,
  };

  if (onRequest && !isGranted) {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        onPress={() => onRequest()}
        right={
          <View>
            <Pill tone="accent" label={actionLabel} />
          </View>
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      accessible
      role="group"
      right={isGranted ? <Icon name="check-circle" color="positive" /> : null}
    />
  );
};

export default PermissionRow;
