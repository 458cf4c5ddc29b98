import getTicks from './getTicks';

test.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [10, [0, 5, 10]],
  [17, [0, 10, 20]],
  [22, [0, 15, 30]],
  [34, [0, 20, 40]],
  [200, [0, 100, 200]],
  [1440, [0, 800, 1600]],
])('covers a maxValue of %i with the ticks %j', (maxValue, expectedTicks) => {
  expect(getTicks(maxValue)).toEqual(expectedTicks);
});
