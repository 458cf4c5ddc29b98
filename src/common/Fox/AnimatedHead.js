import Drawing from './Drawing';
import Layer from './Layer';
import Crown from './parts/Crown';
import Eyes from './parts/Eyes';
import Glasses from './parts/Glasses';
import Head from './parts/Head';

const NECK_PIVOT = {x: 100, y: 130};
const EYES_PIVOT = {x: 100, y: 90};

const AnimatedHead = ({appearance, motion}) => (
  <Layer placement={appearance.head} pivot={NECK_PIVOT} animation={motion.head}>
    <Drawing placement={appearance.head}>
      <Head />
      {appearance.hasCrown ? <Crown /> : null}
    </Drawing>
    <Layer
      placement={appearance.head}
      pivot={EYES_PIVOT}
      animation={motion.eyes}>
      <Drawing placement={appearance.head}>
        <Eyes shape={motion.eyeShape} />
      </Drawing>
    </Layer>
    {appearance.hasGlasses ? (
      <Drawing placement={appearance.head}>
        <Glasses />
      </Drawing>
    ) : null}
  </Layer>
);

export default AnimatedHead;
