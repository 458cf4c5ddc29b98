import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectIsOnline} from 'store/app/appSelectors';
import {purchasePlan, restorePurchases} from 'store/billing/billingThunks';

const NOTICES = {
  offline: {
    tone: 'warning',
    icon: 'wifi-off',
    message: strings.paywall.offline,
  },
  cancelled: {tone: 'info', message: strings.paywall.cancelled},
  nothingToRestore: {tone: 'info', message: strings.paywall.nothingToRestore},
};

/** Runs a purchase or a restore. `notice` holds the Banner props of its outcome. */
const useCheckout = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [notice, setNotice] = useState(null);
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);

  const showError = error =>
    setNotice({tone: 'danger', message: getErrorMessage(error)});

  const [startPurchase, isPurchasing] = useAsyncAction(async planId => {
    setNotice(null);
    const status = await dispatch(purchasePlan(planId));
    setIsAwaitingApproval(status === 'pending');
    if (status === 'cancelled') {
      setNotice(NOTICES.cancelled);
    }
  }, showError);

  const [restoreSubscription, isRestoring] = useAsyncAction(async () => {
    setNotice(null);
    const isRestored = await dispatch(restorePurchases());
    if (!isRestored) {
      setNotice(NOTICES.nothingToRestore);
    }
  }, showError);

  return {
    startPurchase,
    restoreSubscription,
    isOnline,
    isPurchasing,
    isRestoring,
    isBusy: isPurchasing || isRestoring,
    isAwaitingApproval,
    notice: isOnline ? notice : NOTICES.offline,
  };
};

export default useCheckout;
