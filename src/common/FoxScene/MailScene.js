import {Circle, G, Path, Rect} from 'react-native-svg';
import {foxColors} from 'theme/palette';
import SceneCard from './SceneCard';

const FOX = {stage: 3, x: 164, y: 56, size: 176};
const DIGIT_X_POSITIONS = [-35, -21, -7, 7, 21, 35];

const SealedEnvelope = () => (
  <G transform="translate(104 118) rotate(-9)">
    <Rect
      x={-62}
      y={-42}
      width={124}
      height={84}
      rx={10}
      fill={foxColors.gold}
    />
    <Path
      d="M-59 39L0 -6L59 39Q56 42 52 42H-52Q-56 42 -59 39Z"
      fill={foxColors.goldShade}
    />
    <Path
      d="M-59 -39Q-56 -42 -52 -42H52Q56 -42 59 -39L7 10Q0 16 -7 10Z"
      fill={foxColors.cream}
    />
    <Circle cy={8} r={15} fill={foxColors.tail} />
    <Path d="M-7 15Q-9 0 7 1Q8 16 -7 15Z" fill={foxColors.cream} />
  </G>
);

const OpenEnvelope = () => (
  <G transform="translate(104 146) rotate(-6)">
    <Path
      d="M-62 -30L-7 -78Q0 -84 7 -78L62 -30V20H-62Z"
      fill={foxColors.goldShade}
    />
    <Rect
      x={-50}
      y={-72}
      width={100}
      height={96}
      rx={8}
      fill={foxColors.cream}
    />
    <Rect
      x={-22}
      y={-58}
      width={44}
      height={5}
      rx={2.5}
      fill={foxColors.leaf}
    />
    {DIGIT_X_POSITIONS.map(x => (
      <Circle key={x} cx={x} cy={-35} r={5} fill={foxColors.fur} />
    ))}
    <Path
      d="M-62 -30L0 8L62 -30V32Q62 42 52 42H-52Q-62 42 -62 32Z"
      fill={foxColors.gold}
    />
    <Path
      d="M-59 39L-7 2Q0 -3 7 2L59 39Q56 42 52 42H-52Q-56 42 -59 39Z"
      fill={foxColors.goldShade}
    />
  </G>
);

const MailScene = ({isOpen = false}) => (
  <SceneCard fox={FOX} glowX={112}>
    {isOpen ? <OpenEnvelope /> : <SealedEnvelope />}
  </SceneCard>
);

export default MailScene;
