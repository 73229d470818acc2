import { foldSearchText } from '@earmark/contract/search-text';
import type { SourceSegment } from '@earmark/contract/segments';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { capitalizeText, truncateText } from './note-text';
import type { Statement, Word } from './statement';
import { getStopWords } from './stop-words';

const MAX_STATEMENT_LENGTH = 400;
/** Hesitation sounds that are not words in any widely spoken language; "um" and "er" are. */
const FILLER_PATTERN = /(?:,? |^)(?:ähm*|äh+|ehm+|eh+|euh+|hm+|uhm*)(?=[ ,.]|$),?/giu;

const ROMANCE_LANGUAGES = new Set(['ca', 'es', 'fr', 'it', 'pt']);
const ARTICLE_PATTERN = /(?:^| )(?:[ei]l|l[aeo]s?|[ao]s?|u[mn][aeo]?s?|d[aeiou]s?|del|al|aux?) $/i;

const sentenceSegmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Guesses without a tagger: German capitalizes nouns, and Romance languages put an article first. */
function isNounLike(wordText: string, precedingText: string, language: string): boolean {
  if (language === 'de') {
    return /^\p{Lu}/u.test(wordText);
  }
  return (
    !ROMANCE_LANGUAGES.has(language) ||
    ARTICLE_PATTERN.test(precedingText) ||
    /^[ld]['’]/i.test(wordText)
  );
}

function splitWords(text: string, segment: SourceSegment, language: string): Word[] {
  const stopWords = getStopWords(language);
  return Array.from(wordSegmenter.segment(text))
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment: spokenText, index }) => {
      const wordText = spokenText.replace(/^\p{L}['’]/u, '');
      const normal = foldSearchText(wordText);
      const punctuation = /\p{P}/u.test(text.charAt(index + spokenText.length)) ? ',' : '';
      const isShort = /^(?:.|[\p{Script=Latin}\p{Script=Cyrillic}]{2})$/u.test(normal);
      const term = isShort || stopWords.has(normal) ? undefined : normal;
      const tag = isNounLike(spokenText, text.slice(0, index), language) ? 'NOUN' : 'X';
      return { text: wordText + punctuation, normal, segment, tag, term, isDoubtful: false };
    });
}

/** Returns whole sentences, using only rules that hold in any language. */
export function extractGenericStatements(segments: SourceSegment[], language: string): Statement[] {
  return segments.flatMap((segment) =>
    Array.from(sentenceSegmenter.segment(normalizeSingleLine(segment.text)), (sentence) => {
      const fluentText = sentence.segment.replace(FILLER_PATTERN, '').trim();
      const text = truncateText(capitalizeText(fluentText), MAX_STATEMENT_LENGTH);
      const words = splitWords(text, segment, language);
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
