import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export default StyleSheet.create({
  summary: {gap: spacing.md},
  streaks: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  streak: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  narrowStreak: {gap: 6, paddingLeft: spacing.sm, paddingRight: 0},
  streakText: {flex: 1},
  narrowCaption: {fontSize: 12},
  emptyScene: {alignSelf: 'stretch', height: 168},
});
