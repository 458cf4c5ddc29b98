import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from 'store/app/appSelectors';
import {loadPlans} from 'store/billing/billingThunks';

const DEFAULT_PLAN_ID = 'yearly';

/**
 * Loads the store's plans once there is a connection, and holds the selection.
 * `status` is 'loading', 'ready', 'failed' or 'offline'.
 */
const usePlans = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [plans, setPlans] = useState([]);
  const [requestStatus, setRequestStatus] = useState('loading');
  const [selectedPlanId, setSelectedPlanId] = useState(DEFAULT_PLAN_ID);
  const status =
    isOnline || requestStatus === 'ready' ? requestStatus : 'offline';

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    let isStale = false;
    const finishRequest = (finalStatus, loadedPlans) => {
      if (!isStale) {
        setPlans(loadedPlans);
        setRequestStatus(finalStatus);
      }
    };
    dispatch(loadPlans()).then(
      loadedPlans => finishRequest('ready', loadedPlans),
      () => finishRequest('failed', []),
    );
    return () => {
      isStale = true;
    };
  }, [dispatch, status]);

  return {
    status,
    plans,
    selectedPlan: plans.find(plan => plan.id === selectedPlanId) ?? plans[0],
    selectPlan: plan => setSelectedPlanId(plan.id),
    reloadPlans: () => setRequestStatus('loading'),
  };
};

export default usePlans;
