import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, sizes, spacing}) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  wideTarget: {flexGrow: 1},
  pressed: {opacity: 0.6},
  segment: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  selected: {backgroundColor: colors.surfaceRaised},
  label: {flexShrink: 1},
}));
