import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export default StyleSheet.create({
  hero: {flexGrow: 1},
  appName: {marginTop: spacing.sm},
  scene: {flexGrow: 1, minHeight: 72},
  hill: {position: 'absolute', bottom: 0, width: '100%', height: '11%'},
  content: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  compactContent: {gap: spacing.sm, paddingTop: spacing.sm},
  actions: {gap: spacing.md},
  compactActions: {gap: spacing.sm},
  links: {paddingHorizontal: spacing.md, paddingTop: spacing.xs},
  strictMode: {alignSelf: 'center', marginTop: spacing.sm},
});
