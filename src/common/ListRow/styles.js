import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, sizes, spacing}) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
  chevron: {marginHorizontal: -spacing.xs},
}));
