import {useWindowDimensions, View} from 'react-native';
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

// Above this scale, a pill beside the title would break its words.
const MAX_PILL_FONT_SCALE = 1.3;

const text = strings.onboarding.permissions;

/** A permission with its reason and state. With `onRequest`, a button until it is granted. */
const PermissionRow = ({
  name,
  isGranted,
  actionLabel = text.allow,
  onRequest,
}) => {
  const {fontScale} = useWindowDimensions();
  const {title, reason} = text[name];
  const rowProps = {
    icon: PERMISSION_ICONS[name],
    title,
    subtitle: reason,
    'aria-label': text.formatStatus(title, isGranted),
    accessibilityHint: reason,
  };

  if (onRequest && !isGranted) {
    const pill = (
      <View>
        <Pill tone="accent" label={actionLabel} />
      </View>
    );
    const actionProps =
      fontScale > MAX_PILL_FONT_SCALE ? {value: actionLabel} : {right: pill};
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        onPress={() => onRequest()}
        {...actionProps}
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
