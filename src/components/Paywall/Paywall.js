import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Screen from 'common/Screen/Screen';
import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import showToast from 'common/Toast/showToast';
import useIsShortWindow from 'hooks/useIsShortWindow';
import strings from 'localization/strings';
import {selectIsPremium} from 'store/billing/billingSelectors';
import BenefitList from './BenefitList';
import CheckoutFooter from './CheckoutFooter';
import PaywallHeader from './PaywallHeader';
import PaywallHero from './PaywallHero';
import PendingPurchase from './PendingPurchase';
import PlanPicker from './PlanPicker';
import RenewalTerms from './RenewalTerms';
import useStyles from './styles';
import useCheckout from './useCheckout';
import usePlans from './usePlans';

// With larger text the footer could fill a small screen, so it scrolls instead.
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

/**
 * `route.params.reason` is 'strictMode', 'books', 'addBook' or 'charts'. The
 * screen closes once the user is premium, so callers watch selectIsPremium.
 */
const Paywall = ({navigation, route}) => {
  const styles = useStyles();
  const reason = route.params?.reason ?? 'general';
  const isPremium = useSelector(selectIsPremium);
  const planSelection = usePlans();
  const checkout = useCheckout();
  // In a short window the plans come first, so that both show without scrolling.
  const isShortWindow = useIsShortWindow();
  const isFooterFixed =
    useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  useEffect(() => {
    if (isPremium) {
      showToast({type: 'success', message: strings.paywall.activated});
      navigation.goBack();
    }
  }, [isPremium, navigation]);

  const footer = (
    <CheckoutFooter
      planSelection={planSelection}
      checkout={checkout}
      canReplaceBook={reason === 'addBook'}
    />
  );

  return (
    <Screen
      edges={['bottom']}
      hasPadding={false}
      statusBarStyle="light-content"
      header={<PaywallHeader checkout={checkout} onClose={navigation.goBack} />}
      footer={isFooterFixed ? footer : null}>
      <PaywallHero />
      <View style={styles.body}>
        {checkout.isAwaitingApproval ? (
          <PendingPurchase />
        ) : (
          <>
            <ScreenIntro
              title={strings.paywall.headlines[reason]}
              message={strings.paywall.freeNote}
            />
            {isShortWindow ? null : <BenefitList />}
            <PlanPicker {...planSelection} disabled={checkout.isBusy} />
            {isShortWindow ? <BenefitList /> : null}
            <RenewalTerms />
          </>
        )}
        {isFooterFixed ? null : footer}
      </View>
    </Screen>
  );
};

export default Paywall;
