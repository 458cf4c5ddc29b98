import {addMonths} from 'date-fns/addMonths';
import AppError from 'domain/AppError';
import {subscribeToValue} from '../phone/createStateStore';

const PLANS = [
  {
    id: 'monthly',
    displayPrice: '$3.99',
    priceMicros: 3990000,
    currencyCode: 'USD',
  },
  {
    id: 'yearly',
    displayPrice: '$29.99',
    priceMicros: 29990000,
    currencyCode: 'USD',
  },
];
const MONTH_COUNTS = {monthly: 1, yearly: 12};

export const BILLING_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'timeout',
];

/** A store that grants premium at once, unless `outcome` is set to something else. */
const createBilling = ({
  createStore,
  platform,
  clock,
  network,
  waitForTimeout,
}) => {
  const store = createStore('billing', {
    outcome: 'purchased',
    expiresAt: null,
    pendingPlanId: null,
  });
  const {getState, setState} = store;

  const readEntitlement = () => {
    const {expiresAt} = getState();
    return {premium: expiresAt > clock.getTrueTime(), expiresAt};
  };

  const grantPlan = planId =>
    setState({
      expiresAt: addMonths(clock.getTrueTime(), MONTH_COUNTS[planId]).getTime(),
      pendingPlanId: null,
    });

  const simulateFailure = async () => {
    const {outcome} = getState();
    if (outcome === 'timeout') {
      await waitForTimeout();
      throw new AppError('storeTimeout', 'Simulated store timeout');
    }
    if (outcome === 'failed') {
      throw new AppError('storeFailed', 'Simulated store failure');
    }
  };

  return {
    ...store,
    grantPlan,
    approvePendingPurchase: () => grantPlan(getState().pendingPlanId),
    refundPurchase: () => setState({expiresAt: null}),
    service: {
      store: platform === 'ios' ? 'appStore' : 'playStore',
      managementUrl: 'https://store.example/subscriptions',
      getPlans: async () => {
        await network.assertServerReachable();
        return PLANS;
      },
      purchase: async planId => {
        await simulateFailure();
        const {outcome} = getState();
        if (outcome === 'purchased') {
          grantPlan(planId);
        } else if (outcome === 'pending') {
          setState({pendingPlanId: planId});
        }
        return {status: outcome, entitlement: readEntitlement()};
      },
      restore: () => simulateFailure().then(readEntitlement),
      getEntitlement: () =>
        network.assertServerReachable().then(readEntitlement),
      subscribeToPurchases: listener =>
        subscribeToValue(store, state => state.expiresAt, listener),
    },
  };
};

export default createBilling;
