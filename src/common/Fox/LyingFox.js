import AnimatedHead from './AnimatedHead';
import Drawing from './Drawing';
import Layer from './Layer';
import {LYING_MOODS} from './moods';
import CurledBody from './parts/CurledBody';
import CurledTail from './parts/CurledTail';

const GROUND_PIVOT = {x: 100, y: 176};
const TAIL_PIVOT = {x: 150, y: 156};

const LyingFox = ({appearance, mood}) => {
  const motion = LYING_MOODS[mood];

  return (
    <Layer
      placement={appearance.body}
      pivot={GROUND_PIVOT}
      animation={motion.figure}>
      <Drawing placement={appearance.body}>
        <CurledBody />
      </Drawing>
      <AnimatedHead appearance={appearance} motion={motion} />
      <Layer
        placement={appearance.body}
        pivot={TAIL_PIVOT}
        animation={motion.tail}>
        <Drawing placement={appearance.body}>
          <CurledTail />
        </Drawing>
      </Layer>
    </Layer>
  );
};

export default LyingFox;
