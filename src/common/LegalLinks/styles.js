import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme/metrics';

export default StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  text: {textDecorationLine: 'underline'},
  pressed: {opacity: 0.6},
});
