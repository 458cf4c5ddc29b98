import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, spacing}) => ({
  apple: {backgroundColor: colors.appleButton},
  google: {
    gap: spacing.md,
    backgroundColor: colors.googleButton,
    borderWidth: 1,
    borderColor: colors.googleButtonBorder,
  },
}));
