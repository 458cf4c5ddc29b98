import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, spacing}) => ({
  list: {paddingHorizontal: spacing.xl, paddingTop: spacing.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
  },
  headingTitle: {flexGrow: 1},
  swipeable: {marginTop: spacing.sm, borderRadius: radius.card},
  row: {overflow: 'hidden'},
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 1,
    marginLeft: spacing.sm,
    marginRight: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  footer: {paddingTop: spacing.md},
}));
