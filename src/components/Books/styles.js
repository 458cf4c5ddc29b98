import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, spacing}) => ({
  list: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  listHeader: {paddingBottom: spacing.md},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    padding: 1,
  },
  // The padding absorbs the wider border, so selection moves no content.
  currentCard: {padding: 0, borderWidth: 2, borderColor: colors.accent},
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: {opacity: 0.6},
  lockedCover: {opacity: 0.5},
  details: {flex: 1},
  status: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  editButton: {marginRight: spacing.xs},
}));
