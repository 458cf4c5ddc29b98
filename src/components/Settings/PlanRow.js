import {useSelector} from 'react-redux';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/strings';
import {selectCurrentTime} from 'store/clock/clockSelectors';

const {subscription} = strings.settings;

const PlanRow = ({isPremium, expiresAt}) => {
  const hasExpired = useSelector(
    state => expiresAt !== null && expiresAt <= selectCurrentTime(state),
  );

  return isPremium ? (
    <ListRow
      accessible
      icon="crown"
      tone="gold"
      title={subscription.premium}
      subtitle={
        expiresAt === null
          ? subscription.active
          : subscription.formatActive(expiresAt)
      }
    />
  ) : (
    <ListRow
      accessible
      icon="leaf"
      title={subscription.free}
      subtitle={
        hasExpired
          ? subscription.formatExpired(expiresAt)
          : subscription.freeLimits
      }
    />
  );
};

export default PlanRow;
