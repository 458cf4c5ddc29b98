import {View} from 'react-native';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import Pill from 'common/Pill/Pill';
import {TextBodyStrong, TextCaption, TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

const PlanCard = ({plan, savingPercentage, isSelected, disabled, onPress}) => {
  const styles = useStyles();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.plan}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'borderStrong'}
      />
      <View style={styles.planBody}>
        <View style={styles.planName}>
          <TextBodyStrong>{strings.paywall.planNames[plan.id]}</TextBodyStrong>
          {savingPercentage > 0 ? (
            <Pill
              tone="gold"
              label={strings.paywall.formatSaving(savingPercentage)}
              style={styles.saving}
            />
          ) : null}
        </View>
        <View style={styles.price}>
          <TextHeading>{plan.displayPrice}</TextHeading>
          <TextCaption>{strings.paywall.periods[plan.id]}</TextCaption>
        </View>
      </View>
    </Card>
  );
};

export default PlanCard;
