import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, spacing}) => ({
  section: {gap: spacing.sm},
  title: {marginTop: spacing.sm},
  card: {overflow: 'hidden'},
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
  footnote: {paddingHorizontal: spacing.lg},
}));
