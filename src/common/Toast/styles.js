import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, sizes, spacing}) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  pressed: {transform: [{scale: 0.98}]},
  success: {backgroundColor: colors.positive},
  error: {backgroundColor: colors.danger},
  info: {backgroundColor: colors.inverseSurface},
  message: {flexShrink: 1},
}));
