import {monthsInYear} from 'date-fns/constants';

/**
 * Returns what the yearly plan saves against twelve monthly payments, or 0.
 * It rounds down, so the saving is never overstated.
 */
const getSavingPercentage = plans => {
  const monthlyPlan = plans.find(plan => plan.id === 'monthly');
  const yearlyPlan = plans.find(plan => plan.id === 'yearly');
  if (!monthlyPlan || !yearlyPlan) {
    return 0;
  }
  const fullPriceMicros = monthlyPlan.priceMicros * monthsInYear;
  const savingMicros = fullPriceMicros - yearlyPlan.priceMicros;
  return savingMicros > 0
    ? Math.floor((savingMicros * 100) / fullPriceMicros)
    : 0;
};

export default getSavingPercentage;
