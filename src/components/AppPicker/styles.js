import createThemedStyles from 'theme/createThemedStyles';

export const APP_ICON_SIZE = 36;

export default createThemedStyles(({colors, radius, spacing}) => ({
  search: {
    marginHorizontal: spacing.xl,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  list: {paddingHorizontal: spacing.xl},
  notice: {marginBottom: spacing.md},
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  groupRow: {borderBottomWidth: 1, borderColor: colors.border},
  appIcon: {width: APP_ICON_SIZE, height: APP_ICON_SIZE},
  emptyIllustration: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.positiveSurface,
  },
  footnote: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  saveBar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  selectedCount: {flex: 1},
  saveButton: {minWidth: '42%'},
  skeleton: {flex: 1, gap: spacing.md, overflow: 'hidden'},
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
