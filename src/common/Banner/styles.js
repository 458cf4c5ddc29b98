import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  body: {flex: 1, gap: spacing.md},
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
  },
}));
