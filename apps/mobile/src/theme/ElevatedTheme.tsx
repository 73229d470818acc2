import type { PropsWithChildren } from 'react';

import { ThemeContext, THEMES, useTheme } from './theme';

/** Provides the palette for the content of a sheet or dialog. */
export function ElevatedTheme({ children }: PropsWithChildren) {
  const { isDark } = useTheme();
  return (
    <ThemeContext value={isDark ? THEMES.darkElevated : THEMES.lightElevated}>
      {children}
    </ThemeContext>
  );
}
