import {View} from 'react-native';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {TextCaption, TextTitle} from 'common/Text/Text';
import {STRICT_DAY_COUNTS} from 'domain/strictMode';
import strings from 'localization/strings';
import useStyles from './styles';
import useDurationOption from './useDurationOption';

const DurationCard = ({dayCount, isSelected, onPress}) => {
  const styles = useStyles();
  const {needsUpgrade} = useDurationOption(dayCount);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={
        needsUpgrade
          ? strings.strictMode.formatPremiumOption(dayCount)
          : strings.common.formatDays(dayCount)
      }
      isSelected={isSelected}
      onPress={onPress}
      style={styles.duration}>
      <TextTitle>{dayCount}</TextTitle>
      <TextCaption>{strings.strictMode.formatDayUnit(dayCount)}</TextCaption>
      {needsUpgrade ? (
        <View style={styles.premiumBadge}>
          <Icon name="crown" size={14} color="onGold" />
        </View>
      ) : null}
    </Card>
  );
};

const DurationPicker = ({value, onChange}) => {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={strings.strictMode.duration}
      style={styles.durations}>
      {STRICT_DAY_COUNTS.map(dayCount => (
        <DurationCard
          key={dayCount}
          dayCount={dayCount}
          isSelected={dayCount === value}
          onPress={() => onChange(dayCount)}
        />
      ))}
    </View>
  );
};

export default DurationPicker;
