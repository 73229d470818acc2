import { getTerm, isStopWord } from '@earmark/contract/retrieval-terms';
import model from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';

import { joinWords, type SpokenWord, type Word } from './statement';
import { isNumber, VAGUE_WORDS } from './vocabulary';
import { isKnownTerm, isKnownWord, isRareTerm, isUsuallyLowerCase } from './word-frequency';

const MAX_FRAGMENT_LENGTH = 3;

const nlp = winkNlp(model, ['pos']);

/** A known word to tag in place of an unknown one, chosen by the unknown word's shape. */
const SUBSTITUTES: [shape: RegExp, substitute: string][] = [
  [/\p{Lu}/u, 'Smith'],
  [/ing\W?$/, 'building'],
  [/ed\W?$/, 'printed'],
  [/ly\W?$/, 'quickly'],
  [/(?:al|ic|ive|ble|ous)\W?$/, 'digital'],
  [/s\W?$/, 'items'],
];

/**
 * wink-nlp keeps every unknown token in memory for good, and is slow on very long ones, so it is
 * given only words from a fixed vocabulary.
 */
function getTaggerInput({ text, normal }: SpokenWord, index: number, words: SpokenWord[]): string {
  const clitic = /(?:n't|'(?:s|re|ve|ll|d|m))$/.exec(normal)?.[0] ?? '';
  const base = normal.slice(0, normal.length - clitic.length);
  const punctuation = /[,;:—.?]$/.exec(text)?.[0].replace(/[;:—]/, ',') ?? '';
  if (isNumber(normal) && normal !== 'one') {
    return `ten${punctuation}`;
  }
  if (isStopWord(normal) && /^[a-z]{1,12}$/.test(base) && !/^(?:IT|US|May|Will)\b/.test(text)) {
    return `${base === 'i' ? 'I' : base}${clitic}${punctuation}`;
  }
  if (isKnownWord(base) && /^[a-z]+$/.test(base) && !/\p{Lu}{2}/u.test(text)) {
    // "Call Bob" starts with a verb, but "Grant will call" and "Grant, call Bob" with a name.
    const mayBeName = punctuation === ',' || clitic !== '' || words[1]?.normal === 'will';
    const hasSentenceCapital = index === 0 && isUsuallyLowerCase(base) && !mayBeName;
    const initial =
      /\p{Lu}/u.test(text) && !hasSentenceCapital ? base.charAt(0).toUpperCase() : base.charAt(0);
    return `${initial}${base.slice(1)}${clitic}${punctuation}`;
  }
  const substitute = SUBSTITUTES.find(([shape]) => shape.test(text))?.[1] ?? 'item';
  return `${substitute}${clitic === "n't" ? '' : clitic}${punctuation}`;
}

function getContentTerm(normal: string): string | undefined {
  const isContentWord =
    (normal.length > 1 || isNumber(normal)) && !isStopWord(normal) && !VAGUE_WORDS.has(normal);
  return isContentWord ? getTerm(normal) : undefined;
}

/**
 * The tagger reads "Respiration yields energy" as three nouns. In a sentence with no verb, returns
 * the index of the first noun that agrees with the word before it as its verb would; otherwise -1.
 */
function findMistaggedVerb(words: SpokenWord[], tags: string[]): number {
  const hasVerb = words.some(
    ({ normal }, index) => /^(?:VERB|AUX)$/.test(tags[index] ?? '') && !normal.endsWith('ing'),
  );
  if (hasVerb) {
    return -1;
  }
  return words.slice(0, -1).findIndex(({ text }, index) => {
    const subjectText = words[index - 1]?.text ?? '';
    const isAfterSubject =
      index === 1
        ? !isStopWord(subjectText.toLowerCase()) && tags[0] !== 'NUM'
        : /^(?:NOUN|PROPN)$/.test(tags[index - 1] ?? '');
    return (
      isAfterSubject &&
      tags[index] === 'NOUN' &&
      /^\w+ [a-z]+ (?!(?:and|or|of|in|on|for|with)$)/.test(
        joinWords(words.slice(index - 1, index + 2)),
      ) &&
      subjectText.endsWith('s') !== text.endsWith('s')
    );
  });
}

function readTags(words: SpokenWord[]): string[] {
  const tokens = nlp.readDoc(words.map(getTaggerInput).join(' ')).tokens();
  // eslint-disable-next-line @typescript-eslint/unbound-method -- wink-nlp declares its plain functions as methods.
  const { pos, precedingSpaces } = nlp.its;
  const spaces = tokens.out(precedingSpaces);
  // Punctuation and the second part of a contraction are tokens with no space before them.
  const tags = tokens.out(pos).filter((_, index) => index === 0 || spaces[index] !== '');
  return words.map(({ text, normal }, index) => {
    const tag = tags[index] ?? 'X';
    // "The spare key is…"
    if (tag === 'ADJ' && tags[index + 1] === 'AUX') {
      return 'NOUN';
    }
    const hasOwnCapital =
      index > 0 && /^\p{Lu}/u.test(text) && !words[index - 1]?.text.endsWith(':');
    return hasOwnCapital && (tag === 'VERB' || tag === 'NOUN') && !isStopWord(normal)
      ? 'PROPN'
      : tag;
  });
}

/** Whether `normal` is in no dictionary, or so short and rare that it is more likely a fragment. */
function isUnlikelyWord(normal: string): boolean {
  const term = getTerm(normal);
  return normal.length <= MAX_FRAGMENT_LENGTH
    ? isRareTerm(term)
    : !isKnownWord(normal) && !isKnownTerm(term);
}

/** `recurringWords` holds the normal forms that occur often enough in the transcript to be jargon. */
export function tagWords(words: SpokenWord[], recurringWords: ReadonlySet<string>): Word[] {
  const tags = readTags(words);
  const verbIndex = findMistaggedVerb(words, tags);
  return words.map(({ text, normal, segment }, index) => ({
    text,
    normal,
    segment,
    tag: index === verbIndex ? 'VERB' : (tags[index] ?? 'X'),
    term: getContentTerm(normal),
    isDoubtful:
      (index === 0 ? /^\w[a-z]+$/ : /^[a-z]+\W?$/).test(text) &&
      !recurringWords.has(normal) &&
      isUnlikelyWord(normal),
  }));
}
