import {Circle, G, Path, Rect} from 'react-native-svg';
import Badge from 'common/FoxScene/parts/Badge';
import SceneCard from 'common/FoxScene/SceneCard';
import {foxColors} from 'theme/palette';
import Page from './Page';
import Phone from './Phone';

const FOX = {stage: 3, x: 95, y: 74, size: 156};

const Stopwatch = () => (
  <G transform="translate(175 46)">
    <Rect
      x={-7}
      y={-33}
      width={14}
      height={10}
      rx={3}
      fill={foxColors.goldShade}
    />
    <Circle r={26} fill={foxColors.gold} />
    <Circle r={19} fill={foxColors.cream} />
    <Path d="M0 0V-15A15 15 0 0 1 13 7.5Z" fill={foxColors.fur} />
    <Circle r={3} fill={foxColors.brown} />
  </G>
);

const IntroScene = () => (
  <SceneCard fox={FOX}>
    <G
      fill="none"
      stroke={foxColors.cream}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path
        d="M70 76Q92 50 130 45M212 45Q250 48 272 66"
        strokeDasharray="0.5 8"
      />
      <Path d="M132 38L139 44L133 51M278 62L279 72L269 73" />
    </G>
    <Page transform="translate(58 134) rotate(-9) scale(0.64)" />
    <Stopwatch />
    <Phone transform="translate(294 134) rotate(9) scale(0.58)" />
    <Badge symbol="unlocked" x={316} y={182} scale={0.9} />
  </SceneCard>
);

export default IntroScene;
