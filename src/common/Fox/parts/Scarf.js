import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const Scarf = () => (
  <>
    <Path
      d="M66 124Q100 138 134 124L137 136Q100 152 63 136Z"
      fill={foxColors.gold}
    />
    <Path d="M68 130L44 140L50 152L72 139Z" fill={foxColors.goldShade} />
  </>
);

export default Scarf;
