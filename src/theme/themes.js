import {radius, sizes, spacing} from './metrics';
import {darkColors, lightColors} from './palette';
import {fonts, typography} from './typography';

const sharedTokens = {fonts, typography, spacing, radius, sizes};

export const lightTheme = {...sharedTokens, isDark: false, colors: lightColors};

export const darkTheme = {...sharedTokens, isDark: true, colors: darkColors};
