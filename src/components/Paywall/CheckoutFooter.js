import useAnnouncement from 'common/Announcement/useAnnouncement';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

const CheckoutFooter = ({plan, checkout, onClose}) => {
  const styles = useStyles();
  const {notice} = checkout;
  // Banner announces only warnings and errors.
  useAnnouncement(notice?.tone === 'info' ? notice.message : null);

  return (
    <>
      {notice ? <Banner {...notice} style={styles.notice} /> : null}
      {checkout.isAwaitingApproval ? (
        <Button label={strings.common.done} onPress={onClose} />
      ) : (
        <>
          <Button
            label={strings.paywall.subscribe}
            isLoading={checkout.isPurchasing}
            disabled={!plan || !checkout.isOnline || checkout.isRestoring}
            onPress={() => checkout.startPurchase(plan.id)}
          />
          <TextCaption align="center" maxFontSizeMultiplier={1.3}>
            {plan
              ? strings.paywall.formatRenewal(plan)
              : strings.paywall.awaitingPrices}
          </TextCaption>
        </>
      )}
    </>
  );
};

export default CheckoutFooter;
