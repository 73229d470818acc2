import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  subtitle: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  timer: { fontSize: 36, lineHeight: 44, fontWeight: '300', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit of text in a header, whose height and width are constrained. */
export const HEADER_MAX_FONT_SCALE = 1.3;
/** The font scale limit of controls and labels that would otherwise crowd out the content. */
export const CONTROL_MAX_FONT_SCALE = 1.5;
