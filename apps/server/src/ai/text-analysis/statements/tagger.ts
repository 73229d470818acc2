import { getTerm, isStopWord } from '@earmark/contract/retrieval-terms';
import model from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';

import type { SpokenWord, Word } from './statement';
import { isNumber, VAGUE_WORDS } from './vocabulary';
import { isKnownWord } from './word-frequency';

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
function getTaggerInput({ text, normal }: SpokenWord): string {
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
    const initial = /\p{Lu}/u.test(text) ? base.charAt(0).toUpperCase() : base.charAt(0);
    return `${initial}${base.slice(1)}${clitic}${punctuation}`;
  }
  const substitute = SUBSTITUTES.find(([shape]) => shape.test(text))?.[1] ?? 'item';
  return `${substitute}${clitic === "n't" ? '' : clitic}${punctuation}`;
}

function getContentTerm(normal: string): string | undefined {
  const isContentWord = normal.length > 1 && !isStopWord(normal) && !VAGUE_WORDS.has(normal);
  return isContentWord ? getTerm(normal) : undefined;
}

export function tagWords(words: SpokenWord[]): Word[] {
  const tokens = nlp.readDoc(words.map(getTaggerInput).join(' ')).tokens();
  // eslint-disable-next-line @typescript-eslint/unbound-method -- wink-nlp declares its plain functions as methods.
  const { pos, precedingSpaces } = nlp.its;
  const spaces = tokens.out(precedingSpaces);
  // Punctuation and the second part of a contraction are tokens with no space before them.
  const tags = tokens.out(pos).filter((_, index) => index === 0 || spaces[index] !== '');
  return words.map(({ text, normal, segment }, index) => ({
    text,
    normal,
    segment,
    tag: tags[index] ?? 'X',
    term: getContentTerm(normal),
  }));
}
