import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  summary: {
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
}));
