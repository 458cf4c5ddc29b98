import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, radius, sizes}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: {backgroundColor: colors.accent},
  plain: {backgroundColor: colors.transparent},
  disabled: {opacity: 0.4},
  pressed: {opacity: 0.7, transform: [{scale: 0.94}]},
}));
