import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors, sizes, spacing}) => ({
  fill: {flex: 1},
  wordmark: {fontSize: 24, lineHeight: 32},
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },

  stats: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  statCell: {flexGrow: 1},
  statCard: {flexGrow: 1, paddingBottom: spacing.md},
  highlightedCard: {
    borderColor: colors.positive,
    backgroundColor: colors.positiveSurface,
  },
  statValue: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  statGraphic: {height: 24, justifyContent: 'center'},
  // The glyph is narrower than its box, and seven boxes exceed a 320-point screen.
  flame: {marginHorizontal: -spacing.xs},

  link: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  linkPressed: {opacity: 0.6},
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  linkLabel: {flexShrink: 1, fontSize: 14},
}));
