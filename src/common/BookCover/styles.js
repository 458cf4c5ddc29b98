import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({colors}) => ({
  cover: {
    flexDirection: 'row',
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    overflow: 'hidden',
  },
  spine: {width: '12%', backgroundColor: colors.coverSpine},
  front: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
