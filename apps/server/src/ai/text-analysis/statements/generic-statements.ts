import { foldSearchText } from '@earmark/contract/search-text';
import type { SourceSegment } from '@earmark/contract/segments';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { capitalizeText, truncateText } from './note-text';
import type { Statement, Word } from './statement';
import { getStopWords } from './stop-words';

const MAX_STATEMENT_LENGTH = 400;
/** Hesitation sounds that are not words in any widely spoken language; "um" and "er" are. */
const FILLER_PATTERN = /(?:,? |^)(?:ähm*|äh+|ehm+|eh+|euh+|hm+|uhm*)(?=[ ,.]|$),?/giu;

const sentenceSegmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Without a tagger for the language, every content word counts as a noun. */
function splitWords(text: string, segment: SourceSegment, stopWords: ReadonlySet<string>): Word[] {
  return Array.from(wordSegmenter.segment(text))
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment: wordText, index }) => {
      const normal = foldSearchText(wordText);
      const punctuation = /\p{P}/u.test(text.charAt(index + wordText.length)) ? ',' : '';
      const isShort = /^(?:.|[\p{Script=Latin}\p{Script=Cyrillic}]{2}|\d.*)$/u.test(normal);
      const term = isShort || stopWords.has(normal) ? undefined : normal.replace(/^\p{L}'/u, '');
      return { text: wordText + punctuation, normal, segment, tag: term ? 'NOUN' : 'X', term };
    });
}

/** Returns whole sentences, using only rules that hold in any language. */
export function extractGenericStatements(segments: SourceSegment[], language: string): Statement[] {
  const stopWords = getStopWords(language);
  return segments.flatMap((segment) =>
    Array.from(sentenceSegmenter.segment(normalizeSingleLine(segment.text)), (sentence) => {
      const fluentText = sentence.segment.replace(FILLER_PATTERN, '').trim();
      const text = truncateText(capitalizeText(fluentText), MAX_STATEMENT_LENGTH);
      const words = splitWords(text, segment, stopWords);
      return {
        text,
        words,
        cueText: '',
        segments: [segment],
        speakerLabel: segment.speakerLabel,
        isQuestion: /[?？؟]$/.test(text),
        isWellFormed: true,
        isDependent: false,
      };
    }).filter(({ words }) => words.length > 0),
  );
}
