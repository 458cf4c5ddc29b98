import Animated from 'react-native-reanimated';
import {radius} from 'theme/metrics';
import useAnimationStyle from 'theme/useAnimationStyle';
import useStyles from './styles';

const PULSE = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const Skeleton = ({
  width = '100%',
  height = 16,
  borderRadius = radius.sm,
  style,
}) => {
  const styles = useStyles();
  const pulse = useAnimationStyle(PULSE);

  return (
    <Animated.View
      aria-hidden
      style={[styles.skeleton, {width, height, borderRadius}, style, pulse]}
    />
  );
};

export default Skeleton;
