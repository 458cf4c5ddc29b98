import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  error: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  message: {flexShrink: 1},
}));
