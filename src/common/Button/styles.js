import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, sizes, spacing}) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  primary: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: {backgroundColor: colors.dangerSurface},
  text: {backgroundColor: colors.transparent},
  disabled: {backgroundColor: colors.track, borderColor: colors.track},
  pressed: {opacity: 0.8, transform: [{scale: 0.98}]},
  label: {flexShrink: 1},
}));
