import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius, spacing}) => ({
  milestones: {alignItems: 'center'},
  milestone: {flexDirection: 'row', alignItems: 'center', gap: 6},
  milestoneText: {flexShrink: 1},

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
