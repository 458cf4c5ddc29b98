import AnimatedHead from './AnimatedHead';
import AnimatedTails from './AnimatedTails';
import Drawing from './Drawing';
import Layer from './Layer';
import {SITTING_MOODS} from './moods';
import Body from './parts/Body';
import OpenBook from './parts/OpenBook';
import Scarf from './parts/Scarf';

const GROUND_PIVOT = {x: 100, y: 188};

const SittingFox = ({appearance, mood}) => {
  const motion = SITTING_MOODS[mood];

  return (
    <Layer
      placement={appearance.body}
      pivot={GROUND_PIVOT}
      animation={motion.figure}>
      <AnimatedTails appearance={appearance} motion={motion} />
      <Drawing placement={appearance.body}>
        <Body />
        {appearance.hasScarf ? <Scarf /> : null}
      </Drawing>
      <AnimatedHead appearance={appearance} motion={motion} />
      {appearance.hasOpenBook ? (
        <Drawing placement={appearance.body}>
          <OpenBook />
        </Drawing>
      ) : null}
    </Layer>
  );
};

export default SittingFox;
