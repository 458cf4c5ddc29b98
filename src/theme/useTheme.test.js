import {renderHook} from '@testing-library/react-native';
import ThemeProvider from './ThemeProvider';
import {darkTheme, lightTheme} from './themes';
import useTheme from './useTheme';

const DarkProvider = props => <ThemeProvider colorScheme="dark" {...props} />;

test('returns the light theme on a light system', () => {
  const {result} = renderHook(useTheme);

  expect(result.current).toBe(lightTheme);
});

test('returns the theme that a provider forces', () => {
  const {result} = renderHook(useTheme, {wrapper: DarkProvider});

  expect(result.current).toBe(darkTheme);
});
