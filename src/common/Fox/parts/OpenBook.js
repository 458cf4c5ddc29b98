import {Circle, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const OpenBook = () => (
  <>
    <Path
      d="M68 140Q86 137 100 147Q114 137 132 140V150H68Z"
      fill={foxColors.white}
    />
    <Path
      d="M63 144Q84 142 100 151Q116 142 137 144V173Q116 172 100 181Q84 172 63 173Z"
      fill={foxColors.green}
    />
    <Path
      d="M100 151Q116 142 137 144V173Q116 172 100 181Z"
      fill={foxColors.greenLight}
    />
    <Circle cx={63} cy={160} r={7.5} fill={foxColors.brown} />
    <Circle cx={137} cy={160} r={7.5} fill={foxColors.brown} />
  </>
);

export default OpenBook;
