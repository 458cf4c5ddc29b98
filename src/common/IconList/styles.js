import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  list: {gap: spacing.md},
  item: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
