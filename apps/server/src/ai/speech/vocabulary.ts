import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

import { getEnglishWords } from './english-words';
import { parseInteger } from './spoken-numbers';
import {
  getPhraseWords,
  isSentenceEnd,
  removeTrailingPunctuation,
  replaceWordSpans,
  type Word,
  type WordReplacement,
} from './word';

/** The model can split a term into more words than it has, an acronym into its letters. */
const MAX_EXTRA_WORD_COUNT = 3;
/** A shorter term resembles too many words to be matched inexactly. */
const MIN_INEXACT_TERM_LENGTH = 3;
/** Common words spell a shorter term by chance: "to by" is not "Toby". */
const MIN_COMPOUND_LENGTH = 6;
const MIN_SPELLING_SIMILARITY = 0.5;
/** Applies to the mean of spelling and sound similarity. */
const MIN_SIMILARITY = 0.75;
const MIN_HOMOPHONE_SPELLING_SIMILARITY = 0.8;
/** Above 1, so that an exact match outscores a longer term that is one letter away. */
const EDIT_PENALTY = 1.1;
/** About 20 occurrences in a million words. */
const MIN_COMMON_OCCURRENCE_COUNT = 1_000;
/** No name is this frequent, so a capital on such a word marks a missed sentence boundary. */
const MAX_NAME_OCCURRENCE_COUNT = 20_000;

/** How likely a recognised word is to be a mishearing, from most to least. */
type WordKind = 'unlisted' | 'name' | 'uncommon' | 'common';

interface Term {
  text: string;
  key: string;
  wordCount: number;
  isNamePart: boolean;
}

interface Span {
  key: string;
  wordKinds: WordKind[];
  /** A possessive ending, which is kept. */
  suffix: string;
}

interface TermMatch extends WordReplacement {
  score: number;
}

/** Reduces text to the letters and digits that speech conveys: "Q three" and "Q3" give "q3". */
function createKey(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('&', 'and')
    .split(' ')
    .map((word) => parseInteger([word]) ?? word)
    .join('')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The parts of a name are terms too, because "Mary Berner" is also called "Berner". */
function createTerms(termTexts: string[]): Term[] {
  const nameParts = termTexts.flatMap(
    (text) => text.match(/(?<=^|[ -])\p{Lu}[\p{L}'’]{2,}/gu) ?? [],
  );
  return [...new Set([...termTexts, ...nameParts])]
    .map((text) => ({
      text,
      key: createKey(text),
      wordCount: text.split(/[ -]/).length,
      isNamePart: !termTexts.includes(text),
    }))
    .filter((term) => term.key.length > 1);
}

function classifyWord(word: Word, previousWord: Word | undefined, language: string): WordKind {
  const stem = removeTrailingPunctuation(word.text).replace(/'.*/, '');
  const isCapitalized = stem !== 'I' && stem !== stem.toLowerCase();
  const isMidSentence = previousWord !== undefined && !isSentenceEnd(previousWord);
  if (language !== 'en' || /\d/.test(stem)) {
    return isCapitalized && isMidSentence ? 'name' : 'common';
  }
  const entry = getEnglishWords().get(stem.toLowerCase());
  if (!entry) {
    return 'unlisted';
  }
  if (entry.occurrenceCount > MAX_NAME_OCCURRENCE_COUNT && stem.length > 1) {
    return 'common';
  }
  const isCommon = entry.occurrenceCount >= MIN_COMMON_OCCURRENCE_COUNT;
  if (isCapitalized && (isMidSentence || (entry.isUsuallyCapitalized && !isCommon))) {
    return 'name';
  }
  return isCommon ? 'common' : 'uncommon';
}

function getSimilarity(left: string, right: string): number {
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}

function getSoundSimilarity(left: string, right: string): number {
  const rightCodes = doubleMetaphone(right);
  return Math.max(
    ...doubleMetaphone(left).flatMap((leftCode) =>
      rightCodes.map((rightCode) => getSimilarity(leftCode, rightCode)),
    ),
  );
}

function haveSameCharacters(left: string, right: string, pattern: RegExp): boolean {
  return left.match(pattern)?.join() === right.match(pattern)?.join();
}

/** The more a span looks like ordinary language, the closer it must be to the term. */
function isMishearing({ key, wordKinds }: Span, term: Term): boolean {
  // Listing "Noble Capital" must not capitalize every "capital".
  const isOrdinaryLanguage = wordKinds.every(
    (kind) => kind === 'common' || (kind === 'uncommon' && term.isNamePart),
  );
  if (key === term.key) {
    const isSplitCompound = wordKinds.length > 1 && key.length >= MIN_COMPOUND_LENGTH;
    return term.wordCount > 1 || isSplitCompound || !isOrdinaryLanguage;
  }
  if (
    isOrdinaryLanguage ||
    term.key.length < MIN_INEXACT_TERM_LENGTH ||
    wordKinds.length > term.wordCount + 1
  ) {
    return false;
  }
  const spellingSimilarity = getSimilarity(key, term.key);
  if (
    spellingSimilarity < MIN_SPELLING_SIMILARITY ||
    !haveSameCharacters(key, term.key, /\d/g) ||
    key === `${term.key}s`
  ) {
    return false;
  }

  const soundSimilarity = getSoundSimilarity(key, term.key);
  const coversSeveralTermWords = term.wordCount > 1 && wordKinds.length >= term.wordCount;
  if (wordKinds.includes('unlisted') || coversSeveralTermWords) {
    return (spellingSimilarity + soundSimilarity) / 2 >= MIN_SIMILARITY;
  }
  // Sound codes omit vowels, which are all that tells "Jane" from "June".
  const isHomophone =
    soundSimilarity === 1 &&
    (spellingSimilarity >= MIN_HOMOPHONE_SPELLING_SIMILARITY ||
      haveSameCharacters(key, term.key, /[aeiouy]/g));
  return isHomophone && wordKinds.includes('name');
}

function createSpan(words: Word[], wordKinds: WordKind[]): Span {
  const text = words.map((word) => removeTrailingPunctuation(word.text)).join(' ');
  const suffix = text.endsWith("'s") ? "'s" : '';
  return { key: createKey(text.slice(0, text.length - suffix.length)), wordKinds, suffix };
}

function findBestMatch(spans: Span[], terms: Term[]): TermMatch | undefined {
  const matches = spans.flatMap((span) =>
    terms
      .filter((term) => isMishearing(span, term))
      .map((term) => ({
        text: /['’]s$/.test(term.text) ? term.text : term.text + span.suffix,
        wordCount: span.wordKinds.length,
        score: term.key.length - EDIT_PENALTY * distance(span.key, term.key),
      })),
  );
  return matches.sort((left, right) => right.score - left.score)[0];
}

/** Returns a function that replaces mishearings of the user's names and terms with their spelling. */
export function createVocabularyCorrector(
  language: string,
  termTexts: string[],
): (words: Word[]) => Word[] {
  const terms = createTerms(termTexts);
  const maxSpanWordCount = Math.max(
    0,
    ...terms.map((term) => term.wordCount + MAX_EXTRA_WORD_COUNT),
  );

  return (words) => {
    const wordKinds = words.map((word, index) => classifyWord(word, words[index - 1], language));
    const matches = words.map((_, startIndex) => {
      const spans = getPhraseWords(words, startIndex, maxSpanWordCount).map(
        (_word, offset, phraseWords) =>
          createSpan(
            phraseWords.slice(0, offset + 1),
            wordKinds.slice(startIndex, startIndex + offset + 1),
          ),
      );
      return findBestMatch(spans, terms);
    });

    return replaceWordSpans(words, (startIndex) => {
      const match = matches[startIndex];
      const overlappingMatches = matches.slice(
        startIndex + 1,
        startIndex + (match?.wordCount ?? 0),
      );
      const isOutscored = overlappingMatches.some(
        (other) => other && match && other.score >= match.score,
      );
      return isOutscored ? undefined : match;
    });
  };
}
