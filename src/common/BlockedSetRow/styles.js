import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius, spacing}) => ({
  error: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
}));
