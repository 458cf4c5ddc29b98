import Badge from 'common/FoxScene/parts/Badge';
import SceneCard from 'common/FoxScene/SceneCard';
import Phone from './Phone';

const FOX = {stage: 3, x: 168, y: 62, size: 170};

const AppsScene = ({isHappy}) => (
  <SceneCard fox={{...FOX, mood: isHappy ? 'happy' : 'idle'}} glowX={112}>
    <Phone transform="translate(108 122) rotate(-6) scale(1.08)">
      <Badge symbol="locked" x={-8} y={-30} scale={0.66} />
      <Badge symbol="locked" x={34} y={12} scale={0.66} />
      <Badge symbol="locked" x={-8} y={54} scale={0.66} />
    </Phone>
  </SceneCard>
);

export default AppsScene;
