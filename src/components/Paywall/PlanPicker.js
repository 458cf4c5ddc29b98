import {View} from 'react-native';
import Skeleton from 'common/Skeleton/Skeleton';
import strings from 'localization/strings';
import {radius} from 'theme/metrics';
import getSavingPercentage from './getSavingPercentage';
import PlanCard from './PlanCard';
import PlansUnavailable from './PlansUnavailable';
import useStyles, {PLAN_HEIGHT} from './styles';

const sortByDescendingPrice = plans =>
  [...plans].sort((first, second) => second.priceMicros - first.priceMicros);

const PlanPicker = ({status, plans, selectedPlan, selectPlan, disabled}) => {
  const styles = useStyles();

  if (status === 'offline') {
    return (
      <PlansUnavailable
        icon="tag-outline"
        message={strings.paywall.plansOffline}
      />
    );
  }
  if (status === 'failed') {
    return (
      <PlansUnavailable
        icon="alert-circle"
        tone="danger"
        message={strings.paywall.plansFailed}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={strings.paywall.plansLoading}
        style={styles.plans}>
        <Skeleton height={PLAN_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={PLAN_HEIGHT} borderRadius={radius.card} />
      </View>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={strings.paywall.plans}
      style={styles.plans}>
      {sortByDescendingPrice(plans).map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercentage={
            plan.id === 'yearly' ? getSavingPercentage(plans) : 0
          }
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => selectPlan(plan)}
        />
      ))}
    </View>
  );
};

export default PlanPicker;
