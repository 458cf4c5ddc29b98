import Svg, {Circle, Path} from 'react-native-svg';
import useTheme from 'theme/useTheme';

const LegendMarker = ({color, isDashed = false}) => {
  const {colors} = useTheme();

  return (
    <Svg aria-hidden width={isDashed ? 18 : 8} height={8}>
      {isDashed ? (
        <Path d="M0 4H18" stroke={colors[color]} strokeDasharray="4 3" />
      ) : (
        <Circle cx={4} cy={4} r={4} fill={colors[color]} />
      )}
    </Svg>
  );
};

export default LegendMarker;
