const ROUND_MULTIPLIERS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** Returns three evenly spaced round integers, from 0 to at least `maxValue`. */
const getTicks = maxValue => {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ROUND_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    candidate => Number.isInteger(candidate) && candidate >= minStep,
  );
  return [0, step, 2 * step];
};

export default getTicks;
