import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, fonts, radius, spacing}) => ({
  email: {color: colors.text, fontFamily: fonts.semiBold},
  cells: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
  cell: {
    flex: 1,
    maxWidth: 56,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  activeCell: {borderWidth: 2, borderColor: colors.positive},
  invalidCell: {
    backgroundColor: colors.dangerSurface,
    borderColor: colors.danger,
  },
  caret: {
    width: 2,
    height: 26,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS sends no touches to a view with an opacity below 0.01.
    opacity: 0.02,
    color: colors.transparent,
    // Keeps the text narrow, so that a tap puts the cursor at its end.
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  status: {
    minHeight: 20,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  statusText: {flexShrink: 1},
  error: {minHeight: 20, justifyContent: 'center'},
}));
