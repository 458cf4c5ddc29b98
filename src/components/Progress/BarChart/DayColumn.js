import {Pressable, View} from 'react-native';
import {TextCaption} from 'common/Text/Text';
import useStyles, {MAX_AXIS_FONT_SCALE} from './styles';

/** The touch target over one day's bars, with the day's axis label, if any. */
const DayColumn = ({axisLabel, isToday, ...props}) => {
  const styles = useStyles();

  return (
    <Pressable role="button" {...props} style={styles.column}>
      {axisLabel ? (
        <View style={styles.dayLabelBox}>
          <TextCaption
            align="center"
            color={isToday ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={[styles.axisLabel, isToday && styles.todayLabel]}>
            {axisLabel}
          </TextCaption>
        </View>
      ) : null}
    </Pressable>
  );
};

export default DayColumn;
