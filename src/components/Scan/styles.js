import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, sizes, spacing}) => ({
  selector: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraControl,
  },
  selectorTitle: {flexShrink: 1},
  pressed: {opacity: 0.7},

  cooldown: {alignItems: 'center', gap: spacing.xs},
  ring: {marginBottom: spacing.xs},
}));
