import createThemedStyles from 'theme/createThemedStyles';

const STROKE_WIDTH = 4;

export default createThemedStyles(({colors, radius, spacing}) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    marginTop: spacing.xs,
    padding: spacing.lg,
  },
  preview: {
    flexGrow: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.cameraControl,
    overflow: 'hidden',
  },
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.cameraScrim,
  },
  overlay: {
    width: '100%',
    maxWidth: 264,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.cameraBackground,
  },
  scanLine: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 3,
    borderColor: colors.cameraShutter,
  },

  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radius.card,
    borderColor: colors.onCamera,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},

  // The margin cancels Screen's bottom padding, to sit close to the shutter.
  controls: {alignItems: 'center', gap: spacing.md, marginBottom: -spacing.lg},
  shutter: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    padding: 5,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.onCamera,
    borderRadius: radius.pill,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraShutter,
  },
  shutterPressed: {opacity: 0.8, transform: [{scale: 0.88}]},
  shutterDisabled: {opacity: 0.35},

  rejection: {gap: spacing.md, paddingBottom: 0},
}));
