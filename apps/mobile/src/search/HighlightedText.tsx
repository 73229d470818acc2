import { Fragment } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/theme/theme';

import { findMatchRanges } from './match-ranges';

interface HighlightedTextProps {
  text: string;
  query?: string;
}

/** Renders `text` with the matches of `query` marked. It must be the child of a Text. */
export function HighlightedText({ text, query }: HighlightedTextProps) {
  const { colors } = useTheme();
  const ranges = query ? findMatchRanges(text, query) : [];

  return (
    <>
      {ranges.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(ranges[index - 1]?.endIndex ?? 0, startIndex)}
          <Text
            testID="highlight"
            style={{ backgroundColor: colors.highlight, color: colors.text }}
          >
            {text.slice(startIndex, endIndex)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.endIndex ?? 0)}
    </>
  );
}
