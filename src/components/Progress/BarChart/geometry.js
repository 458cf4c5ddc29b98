export const PLOT_HEIGHT = 112;
export const BASELINE_Y = PLOT_HEIGHT - 1;
const TOP_Y = 8;

/** Returns the distance of `value` from the top of the plot, in points. */
export const getValueY = (value, ticks) =>
  BASELINE_Y - (value / ticks.at(-1)) * (BASELINE_Y - TOP_Y);

export const getMaxBarValue = column =>
  Math.max(...column.bars.map(bar => bar.value));
