import Animated from 'react-native-reanimated';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import useAnimationStyle from 'theme/useAnimationStyle';
import useTheme from 'theme/useTheme';

const RAY_COUNT = 12;
const RAY_ANGLES = Array.from(
  {length: RAY_COUNT},
  (_, index) => (index * 360) / RAY_COUNT,
);

const SPIN = {
  animationName: {
    from: {transform: [{rotate: '0deg'}]},
    to: {transform: [{rotate: '360deg'}]},
  },
  animationDuration: 24000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

const Rays = ({size}) => {
  const {colors} = useTheme();
  const spin = useAnimationStyle(SPIN);

  return (
    <Animated.View style={[{width: size, height: size}, spin]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient
            id="stageRays"
            cx="0"
            cy="0"
            fx="0"
            fy="0"
            r="100"
            gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.gold} stopOpacity="0.9" />
            <Stop offset="1" stopColor={colors.gold} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        {RAY_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M0 0L-13 -100H13Z"
            fill="url(#stageRays)"
            transform={`rotate(${angle})`}
          />
        ))}
      </Svg>
    </Animated.View>
  );
};

export default Rays;
