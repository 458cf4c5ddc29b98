import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(
  ({colors, fonts, radius, sizes, spacing}) => ({
    fill: {flex: 1},
    companion: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    avatar: {
      padding: spacing.xs,
      borderRadius: radius.lg,
      backgroundColor: colors.positiveSurface,
    },
    upgrade: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingRight: spacing.md,
      backgroundColor: colors.heroUnlockedTop,
    },
    upgradePressed: {backgroundColor: colors.heroUnlockedBottom},
    goalField: {gap: spacing.sm},
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
    },
    stepButton: {width: sizes.control, height: sizes.control},
    goalInput: {
      width: 132,
      minHeight: 84,
      padding: 0,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: fonts.semiBold,
      fontSize: 44,
      includeFontPadding: false,
      textAlign: 'center',
    },
    invalidInput: {borderColor: colors.danger},
    goalFeedback: {
      minHeight: spacing.xxxl,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.xs,
    },
    goalError: {flexShrink: 1},
  }),
);
