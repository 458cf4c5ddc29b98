import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import showErrorToast from 'common/Toast/showErrorToast';
import {selectIsForeground, selectIsOnline} from 'store/app/appSelectors';
import {
  subscribeToAccountUpdates,
  subscribeToClock,
  subscribeToForeground,
  subscribeToNetwork,
  subscribeToPurchases,
  subscribeToSessionRejection,
} from 'store/app/appSubscriptions';
import {selectIsSignedIn} from 'store/auth/authSelectors';

const useSubscription = (createSubscriptionThunk, isEnabled = true) => {
  const dispatch = useDispatch();
  useEffect(
    () =>
      isEnabled ? dispatch(createSubscriptionThunk(showErrorToast)) : undefined,
    [dispatch, createSubscriptionThunk, isEnabled],
  );
};

/** Keeps the store synchronized with the phone and the server after launch. */
const useAppSubscriptions = () => {
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const isSignedIn = useSelector(selectIsSignedIn);

  useSubscription(subscribeToNetwork);
  useSubscription(subscribeToSessionRejection);
  useSubscription(subscribeToForeground);
  useSubscription(subscribeToClock, isForeground);
  useSubscription(subscribeToPurchases, isSignedIn);
  useSubscription(
    subscribeToAccountUpdates,
    isSignedIn && isOnline && isForeground,
  );
};

export default useAppSubscriptions;
