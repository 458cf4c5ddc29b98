import {updateEntitlement} from 'database/userRepository';
import {assertOnline} from 'store/app/appSelectors';
import {commitChange} from 'store/snapshot';
import {selectIsPremium} from './billingSelectors';

const saveEntitlement = entitlement =>
  commitChange(transaction => updateEntitlement(transaction, entitlement));

export const refreshEntitlement =
  () =>
  async (dispatch, getState, {billing}) => {
    await dispatch(saveEntitlement(await billing.getEntitlement()));
  };

export const loadPlans =
  () =>
  async (dispatch, getState, {billing}) => {
    assertOnline(getState());
    return billing.getPlans();
  };

/** Resolves with 'purchased', 'pending' or 'cancelled'. */
export const purchasePlan =
  planId =>
  async (dispatch, getState, {billing}) => {
    assertOnline(getState());
    const {status, entitlement} = await billing.purchase(planId);
    if (status === 'purchased') {
      await dispatch(saveEntitlement(entitlement));
    }
    return status;
  };

/** Resolves with false if there was nothing to restore. */
export const restorePurchases =
  () =>
  async (dispatch, getState, {billing}) => {
    assertOnline(getState());
    await dispatch(saveEntitlement(await billing.restore()));
    return selectIsPremium(getState());
  };
