import {Circle, G} from 'react-native-svg';
import useTheme from 'theme/useTheme';

const Glow = ({x, y, radius}) => {
  const {colors} = useTheme();

  return (
    <G fill={colors.heroGlow}>
      <Circle cx={x} cy={y} r={radius} opacity={0.5} />
      <Circle cx={x} cy={y} r={radius * 0.75} />
    </G>
  );
};

export default Glow;
