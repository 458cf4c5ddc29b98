import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import useAnimationStyle from 'theme/useAnimationStyle';
import {VIEW_BOX_SIZE} from './stages';

const toPercentage = coordinate =>
  `${Math.round((coordinate / VIEW_BOX_SIZE) * 100)}%`;

const getTransformOrigin = ({x, y, scale}, pivot) =>
  `${toPercentage(x + pivot.x * scale)} ${toPercentage(y + pivot.y * scale)}`;

/** Runs `animation` around `pivot`, a point in the part's own coordinates. */
const Layer = ({placement, pivot, animation, children}) => {
  const animationStyle = useAnimationStyle(animation);
  const transformOrigin = getTransformOrigin(placement, pivot);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, {transformOrigin}, animationStyle]}>
      {children}
    </Animated.View>
  );
};

export default Layer;
