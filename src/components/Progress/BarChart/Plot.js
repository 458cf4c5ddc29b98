import Svg, {Line, Rect} from 'react-native-svg';
import useTheme from 'theme/useTheme';
import {BASELINE_Y, getValueY, PLOT_HEIGHT} from './geometry';
import useStyles from './styles';

const MAX_SINGLE_BAR_WIDTH = 24;
const MAX_BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_OPACITY = 0.35;

const getBarRectangles = (column, columnIndex, columnWidth, ticks) => {
  const barCount = column.bars.length;
  const slotWidth = (columnWidth * 0.78) / barCount;
  const width = Math.min(slotWidth * 0.86, MAX_SINGLE_BAR_WIDTH);
  const centerX = (columnIndex + 0.5) * columnWidth;

  return column.bars.map(({value, color}, barIndex) => {
    const height = Math.max(
      BASELINE_Y - getValueY(value, ticks),
      MIN_BAR_HEIGHT,
    );
    return {
      x: centerX + (barIndex - (barCount - 1) / 2) * slotWidth - width / 2,
      y: BASELINE_Y - height,
      width,
      height,
      rx: Math.min(width / 2, height / 2, MAX_BAR_RADIUS),
      color: value > 0 ? color : 'borderStrong',
    };
  });
};

const Plot = ({width, columns, ticks, goal, selectedDay}) => {
  const {colors} = useTheme();
  const styles = useStyles();

  const getLineProps = value => {
    const y = getValueY(value, ticks);
    return {x1: 0, x2: width, y1: y, y2: y};
  };

  const renderColumn = (column, index) =>
    getBarRectangles(column, index, width / columns.length, ticks).map(
      ({color, ...rectangle}, barIndex) => (
        <Rect
          key={`${column.day}:${barIndex}`}
          {...rectangle}
          fill={colors[color]}
          opacity={
            selectedDay && selectedDay !== column.day ? UNSELECTED_OPACITY : 1
          }
        />
      ),
    );

  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT} style={styles.plot}>
      {ticks.map(tick => (
        <Line key={tick} {...getLineProps(tick)} stroke={colors.border} />
      ))}
      {columns.flatMap(renderColumn)}
      {goal ? (
        <Line
          {...getLineProps(goal)}
          stroke={colors.textMuted}
          strokeDasharray="4 4"
        />
      ) : null}
    </Svg>
  );
};

export default Plot;
