import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
  paddedBody: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
