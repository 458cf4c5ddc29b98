import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(
  ({colors, fonts, radius, sizes, spacing, typography}) => ({
    field: {gap: 6},
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radius.lg,
    },
    // The padding absorbs the wider border, so focus moves no content.
    focused: {
      padding: spacing.xs - 1,
      borderWidth: 2,
      borderColor: colors.positive,
      outlineWidth: 3,
      outlineStyle: 'solid',
      outlineColor: colors.positiveSurface,
    },
    invalid: {borderColor: colors.danger, outlineColor: colors.dangerSurface},
    icon: {marginLeft: spacing.md},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.bodyLarge.fontSize,
      includeFontPadding: false,
      // The enclosing box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
