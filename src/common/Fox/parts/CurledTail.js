import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const CurledTail = () => (
  <>
    <Path
      d="M153 146C162 170 130 180 92 174C102 158 132 164 153 146Z"
      fill={foxColors.tail}
    />
    <Path
      d="M92 174C96 168 103 164 112 162L109 168L115 170L110 176Z"
      fill={foxColors.cream}
    />
  </>
);

export default CurledTail;
