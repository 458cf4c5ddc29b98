import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export default StyleSheet.create({
  scene: {flexGrow: 1, minHeight: 112, maxHeight: 340},
  collapsibleScene: {minHeight: 0, maxHeight: 280},
  introduction: {gap: spacing.sm, paddingVertical: spacing.sm},
  compactIntroduction: {gap: spacing.xs},
});
