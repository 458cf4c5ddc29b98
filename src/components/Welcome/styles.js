import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme/metrics';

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
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  legalLink: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  legalText: {textDecorationLine: 'underline'},
  pressed: {opacity: 0.6},
});
