import {StyleSheet} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {VIEW_BOX_SIZE} from './stages';

const CENTER = VIEW_BOX_SIZE / 2;

const getTransform = ({x, y, scale, rotation}) =>
  `translate(${x} ${y}) scale(${scale}) rotate(${rotation} ${CENTER} ${CENTER})`;

/** An Svg that fills its parent and draws its children at `placement`. */
const Drawing = ({placement, children}) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
    style={StyleSheet.absoluteFill}>
    <G transform={placement && getTransform(placement)}>{children}</G>
  </Svg>
);

export default Drawing;
