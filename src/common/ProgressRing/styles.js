import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  // A circle's stroke starts at three o'clock.
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
