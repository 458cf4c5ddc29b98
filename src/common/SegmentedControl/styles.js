import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, sizes, spacing}) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  pressed: {opacity: 0.6},
  segment: {
    flexGrow: 1,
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
