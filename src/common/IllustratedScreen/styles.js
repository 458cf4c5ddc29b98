import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export default StyleSheet.create({
  scene: {flexGrow: 1, minHeight: 112, maxHeight: 356},
  collapsibleScene: {minHeight: 0, maxHeight: 280},
  sceneMargin: {marginBottom: spacing.md},
});
