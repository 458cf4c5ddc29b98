import {StyleSheet} from 'react-native';
import {darkTheme, lightTheme} from './themes';
import useTheme from './useTheme';

/** Creates one StyleSheet per theme, and returns a hook that selects one. */
const createThemedStyles = getStyles => {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));
  const useStyles = () => (useTheme().isDark ? darkStyles : lightStyles);
  return useStyles;
};

export default createThemedStyles;
