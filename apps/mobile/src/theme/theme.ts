import { createContext, use } from 'react';

import {
  DARK_COLORS,
  DARK_ELEVATED_COLORS,
  LIGHT_COLORS,
  LIGHT_ELEVATED_COLORS,
  type Colors,
} from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const THEMES = {
  light: { colors: LIGHT_COLORS, isDark: false },
  dark: { colors: DARK_COLORS, isDark: true },
  lightElevated: { colors: LIGHT_ELEVATED_COLORS, isDark: false },
  darkElevated: { colors: DARK_ELEVATED_COLORS, isDark: true },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
