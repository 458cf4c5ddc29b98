import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  field: {marginBottom: spacing.xs},
  icon: {marginRight: spacing.md},
}));
