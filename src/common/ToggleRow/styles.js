import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius}) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: {backgroundColor: colors.accent},
  disabled: {opacity: 0.5},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.toggleThumb,
    transform: [{translateX: 0}],
  },
  thumbOn: {transform: [{translateX: 20}]},
}));
