import createThemedStyles from 'theme/createThemedStyles';

export default createThemedStyles(({radius}) => ({
  track: {borderRadius: radius.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radius.pill},
}));
