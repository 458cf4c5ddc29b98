import {View} from 'react-native';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {TextLabel, TextSubheading} from 'common/Text/Text';
import {MAX_OVERRIDES_PER_DAY} from 'domain/override';
import strings from 'localization/strings';
import useStyles from './styles';

const QuotaSlot = ({isUsed}) => {
  const styles = useStyles();
  const color = isUsed ? 'textMuted' : 'accentText';

  return (
    <View style={[styles.slot, isUsed && styles.usedSlot]}>
      <Icon name={isUsed ? 'check' : 'lifebuoy'} color={color} />
      <TextLabel color={color} align="center">
        {isUsed ? strings.override.used : strings.override.duration}
      </TextLabel>
    </View>
  );
};

const QuotaCard = ({remainingCount}) => {
  const styles = useStyles();

  return (
    <Card style={styles.quota}>
      <TextSubheading>
        {strings.override.formatRemainingCount(remainingCount)}
      </TextSubheading>
      <View aria-hidden style={styles.slots}>
        {Array.from({length: MAX_OVERRIDES_PER_DAY}, (_, index) => (
          <QuotaSlot key={index} isUsed={index >= remainingCount} />
        ))}
      </View>
    </Card>
  );
};

export default QuotaCard;
