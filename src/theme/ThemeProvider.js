import {createContext} from 'react';

export const ColorSchemeContext = createContext(undefined);

/** Forces `colorScheme` ('light' or 'dark') on its descendants. */
const ThemeProvider = ({colorScheme, children}) => (
  <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
);

export default ThemeProvider;
