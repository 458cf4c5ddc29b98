import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  intro: {gap: spacing.xs, paddingBottom: spacing.xs},
  icon: {marginBottom: spacing.md},
}));
