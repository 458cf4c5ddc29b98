import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius, spacing}) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
  },
  label: {flexShrink: 1},
}));
