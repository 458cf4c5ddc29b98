import {useContext} from 'react';
import {useColorScheme} from 'react-native';
import {ColorSchemeContext} from './ThemeProvider';
import {darkTheme, lightTheme} from './themes';

/** Returns the system's theme, unless a ThemeProvider forces one. */
const useTheme = () => {
  const systemScheme = useColorScheme();
  const colorScheme = useContext(ColorSchemeContext) ?? systemScheme;
  return colorScheme === 'dark' ? darkTheme : lightTheme;
};

export default useTheme;
