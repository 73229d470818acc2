import type { SourceSegment } from '@earmark/contract/segments';

export interface SpokenWord {
  /** As transcribed, with its punctuation. */
  text: string;
  /** Case-folded, without surrounding punctuation. */
  normal: string;
  segment: SourceSegment;
}

export interface Word extends SpokenWord {
  /** A Universal Dependencies part of speech, such as `NOUN`. A contraction has its first part's. */
  tag: string;
  /** The stem of a content word; undefined for a function word. */
  term: string | undefined;
  /** Whether it is probably misrecognized: in no dictionary, not a name, and rare in the transcript. */
  isDoubtful: boolean;
}

/** A sentence, or some clauses of a long one, rewritten as a line of notes. */
export interface Statement {
  text: string;
  words: Word[];
  /** The normal form of its words, with the lead-ins that `text` omits, for matching cue phrases. */
  cueText: string;
  segments: SourceSegment[];
  speakerLabel: string;
  isQuestion: boolean;
  /** Whether it is a whole clause, free of the marks of a false start. */
  isWellFormed: boolean;
  /** Whether it has a pronoun that refers to something outside it. */
  isDependent: boolean;
}

/** Only English statements have cue text and real parts of speech. */
export function isEnglish({ cueText }: Statement): boolean {
  return cueText !== '';
}

export function listSegments(words: SpokenWord[]): SourceSegment[] {
  return [...new Set(words.map(({ segment }) => segment))];
}

export function listTerms(words: Word[]): string[] {
  return [...new Set(words.map(({ term }) => term).filter((term) => term !== undefined))];
}

export function joinNormalForms(words: SpokenWord[]): string {
  return words.map(({ normal }) => normal).join(' ');
}

export function joinWords(words: SpokenWord[]): string {
  return words.map(({ text }) => text).join(' ');
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

/** Returns how many of the first `words` match `pattern`, which is anchored and ends with a space. */
export function countLeadingWords(words: SpokenWord[], pattern: RegExp): number {
  return countSpaces(pattern.exec(`${joinNormalForms(words)} `)?.[0] ?? '');
}

export interface PhraseMatch {
  wordsBefore: Word[];
  phrase: Word[];
  wordsAfter: Word[];
}

/** Splits `words` at the first match of `pattern` in their normal forms. */
export function matchPhrase(words: Word[], pattern: RegExp): PhraseMatch | undefined {
  const match = pattern.exec(joinNormalForms(words));
  if (!match) {
    return undefined;
  }
  const startIndex = countSpaces(match.input.slice(0, match.index));
  const endIndex = startIndex + countSpaces(match[0]) + 1;
  return {
    wordsBefore: words.slice(0, startIndex),
    phrase: words.slice(startIndex, endIndex),
    wordsAfter: words.slice(endIndex),
  };
}

export function hasTag(word: Word | undefined, ...tags: string[]): boolean {
  return word !== undefined && tags.includes(word.tag);
}

export function isNoun(word: Word | undefined): boolean {
  return hasTag(word, 'NOUN', 'PROPN');
}

export function endsWithPause(word: SpokenWord | undefined): boolean {
  return word !== undefined && /[,;:—…]$/.test(word.text);
}
