import createThemedStyles from 'theme/createThemedStyles';

const UNDERLINE_WIDTH = 2;
const BLANK_INSET = 3;

export default createThemedStyles(({colors, radius, spacing}) => ({
  // The fox's feet overlap the card below.
  promptRow: {flexDirection: 'row', alignItems: 'flex-end', zIndex: 1},
  prompt: {flex: 1, paddingBottom: spacing.md},
  fox: {transform: [{translateY: '7%'}]},
  grow: {flexGrow: 1},
  card: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  regularCard: {marginBottom: spacing.md, padding: spacing.xxl},

  words: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap'},
  word: {flexShrink: 1},
  smallWord: {fontSize: 18, lineHeight: 28},
  blank: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: BLANK_INSET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    borderBottomWidth: UNDERLINE_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  solvedBlank: {
    borderColor: colors.positive,
    backgroundColor: colors.positiveSurface,
  },
  // Cancels the blank's inset and underline, to keep the sentence's baseline.
  blankText: {
    flexShrink: 0,
    marginTop: -BLANK_INSET,
    marginBottom: -UNDERLINE_WIDTH,
  },

  paragraph: {gap: spacing.xs, paddingVertical: spacing.xs},
  barRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  bar: {height: 10, borderRadius: radius.pill, backgroundColor: colors.track},
  leadingBar: {flex: 2},
  trailingBar: {flex: 3},
  lastBar: {width: '70%'},
  recallBlank: {height: 28},

  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  listCell: {width: '100%'},
  // Two to a row, unless a word needs the row to itself.
  gridCell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
  choice: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactChoice: {
    minHeight: 52,
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
  },
  compactChoiceText: {fontSize: 15},
  correct: {
    borderColor: colors.positive,
    backgroundColor: colors.positiveSurface,
  },
  incorrect: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },

  resultHalo: {
    width: 216,
    height: 216,
    alignItems: 'center',
    paddingTop: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.positiveSurface,
  },
}));
