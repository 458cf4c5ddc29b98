import {StyleSheet} from 'react-native';
import {typography} from 'theme/typography';

export default StyleSheet.create({
  ...typography,
  text: {includeFontPadding: false},
});
