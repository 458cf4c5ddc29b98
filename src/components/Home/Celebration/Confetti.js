import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const PARTICLE_COUNT = 32;
const PARTICLE_COLORS = ['gold', 'chart', 'chartEarned', 'streak', 'heroBadge'];

const getRandomBetween = (min, max) => min + Math.random() * (max - min);

const createTransform = (translateX, translateY, degrees) => [
  {translateX},
  {translateY},
  {rotate: `${Math.round(degrees)}deg`},
];

const createParticle = (_, index) => {
  const size = getRandomBetween(9, 16);
  return {
    color: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    style: {
      left: `${(index * 100) / PARTICLE_COUNT}%`,
      width: size,
      height: size,
      animationName: {
        '0%': {opacity: 1, transform: createTransform(0, 0, 0)},
        '75%': {opacity: 1},
        '100%': {
          opacity: 0,
          transform: createTransform(
            getRandomBetween(-70, 70),
            getRandomBetween(380, 700),
            getRandomBetween(-540, 540),
          ),
        },
      },
      animationDelay: getRandomBetween(100, 1100),
      animationDuration: getRandomBetween(1900, 3200),
      animationTimingFunction: 'ease-out',
    },
  };
};

const PARTICLES = Array.from({length: PARTICLE_COUNT}, createParticle);

/** Leaves that fall once over the whole screen and take no touches. */
const Confetti = () => {
  const {colors} = useTheme();
  const styles = useStyles();

  if (useReducedMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={styles.confetti}>
      {PARTICLES.map(({color, style}, index) => (
        <Animated.View
          key={index}
          style={[styles.particle, {backgroundColor: colors[color]}, style]}
        />
      ))}
    </View>
  );
};

export default Confetti;
