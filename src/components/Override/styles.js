import createThemedStyles from 'theme/createThemedStyles';

export const RING_SIZE = 224;

export default createThemedStyles(({colors, radius, spacing}) => ({
  quota: {gap: spacing.md},
  slots: {flexDirection: 'row', gap: spacing.sm},
  slot: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accentSurface,
    backgroundColor: colors.accentSurface,
  },
  usedSlot: {borderColor: colors.border, backgroundColor: colors.background},
  countdown: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  // The rotation starts the arc at the top.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
}));
