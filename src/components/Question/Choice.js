import {useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Card from 'common/Card/Card';
import Entrance from 'common/Entrance/Entrance';
import Icon from 'common/Icon/Icon';
import {TextBodyLarge, TextLabel} from 'common/Text/Text';
import {spacing} from 'theme/metrics';
import useAnimationStyle from 'theme/useAnimationStyle';
import useStyles from './styles';

const createOffset = translateX => ({transform: [{translateX}]});

const SHAKE = {
  animationName: {
    '0%': createOffset(0),
    '20%': createOffset(-10),
    '40%': createOffset(9),
    '60%': createOffset(-6),
    '80%': createOffset(4),
    '100%': createOffset(0),
  },
  animationDuration: 420,
  animationTimingFunction: 'ease-in-out',
};

const APPEARANCES = {
  neutral: {color: 'text'},
  correct: {color: 'positive', icon: 'check-circle'},
  incorrect: {color: 'danger', icon: 'close-circle'},
};

// One point is left over, so that pixel rounding cannot wrap the second column.
const getColumnWidth = windowWidth =>
  (windowWidth - 2 * spacing.xl - spacing.md - 1) / 2;

/** `status` is 'neutral', 'correct' or 'incorrect'. */
const Choice = ({letter, word, status, isCompact, disabled, onPress}) => {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const shake = useAnimationStyle(SHAKE);
  const {color, icon} = APPEARANCES[status];
  const markerSize = isCompact ? 24 : 32;

  return (
    <Animated.View
      style={[
        isCompact
          ? [styles.gridCell, {minWidth: getColumnWidth(width)}]
          : styles.listCell,
        status === 'incorrect' && shake,
      ]}>
      <Card
        aria-label={word}
        hasPadding={false}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.choice,
          isCompact && styles.compactChoice,
          styles[status],
        ]}>
        {icon ? (
          <Entrance animation="pop">
            <Icon name={icon} size={markerSize} color={color} />
          </Entrance>
        ) : (
          <View
            style={[styles.letter, {width: markerSize, height: markerSize}]}>
            <TextLabel color="textMuted" maxFontSizeMultiplier={1.25}>
              {letter}
            </TextLabel>
          </View>
        )}
        <TextBodyLarge
          color={color}
          style={[styles.word, isCompact && styles.compactChoiceText]}>
          {word}
        </TextBodyLarge>
      </Card>
    </Animated.View>
  );
};

export default Choice;
