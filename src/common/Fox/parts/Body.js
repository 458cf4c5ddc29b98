import {Path, Rect} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const Body = () => (
  <>
    <Path
      d="M72 124C60 144 56 168 62 184H138C144 168 140 144 128 124Z"
      fill={foxColors.fur}
    />
    <Path
      d="M80 130C80 152 90 166 100 172C110 166 120 152 120 130Z"
      fill={foxColors.cream}
    />
    <Rect
      x={58}
      y={175}
      width={30}
      height={13}
      rx={6.5}
      fill={foxColors.brown}
    />
    <Rect
      x={112}
      y={175}
      width={30}
      height={13}
      rx={6.5}
      fill={foxColors.brown}
    />
  </>
);

export default Body;
