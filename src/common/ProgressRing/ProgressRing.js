import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import useTheme from 'theme/useTheme';
import styles from './styles';

/** A ring around `children`, filled clockwise to `progress` (0 to 1). */
const ProgressRing = ({
  progress,
  size,
  strokeWidth,
  color = 'positive',
  trackColor = 'track',
  style,
  children,
  ...props
}) => {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  return (
    <View {...props} style={[styles.ring, {width: size, height: size}, style]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeDasharray={[circumference * progress, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default ProgressRing;
