import {memo} from 'react';
import {TextSubheading} from 'common/Text/Text';
import strings from 'localization/strings';
import CheckboxRow from './CheckboxRow';
import useStyles from './styles';

const CATEGORY_ICONS = {
  social: 'forum',
  video: 'play-circle',
  game: 'gamepad-variant',
  news: 'newspaper-variant',
  audio: 'headphones',
  image: 'image',
  maps: 'map-marker',
  productivity: 'briefcase',
  other: 'shape',
};

const GroupRow = ({
  group,
  selectedCount,
  isSelected,
  includesLaterInstalls,
  isLocked,
  onToggle,
}) => {
  const styles = useStyles();
  const text = strings.blockedSet;
  const isPartlySelected = !isSelected && selectedCount > 0;

  return (
    <CheckboxRow
      icon={CATEGORY_ICONS[group.category]}
      title={<TextSubheading>{text.categories[group.category]}</TextSubheading>}
      subtitle={
        includesLaterInstalls
          ? text.wholeCategory
          : text.formatGroupCount(selectedCount, group.apps.length)
      }
      checked={isPartlySelected ? 'mixed' : isSelected}
      isLocked={isLocked}
      onPress={() => onToggle(group)}
      style={group.apps.length > 0 && styles.groupRow}
    />
  );
};

export default memo(GroupRow);
