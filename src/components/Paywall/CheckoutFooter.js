import {useNavigation} from '@react-navigation/native';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {TextCaption} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/strings';
import ReplaceBookButton from './ReplaceBookButton';
import useStyles from './styles';

const PrimaryAction = ({planSelection, checkout}) => {
  const navigation = useNavigation();
  const {status, selectedPlan, reloadPlans} = planSelection;

  if (checkout.isAwaitingApproval) {
    return (
      <Button label={strings.common.done} onPress={() => navigation.goBack()} />
    );
  }
  if (status === 'failed') {
    return (
      <Button
        icon="refresh"
        label={strings.common.retry}
        onPress={reloadPlans}
      />
    );
  }
  return (
    <>
      <Button
        label={strings.paywall.subscribe}
        isLoading={checkout.isPurchasing}
        disabled={!selectedPlan || !checkout.isOnline || checkout.isRestoring}
        onPress={() => checkout.startPurchase(selectedPlan.id)}
      />
      <TextCaption align="center">
        {selectedPlan
          ? strings.paywall.formatRenewal(selectedPlan)
          : strings.paywall.awaitingPrices}
      </TextCaption>
    </>
  );
};

const CheckoutFooter = ({planSelection, checkout, canReplaceBook}) => {
  const styles = useStyles();
  const {notice} = checkout;
  // Banner announces only warnings and errors.
  useAnnouncement(notice?.tone === 'info' ? notice.message : null);

  return (
    <>
      {notice ? <Banner {...notice} style={styles.notice} /> : null}
      <PrimaryAction planSelection={planSelection} checkout={checkout} />
      {canReplaceBook ? <ReplaceBookButton disabled={checkout.isBusy} /> : null}
    </>
  );
};

export default CheckoutFooter;
