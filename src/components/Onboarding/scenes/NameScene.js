import {G, Path} from 'react-native-svg';
import SceneCard from 'common/FoxScene/SceneCard';
import {foxColors} from 'theme/palette';

const FOX = {stage: 0, x: 35, y: -42, size: 280};

const Sprout = ({transform}) => (
  <G transform={transform}>
    <Path
      d="M0 0V-22"
      stroke={foxColors.greenLight}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Path d="M0 -10Q-18 -10 -18 -28Q0 -28 0 -10Z" fill={foxColors.greenLight} />
    <Path d="M0 -18Q0 -40 20 -40Q20 -18 0 -18Z" fill={foxColors.leaf} />
  </G>
);

const NameScene = ({isNamed}) => (
  <SceneCard fox={{...FOX, mood: isNamed ? 'happy' : 'sleeping'}}>
    <Path
      d="M284 26A24 24 0 1 0 308 60A21 21 0 0 1 284 26Z"
      fill={foxColors.gold}
    />
    <Sprout transform="translate(52 222)" />
    <Sprout transform="translate(298 222) scale(-0.75 0.75)" />
  </SceneCard>
);

export default NameScene;
