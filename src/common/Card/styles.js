import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, spacing}) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  padded: {padding: spacing.lg},
  // The padding absorbs the wider border, so selection moves no content.
  selected: {
    backgroundColor: colors.accentSurface,
    borderWidth: 2,
    borderColor: colors.accent,
    padding: spacing.lg - 1,
  },
  pressed: {opacity: 0.8, transform: [{scale: 0.985}]},
}));
