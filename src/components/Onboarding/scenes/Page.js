import {G, Path, Rect} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const TEXT_PATH = [
  'M-12 -48H22M-12 -36H38',
  'M-38 -22H38M-38 -10H38M-38 2H10',
  'M-28 18H38M-38 30H38M-38 42H38M-38 54H0',
].join('');

/** A printed page of 104 by 140 units, centred on the origin of `transform`. */
const Page = props => (
  <G {...props}>
    <Path
      d="M-44 -70H32L52 -50V62Q52 70 44 70H-44Q-52 70 -52 62V-62Q-52 -70 -44 -70Z"
      fill={foxColors.cream}
    />
    <Path d="M32 -70L52 -50H38Q32 -50 32 -56Z" fill={foxColors.cheek} />
    <Rect x={-40} y={-52} width={20} height={20} rx={4} fill={foxColors.fur} />
    <Path
      d={TEXT_PATH}
      stroke={foxColors.brown}
      strokeOpacity={0.28}
      strokeWidth={4}
      strokeLinecap="round"
    />
  </G>
);

export default Page;
