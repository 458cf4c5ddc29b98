import createThemedStyles from 'theme/createThemedStyles';

export const FOX_SIZE = 128;

export default createThemedStyles(({colors, radius, spacing}) => ({
  growth: {gap: spacing.sm, paddingTop: spacing.md},
  growthText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  stage: {flexGrow: 1, flexBasis: '40%', padding: spacing.sm},
  wideStage: {flexBasis: '100%'},
  // The padding absorbs the wider border, so the columns stay aligned.
  currentStage: {
    padding: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  portrait: {
    alignItems: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.positiveSurface,
  },
  badge: {position: 'absolute', top: spacing.xs, right: spacing.xs},
}));
