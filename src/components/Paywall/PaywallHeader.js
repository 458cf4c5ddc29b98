import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import strings from 'localization/strings';
import ThemeProvider from 'theme/ThemeProvider';
import useStyles from './styles';

/** Continues the night sky under the status bar, so it is dark in both themes. */
const PaywallHeader = ({checkout, onClose}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider colorScheme="dark">
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <Header
          title={strings.paywall.title}
          onClose={onClose}
          right={
            <Button
              isCompact
              variant="secondary"
              label={strings.paywall.restore}
              aria-label={strings.paywall.restorePurchases}
              isLoading={checkout.isRestoring}
              disabled={!checkout.isOnline || checkout.isPurchasing}
              onPress={() => checkout.restoreSubscription()}
            />
          }
        />
      </View>
    </ThemeProvider>
  );
};

export default PaywallHeader;
