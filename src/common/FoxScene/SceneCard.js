import {useState} from 'react';
import {View} from 'react-native';
import FoxScene from './FoxScene';
import Forest from './parts/Forest';
import Glow from './parts/Glow';
import Stars from './parts/Stars';
import Sky from './Sky';
import useStyles from './styles';

const VIEW_BOX = {width: 350, height: 240};
const MIN_VISIBLE_HEIGHT = 72;
const STARS = [
  {x: 26, y: 34, radius: 6},
  {x: 322, y: 22, radius: 5},
  {x: 334, y: 84, radius: 3},
  {x: 84, y: -14, radius: 4},
  {x: 262, y: -26, radius: 7},
  {x: 36, y: -56, radius: 4},
  {x: 178, y: -62, radius: 3},
  {x: 316, y: -70, radius: 4},
  {x: 118, y: -84, radius: 7},
  {x: 232, y: -92, radius: 3},
  {x: 206, y: -12, radius: 3},
  {x: -48, y: 70, radius: 5},
  {x: -104, y: 30, radius: 6},
  {x: 398, y: 56, radius: 7},
  {x: 452, y: 96, radius: 4},
];

/** A FoxScene in the night forest, 350 by 240 units with the ground at y = 220. */
const SceneCard = ({fox, glowX = VIEW_BOX.width / 2, children}) => {
  const styles = useStyles();
  const [isTooSmall, setIsTooSmall] = useState(false);

  return (
    <View
      onLayout={({nativeEvent}) =>
        setIsTooSmall(nativeEvent.layout.height < MIN_VISIBLE_HEIGHT)
      }
      style={[styles.card, isTooSmall && styles.hidden]}>
      <Sky />
      <FoxScene viewBox={VIEW_BOX} fox={fox}>
        <Glow x={glowX} y={128} radius={116} />
        <Stars stars={STARS} />
        <Forest />
        {children}
      </FoxScene>
    </View>
  );
};

export default SceneCard;
