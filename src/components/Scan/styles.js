import createThemedStyles from 'theme/createThemedStyles';

export const RING_SIZE = 88;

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
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  // A circle's stroke starts at three o'clock.
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
}));
