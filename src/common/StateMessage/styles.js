import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: {width: '100%', maxWidth: 320, gap: spacing.sm},
  action: {minWidth: 200, maxWidth: '100%', paddingHorizontal: spacing.xxxl},
}));
