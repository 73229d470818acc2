import { applyOpacity, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'destructive';

export function useToneColors(tone: Tone): { foreground: ColorName; backgroundColor: string } {
  const { colors, isDark } = useTheme();
  const foreground = tone === 'neutral' ? 'secondaryText' : tone;
  return { foreground, backgroundColor: applyOpacity(colors[foreground], isDark ? 0.18 : 0.1) };
}
