import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors}) => ({
  skeleton: {backgroundColor: colors.track},
}));
