import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import useAnimationStyle from 'theme/useAnimationStyle';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: 600,
  transitionTimingFunction: 'ease-out',
};

/** `progress` is clamped between 0 and 1. Decorative without `aria-label`. */
const ProgressBar = ({
  progress,
  color = 'chart',
  trackColor = 'track',
  height = 8,
  'aria-label': label,
  style,
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const transition = useAnimationStyle(TRANSITION);
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.track,
        {height, backgroundColor: colors[trackColor]},
        style,
      ]}>
      <Animated.View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colors[color]},
          transition,
        ]}
      />
    </View>
  );
};

export default ProgressBar;
