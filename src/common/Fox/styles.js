import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  fox: {pointerEvents: 'none'},
  mirrored: {transform: [{scaleX: -1}]},
});
