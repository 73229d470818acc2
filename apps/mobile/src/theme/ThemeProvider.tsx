import { useEffect, type PropsWithChildren } from 'react';
import { Appearance as SystemAppearance, useColorScheme } from 'react-native';

import { ThemeContext, THEMES } from './theme';

type Appearance = 'system' | 'light' | 'dark';

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // The keyboard, switches and system sheets follow the native colour scheme, not the context.
  useEffect(() => {
    if (appearance === 'system') {
      return;
    }
    SystemAppearance.setColorScheme(appearance);
    return () => SystemAppearance.setColorScheme('unspecified');
  }, [appearance]);

  return (
    <ThemeContext value={colorScheme === 'dark' ? THEMES.dark : THEMES.light}>
      {children}
    </ThemeContext>
  );
}
