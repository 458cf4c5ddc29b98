import createThemedStyles from 'theme/createThemedStyles';
import {PLOT_HEIGHT} from './geometry';

// Larger axis labels would overlap. The tooltip repeats them at a larger size.
export const MAX_AXIS_FONT_SCALE = 1.2;
const AXIS_LINE_HEIGHT = 16;

export default createThemedStyles(({colors, fonts, radius, spacing}) => ({
  card: {gap: spacing.md, paddingBottom: spacing.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  chart: {height: PLOT_HEIGHT + 28, flexDirection: 'row'},
  valueAxis: {width: 28},
  axisLabel: {fontSize: 11, lineHeight: AXIS_LINE_HEIGHT},
  tick: {position: 'absolute', left: 0, marginTop: -AXIS_LINE_HEIGHT / 2},
  columns: {flex: 1, flexDirection: 'row'},
  // Leaves room for the last axis label, which is wider than its column.
  narrowColumns: {marginRight: spacing.sm},
  plot: {position: 'absolute', pointerEvents: 'none'},
  column: {flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + 6},
  dayLabelBox: {width: 56, pointerEvents: 'none'},
  todayLabel: {fontFamily: fonts.semiBold},
  tooltipRow: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    marginBottom: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.inverseSurface,
  },
  tooltipPointer: {
    position: 'absolute',
    width: 8,
    height: 8,
    marginLeft: -4,
    marginBottom: 3,
    backgroundColor: colors.inverseSurface,
    transform: [{rotate: '45deg'}],
  },
  tooltipArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    pointerEvents: 'none',
  },
}));
