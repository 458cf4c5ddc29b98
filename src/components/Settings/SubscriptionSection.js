import {useSelector} from 'react-redux';
import ListSection from 'common/ListSection/ListSection';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {
  selectIsPremium,
  selectPremiumExpiresAt,
} from 'store/billing/billingSelectors';
import LinkRow from './LinkRow';
import PlanRow from './PlanRow';
import RestoreRow from './RestoreRow';
import UpgradeRow from './UpgradeRow';

const {subscription} = strings.settings;

const SubscriptionSection = () => {
  const {billing} = useServices();
  const isPremium = useSelector(selectIsPremium);
  const expiresAt = useSelector(selectPremiumExpiresAt);
  const hasSubscribed = isPremium || expiresAt !== null;

  return (
    <ListSection title={subscription.title}>
      {isPremium ? null : <UpgradeRow />}
      <PlanRow isPremium={isPremium} expiresAt={expiresAt} />
      {hasSubscribed ? (
        <LinkRow
          icon="credit-card-outline"
          title={subscription.manage}
          url={billing.managementUrl}
        />
      ) : null}
      <RestoreRow />
    </ListSection>
  );
};

export default SubscriptionSection;
