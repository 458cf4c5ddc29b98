import {Ellipse, G, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';
import Ear from './Ear';

const Head = () => (
  <>
    <Ear />
    <G transform="translate(200 0) scale(-1 1)">
      <Ear />
    </G>
    <Path
      d="M100 46C130 46 150 62 156 86C158 94 164 100 169 103C160 124 132 136 100 136C68 136 40 124 31 103C36 100 42 94 44 86C50 62 70 46 100 46Z"
      fill={foxColors.fur}
    />
    <Path
      d="M31 103C52 96 80 98 100 114C120 98 148 96 169 103C160 124 132 136 100 136C68 136 40 124 31 103Z"
      fill={foxColors.cream}
    />
    <Ellipse cx={60} cy={110} rx={8} ry={5} fill={foxColors.cheek} />
    <Ellipse cx={140} cy={110} rx={8} ry={5} fill={foxColors.cheek} />
    <Path d="M93 109q7-4 14 0q0 6-7 8q-7-2-7-8Z" fill={foxColors.brown} />
    <Path
      d="M91 121q5 5 9-2q4 7 9 2"
      fill="none"
      stroke={foxColors.brown}
      strokeWidth={2.2}
      strokeLinecap="round"
    />
  </>
);

export default Head;
