import {StyleSheet} from 'react-native';
import {spacing} from 'theme/metrics';

export default StyleSheet.create({
  heading: {marginVertical: 11},
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
  },
  text: {flex: 1, justifyContent: 'center', gap: spacing.sm},
});
