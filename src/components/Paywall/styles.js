import createThemedStyles from 'theme/createThemedStyles';

export const PLAN_HEIGHT = 68;

export default createThemedStyles(({colors, spacing}) => ({
  header: {backgroundColor: colors.heroUnlockedTop},
  hero: {alignItems: 'center'},
  // Fills the gap under the header while iOS bounces the scroll view.
  overscrollBackground: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colors.heroUnlockedTop,
  },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  benefits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  benefit: {flexGrow: 1, alignItems: 'center', gap: spacing.sm},
  plans: {gap: spacing.sm},
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  planBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  planName: {maxWidth: '100%', gap: 2, marginRight: spacing.sm},
  saving: {paddingHorizontal: spacing.sm, paddingVertical: 1},
  price: {maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end'},
  plansUnavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  twoPlanHeight: {minHeight: 2 * PLAN_HEIGHT + spacing.sm},
  notice: {paddingVertical: spacing.md},
}));
