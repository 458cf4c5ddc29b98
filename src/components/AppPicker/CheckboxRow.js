import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/strings';

const getIconProps = (checked, isLocked) => {
  if (isLocked) {
    return {name: 'shield-lock', color: 'positive'};
  }
  if (checked === 'mixed') {
    return {name: 'minus-circle-outline', color: 'accent'};
  }
  return checked
    ? {name: 'check-circle', color: 'accent'}
    : {name: 'circle-outline', color: 'borderStrong'};
};

/** `checked` is true, false or 'mixed'. */
const CheckboxRow = ({checked, isLocked, subtitle, ...props}) => (
  <ListRow
    {...props}
    role="checkbox"
    aria-checked={checked}
    disabled={isLocked}
    subtitle={isLocked ? strings.blockedSet.lockedByStrictMode : subtitle}
    right={<Icon size={26} {...getIconProps(checked, isLocked)} />}
  />
);

export default CheckboxRow;
