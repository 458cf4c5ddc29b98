import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius, spacing}) => ({
  ribbon: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  ribbonText: {flexShrink: 1},

  confetti: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  particle: {
    position: 'absolute',
    top: -spacing.xxl,
    borderTopLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
}));
