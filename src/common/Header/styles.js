import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({sizes, spacing}) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  right: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
}));
