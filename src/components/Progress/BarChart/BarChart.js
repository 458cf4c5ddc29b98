import {daysInWeek} from 'date-fns/constants';
import {useState} from 'react';
import {View} from 'react-native';
import {TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import DayColumn from './DayColumn';
import {getMaxBarValue, getValueY} from './geometry';
import getTicks from './getTicks';
import Plot from './Plot';
import useStyles, {MAX_AXIS_FONT_SCALE} from './styles';
import Tooltip from './Tooltip';

const text = strings.progress;

const getAxisLabel = (columns, index) => {
  const daysAgo = columns.length - 1 - index;
  const {day} = columns[index];
  if (daysAgo === 0) {
    return text.today;
  }
  if (columns.length <= daysInWeek) {
    return text.formatWeekdayInitial(day);
  }
  return daysAgo % daysInWeek === 0 ? text.formatShortDate(day) : null;
};

/** Each of `columns` is `{day, description, bars: [{value, color}]}`, ending today. */
const BarChart = ({columns, goal = 0}) => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedDay, setSelectedDay] = useState(null);
  const today = columns.at(-1).day;
  const ticks = getTicks(Math.max(goal, ...columns.map(getMaxBarValue)));
  const selectedIndex = columns.findIndex(({day}) => day === selectedDay);
  const selectedColumn = columns[selectedIndex];

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map(tick => (
          <TextCaption
            key={tick}
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={[
              styles.axisLabel,
              styles.tick,
              {top: getValueY(tick, ticks)},
            ]}>
            {tick}
          </TextCaption>
        ))}
      </View>
      <View
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={[
          styles.columns,
          columns.length > daysInWeek && styles.narrowColumns,
        ]}>
        <Plot
          width={width}
          columns={columns}
          ticks={ticks}
          goal={goal}
          selectedDay={selectedColumn?.day}
        />
        {columns.map(({day, description}, index) => (
          <DayColumn
            key={day}
            aria-label={text.formatBarLabel(
              text.formatDay(day, today),
              description,
            )}
            axisLabel={getAxisLabel(columns, index)}
            isToday={day === today}
            onPress={() => setSelectedDay(day === selectedDay ? null : day)}
          />
        ))}
        {selectedColumn ? (
          <Tooltip
            title={text.formatDay(selectedColumn.day, today)}
            message={selectedColumn.description}
            xFraction={(selectedIndex + 0.5) / columns.length}
            y={getValueY(getMaxBarValue(selectedColumn), ticks)}
          />
        ) : null}
      </View>
    </View>
  );
};

export default BarChart;
