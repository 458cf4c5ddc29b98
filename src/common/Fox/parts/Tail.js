import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const Tail = () => (
  <>
    <Path
      d="M126 184C166 192 198 164 188 112C160 116 138 140 126 162Z"
      fill={foxColors.tail}
    />
    <Path
      d="M188 112C176 114 165 119 156 127L166 131L165 141L176 139L180 149L190 141C190.5 132 190 122 188 112Z"
      fill={foxColors.cream}
    />
  </>
);

export default Tail;
