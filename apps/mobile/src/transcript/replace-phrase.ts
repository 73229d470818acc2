import { MAX_SEGMENT_TEXT_LENGTH } from '@earmark/contract/limits';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { UserFacingError } from '@/platform/user-facing-error';

import type { SegmentText } from './transcript-edits';

/** A character that continues a word. Thai, kana and Han do not, as no spaces mark their words. */
const WORD_CHARACTER = '(?![\\u0E00-\\u0E7F\\u3040-\\u9FFF])[\\p{L}\\p{M}\\p{N}]';

/** Returns the pattern that matches `phrase` literally, apart from case; null for a blank phrase. */
export function createPhrasePattern(phrase: string, matchesWholeWords: boolean): RegExp | null {
  const source = normalizeSingleLine(phrase)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    // Phone keyboards type curly quotation marks where transcripts have straight ones.
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
  if (source === '') {
    return null;
  }
  const wholeWordSource = `(?<!${WORD_CHARACTER})${source}(?!${WORD_CHARACTER})`;
  return new RegExp(matchesWholeWords ? wholeWordSource : source, 'giu');
}

function countSegmentMatches({ text, translatedText }: SegmentText, pattern: RegExp): number {
  return (text.match(pattern)?.length ?? 0) + (translatedText?.match(pattern)?.length ?? 0);
}

export function countMatches(segments: SegmentText[], pattern: RegExp): number {
  return segments.reduce((total, segment) => total + countSegmentMatches(segment, pattern), 0);
}

export function selectMatchingSegments(segments: SegmentText[], pattern: RegExp): SegmentText[] {
  return segments.filter((segment) => countSegmentMatches(segment, pattern) > 0);
}

function replaceInText(text: string, pattern: RegExp, replacement: string): string {
  // A function keeps `$&` and similar sequences in `replacement` literal.
  const replacedText = text.replace(pattern, () => replacement);
  if (replacedText.length > MAX_SEGMENT_TEXT_LENGTH) {
    throw new UserFacingError('That would make a line too long. Use a shorter replacement.');
  }
  return replacedText;
}

export function replaceInSegment(
  { id, text, translatedText }: SegmentText,
  pattern: RegExp,
  replacement: string,
): SegmentText {
  return {
    id,
    text: replaceInText(text, pattern, replacement),
    translatedText: translatedText && replaceInText(translatedText, pattern, replacement),
  };
}
