import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius}) => ({
  halo: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  outerCircle: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    opacity: 0.42,
  },
  innerCircle: {
    width: '81%',
    height: '81%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
