import Animated from 'react-native-reanimated';
import useAnimationStyle from 'theme/useAnimationStyle';

const createEntrance = (durationMs, keyframes) => ({
  animationName: keyframes,
  animationDuration: durationMs,
  animationTimingFunction: 'ease-out',
});

const ANIMATIONS = {
  fade: createEntrance(150, {from: {opacity: 0}, to: {opacity: 1}}),
  pop: createEntrance(450, {
    '0%': {opacity: 0.4, transform: [{scale: 0.7}]},
    '55%': {opacity: 1, transform: [{scale: 1.08}]},
    '100%': {opacity: 1, transform: [{scale: 1}]},
  }),
  slide: createEntrance(280, {
    from: {opacity: 0, transform: [{translateX: 20}]},
    to: {opacity: 1, transform: [{translateX: 0}]},
  }),
};

/**
 * Plays `animation` ('fade', 'pop' or 'slide') on mount, and when `isEnabled`
 * becomes true. Reduce Motion replaces each with the fade.
 */
const Entrance = ({animation = 'fade', isEnabled = true, style, ...props}) => {
  const animationStyle =
    useAnimationStyle(ANIMATIONS[animation]) ?? ANIMATIONS.fade;

  return (
    <Animated.View {...props} style={[style, isEnabled && animationStyle]} />
  );
};

export default Entrance;
