import { vocabularyTermSchema } from '@earmark/contract/vocabulary';

const MAX_TERM_WORD_COUNT = 4;
const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+|(?:['’]s)?[^\p{L}\p{M}\p{N}+#]*$/gu;
const SENTENCE_END_PATTERN = /[.?!]["”]?$/;

interface Word {
  text: string;
  startsSentence: boolean;
}

function splitWords(text: string): Word[] {
  return text.split(/\s+/).map((token, index, tokens) => ({
    text: token.replace(OUTER_PUNCTUATION_PATTERN, ''),
    startsSentence: SENTENCE_END_PATTERN.test(tokens[index - 1] ?? '.'),
  }));
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** The capital at the start of a sentence says nothing about how a word is spelled. */
function isSameSpelling(left: Word, right: Word): boolean {
  return left.startsSentence || right.startsSentence
    ? lowerFirstLetter(left.text) === lowerFirstLetter(right.text)
    : left.text === right.text;
}

/** Returns each run of consecutive `words` that are absent from `otherWords`. */
function findAbsentPhrases(words: Word[], otherWords: Word[]): string[][] {
  const phrases: string[][] = [[]];
  for (const word of words) {
    if (word.text === '' || otherWords.some((otherWord) => isSameSpelling(word, otherWord))) {
      phrases.push([]);
    } else {
      phrases.at(-1)?.push(word.text);
    }
  }
  return phrases.filter((phrase) => phrase.length > 0);
}

/**
 * Returns the word or short phrase with which `correctedText` replaces part of `originalText`,
 * preferring a capitalised one. Returns null for any other edit.
 */
export function findCorrectedTerm(originalText: string, correctedText: string): string | null {
  const originalWords = splitWords(originalText);
  const correctedWords = splitWords(correctedText);
  if (findAbsentPhrases(originalWords, correctedWords).length === 0) {
    return null;
  }
  const terms = findAbsentPhrases(correctedWords, originalWords)
    .filter((phrase) => phrase.length <= MAX_TERM_WORD_COUNT)
    .map((phrase) => phrase.join(' '))
    .filter((term) => /\p{L}/u.test(term) && vocabularyTermSchema.safeParse(term).success);
  return terms.find((term) => /\p{Lu}/u.test(term)) ?? terms[0] ?? null;
}
