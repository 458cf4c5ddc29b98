import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import useTheme from './useTheme';

/** Returns the current theme in the shape that NavigationContainer takes. */
const useNavigationTheme = () => {
  const {colors, isDark} = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
};

export default useNavigationTheme;
