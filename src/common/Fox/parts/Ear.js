import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const Ear = () => (
  <>
    <Path
      d="M50 80C42 56 43 32 51 18C70 22 86 38 92 54Z"
      fill={foxColors.fur}
    />
    <Path
      d="M51 18C47 25 45 33 44.5 42C52 34 60 29 69 26C63 22 57 19.3 51 18Z"
      fill={foxColors.brown}
    />
    <Path
      d="M57 64C54 55 54 46 56 39C64 41 72 47 76 53Z"
      fill={foxColors.cream}
    />
  </>
);

export default Ear;
