import Svg, { Path } from 'react-native-svg';

import type { IconName } from './icon-symbols';

const NUMBER_15_PATH =
  'M8 11.2l1.5-1.1v6.1M15.6 10.1h-3l-.3 2.9c1.2-1.1 3.6-.6 3.6 1.3 0 2.2-3 2.5-3.7.9';

const GLYPHS: Partial<Record<IconName, { filledPath: string; outlinePath?: string }>> = {
  play: { filledPath: 'M6.5 3.8v16.4L20.5 12z' },
  pause: { filledPath: 'M6 4h3.5v16H6zM14.5 4H18v16h-3.5z' },
  stop: { filledPath: 'M5.5 5.5h13v13h-13z' },
  skipBack: {
    filledPath: 'M12.5 2.2v4L9.4 4.2z',
    outlinePath: `M12 4.2a9 9 0 1 1-5.8 2.1${NUMBER_15_PATH}`,
  },
  skipForward: {
    filledPath: 'M11.5 2.2v4l3.1-2z',
    outlinePath: `M12 4.2a9 9 0 1 0 5.8 2.1${NUMBER_15_PATH}`,
  },
};

interface TransportGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

/** The Material Symbols font of expo-symbols has neither filled glyphs nor a 15 s skip. */
export function TransportGlyph({ name, size, color }: TransportGlyphProps) {
  const glyph = GLYPHS[name];
  if (!glyph) {
    return null;
  }
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={glyph.filledPath} fill={color} />
      {glyph.outlinePath !== undefined && <Path d={glyph.outlinePath} fill="none" />}
    </Svg>
  );
}
