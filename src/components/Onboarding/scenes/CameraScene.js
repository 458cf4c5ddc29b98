import {G, Path, Rect} from 'react-native-svg';
import Badge from 'common/FoxScene/parts/Badge';
import SceneCard from 'common/FoxScene/SceneCard';
import {foxColors} from 'theme/palette';
import Page from './Page';

const FOX = {stage: 4, x: 178, y: 68, size: 164};
const VIEWFINDER_PATH = [
  'M-68 -62V-72Q-68 -84 -56 -84H-46',
  'M68 -62V-72Q68 -84 56 -84H46',
  'M-68 62V72Q-68 84 -56 84H-46',
  'M68 62V72Q68 84 56 84H46',
].join('');

const CameraScene = ({isDenied = false}) => (
  <SceneCard fox={FOX} glowX={110}>
    <G transform="translate(106 116)">
      <G opacity={isDenied ? 0.45 : 1}>
        <Page transform="rotate(-3)" />
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={foxColors.gold}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      {isDenied ? (
        <Badge symbol="alert" x={0} y={0} scale={1.6} />
      ) : (
        <G fill={foxColors.fur}>
          <Rect x={-52} y={-16} width={104} height={26} opacity={0.16} />
          <Rect x={-66} y={8} width={132} height={4} rx={2} />
        </G>
      )}
    </G>
  </SceneCard>
);

export default CameraScene;
