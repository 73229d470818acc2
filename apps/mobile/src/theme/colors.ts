export const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  cell: '#FFFFFF',
  sheet: '#FFFFFF',
  text: '#000000',
  secondaryText: '#6C6C70',
  accent: '#007AFF',
  accentTint: '#007AFF1A',
  onAccent: '#FFFFFF',
  destructive: '#FF3B30',
  success: '#1E7B34',
  warning: '#B25000',
  highlight: '#FFCC0059',
  bookmark: '#FF9500',
  separator: '#C6C6C8',
  field: '#EFEFF0',
  pill: '#E5E5EA',
  pressed: '#0000000F',
  backdrop: '#00000066',
  waveformBand: '#F2F2F2',
  waveformBar: '#D1D1D6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  groupedBackground: '#000000',
  cell: '#1C1C1E',
  sheet: '#1C1C1E',
  text: '#FFFFFF',
  secondaryText: '#8E8E93',
  accent: '#0A84FF',
  accentTint: '#0A84FF2E',
  onAccent: '#FFFFFF',
  destructive: '#FF453A',
  success: '#30D158',
  warning: '#FF9F0A',
  highlight: '#FFD60A4D',
  bookmark: '#FF9F0A',
  separator: '#38383A',
  field: '#1C1C1E',
  pill: '#2C2C2E',
  pressed: '#FFFFFF1A',
  backdrop: '#00000099',
  waveformBand: '#1C1C1E',
  waveformBar: '#48484A',
};

/** The palettes inside a sheet or dialog, whose fills must differ from the `sheet` colour. */
export const LIGHT_ELEVATED_COLORS: Colors = { ...LIGHT_COLORS, cell: '#F2F2F7' };
export const DARK_ELEVATED_COLORS: Colors = {
  ...DARK_COLORS,
  background: DARK_COLORS.sheet,
  groupedBackground: DARK_COLORS.sheet,
  cell: '#2C2C2E',
  secondaryText: '#98989F',
  field: '#2C2C2E',
  waveformBand: '#242426',
};

const SPEAKER_COLORS = [
  '#007AFF',
  '#00C7BE',
  '#FF9500',
  '#AF52DE',
  '#FF2D55',
  '#34C759',
  '#5856D6',
  '#A2845E',
] as const;

export function getSpeakerColor(speakerIndex: number): string {
  return SPEAKER_COLORS[speakerIndex % SPEAKER_COLORS.length] ?? SPEAKER_COLORS[0];
}

/** Returns the `#RRGGBB` colour `hexColor` with an alpha channel of `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
