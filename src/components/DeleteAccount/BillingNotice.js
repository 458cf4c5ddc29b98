import Banner from 'common/Banner/Banner';
import useOpenUrl from 'hooks/useOpenUrl';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';

const {deletion, subscription} = strings.settings;

// Shown without premium too, because a store can still be retrying a payment.
const BillingNotice = () => {
  const {billing} = useServices();
  const openUrl = useOpenUrl();

  return (
    <Banner
      icon="credit-card-outline"
      title={deletion.billingTitle}
      message={deletion.formatBillingNote(billing.store)}
      actionLabel={subscription.manage}
      onAction={() => openUrl(billing.managementUrl)}
    />
  );
};

export default BillingNotice;
