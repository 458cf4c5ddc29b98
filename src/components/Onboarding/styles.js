import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, spacing}) => ({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: 6},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  reachedSegment: {backgroundColor: colors.accent},
  stepCount: {minWidth: 40, marginLeft: spacing.xs},
  introRow: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  suggestion: {flexGrow: 1},
  selectedSuggestion: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
  },
}));
