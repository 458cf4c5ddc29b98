import getSavingPercentage from './getSavingPercentage';

const createPlans = (monthlyPriceMicros, yearlyPriceMicros) => [
  {id: 'monthly', priceMicros: monthlyPriceMicros},
  {id: 'yearly', priceMicros: yearlyPriceMicros},
];

test('rounds a saving of 49.9% down', () => {
  expect(getSavingPercentage(createPlans(4990000, 29990000))).toBe(49);
});

test('returns 0 when the yearly plan costs more than twelve months', () => {
  expect(getSavingPercentage(createPlans(1000000, 13000000))).toBe(0);
});

test('returns 0 when the store has only one plan', () => {
  expect(getSavingPercentage([{id: 'yearly', priceMicros: 29990000}])).toBe(0);
});
