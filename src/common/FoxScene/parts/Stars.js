import {Path} from 'react-native-svg';
import useTheme from 'theme/useTheme';

const getStarPath = ({x, y, radius}) =>
  `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}` +
  `Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;

const Stars = ({stars}) => {
  const {colors} = useTheme();

  return <Path d={stars.map(getStarPath).join('')} fill={colors.heroStar} />;
};

export default Stars;
