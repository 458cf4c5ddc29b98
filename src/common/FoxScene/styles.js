import {StyleSheet} from 'react-native';
import {radius} from 'theme/metrics';

export default StyleSheet.create({
  // The overlap hides a seam of sky below the ground at fractional heights.
  scene: {flex: 1, marginBottom: -1},
  fox: {position: 'absolute'},
  card: {flex: 1, borderRadius: radius.sheet, overflow: 'hidden'},
  hidden: {opacity: 0},
});
