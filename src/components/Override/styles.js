import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, spacing}) => ({
  quota: {gap: spacing.md},
  slots: {flexDirection: 'row', gap: spacing.sm},
  slot: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accentSurface,
    backgroundColor: colors.accentSurface,
  },
  usedSlot: {borderColor: colors.border, backgroundColor: colors.background},
  countdown: {alignSelf: 'center', marginVertical: spacing.sm},
}));
