import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ListRow from 'common/ListRow/ListRow';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {selectIsOnline} from 'store/app/appSelectors';
import {restorePurchases} from 'store/billing/billingThunks';
import useTheme from 'theme/useTheme';

const RestoreRow = () => {
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  const [restoreSubscription, isPending] = useAsyncAction(async () => {
    const isRestored = await dispatch(restorePurchases());
    showToast(
      isRestored
        ? {type: 'success', message: strings.paywall.activated}
        : {type: 'info', message: strings.paywall.nothingToRestore},
    );
  });

  return (
    <ListRow
      icon="restore"
      tone="neutral"
      title={strings.paywall.restorePurchases}
      subtitle={isOnline ? null : strings.settings.subscription.restoreOffline}
      right={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : null
      }
      hasChevron={false}
      aria-busy={isPending}
      disabled={!isOnline || isPending}
      onPress={restoreSubscription}
    />
  );
};

export default RestoreRow;
