import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
}));
