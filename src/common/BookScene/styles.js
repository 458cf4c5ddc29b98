import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  scene: {alignSelf: 'stretch', height: 168},
  cover: {
    position: 'absolute',
    right: '50%',
    bottom: 12,
    transform: [{translateX: -6}, {rotate: '-4deg'}],
  },
});
