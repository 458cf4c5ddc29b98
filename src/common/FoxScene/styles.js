import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, isDark, radius}) => ({
  // The overlap hides a seam of sky below the ground at fractional heights.
  scene: {flex: 1, marginBottom: -1},
  fox: {position: 'absolute'},
  card: {
    flex: 1,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  hidden: {opacity: 0},
}));
