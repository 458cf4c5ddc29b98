import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const LEAF_ANGLES = [-52, -26, 0, 26, 52];

const Crown = () =>
  LEAF_ANGLES.map((angle, index) => (
    <Path
      key={angle}
      transform={`rotate(${angle} 100 60)`}
      d="M100 54C91 46 93 34 100 26C107 34 109 46 100 54Z"
      fill={index % 2 === 0 ? foxColors.leaf : foxColors.gold}
    />
  ));

export default Crown;
