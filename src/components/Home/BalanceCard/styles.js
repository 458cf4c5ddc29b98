import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, fonts, radius, spacing}) => ({
  card: {
    borderRadius: radius.sheet,
    backgroundColor: colors.heroHillNear,
    overflow: 'hidden',
  },
  scene: {paddingTop: spacing.xl, paddingHorizontal: spacing.xl},
  star: {position: 'absolute'},
  // Overlaps the footer, so that pixel rounding leaves no seam.
  hill: {position: 'absolute', right: 0, bottom: -1, left: 0, height: 50},
  glow: {
    position: 'absolute',
    right: spacing.sm,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.heroGlow,
  },

  lockPill: {alignSelf: 'flex-start', maxWidth: '100%'},
  companionRow: {flexDirection: 'row'},
  caption: {flex: 1, marginTop: -spacing.xs, fontSize: 14, lineHeight: 20},
  fox: {
    alignSelf: 'flex-end',
    marginTop: -spacing.xl,
    marginRight: -spacing.md,
  },
  foxPressed: {transform: [{scale: 0.96}]},
  foxGrowth: {transformOrigin: '50% 94%'},

  footer: {
    minHeight: 52,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.heroHillNear,
  },
  stageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stageName: {flexShrink: 1, fontFamily: fonts.semiBold},
}));
