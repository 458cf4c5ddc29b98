import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, spacing}) => ({
  durations: {flexDirection: 'row', gap: spacing.md},
  duration: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  premiumBadge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  timeLeftCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.heroUnlockedTop,
  },
  timeLeftText: {flex: 1},
  status: {marginBottom: spacing.lg},
  foxBackground: {borderRadius: radius.pill, backgroundColor: colors.heroGlow},
  fox: {top: -spacing.sm},
  sectionTitle: {marginTop: spacing.sm},
}));
