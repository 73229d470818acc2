import { isStopWord } from '@earmark/contract/retrieval-terms';

import { isSubjectPronoun } from '../statements/grammar';
import { isNoun, type Statement, type Word } from '../statements/statement';
import { createCuePattern, isNumber } from '../statements/vocabulary';
import { isKnownWord } from '../statements/word-frequency';
import { TOPIC_CUE_PATTERN } from './topic-boundaries';

/** Greetings and talk about the conversation itself. */
export const SMALL_TALK_PATTERN = createCuePattern(`
  thank you, thanks(?! to), welcome (?:to|back|every\\w+), good (?:morning|afternoon|evening), hello,
  goodbye, bye, my name is, how are you, hear me, see my screen, (?:next|this|last) slide, sorry,
  let's (?:get started|begin|start|wrap up|see), that's (?:all|it), see you, any (?:other )?questions,
  you can see, sounds (?:good|great), i don't know, i'm not sure, good question, excuse me
`);

const IMPORTANCE_PATTERN = createCuePattern(`
  important, main, key, goals?, aims?, problems?, risks?, results?, conclusion, priority, must,
  decided, agreed, deadline, found, shows?, because, means, recommend, need to, should
`);

const VAGUE_WORD_PATTERN =
  /^(?:things?|stuff|something|anything|whatever|like|maybe|just|here|bit|kind|sort|guess|say|okay|ok|well|one|think)$/;
const PRONOUN_PATTERN = /^(?:i|me|you|it|this|that|these|those|they|them|he|she)(?:'\w+)?$/;

/** A lower-case word that is in no dictionary is most often a recognition error. */
function isDoubtfulWord({ text, normal }: Word): boolean {
  return /^[a-z]+\W?$/.test(text) && !isKnownWord(normal) && !isStopWord(normal);
}

/** Counts word pairs that occur twice, the trace of a restart that was not repaired. */
function countRepeatedPairs(words: Word[]): number {
  const pairs = words.slice(1).map((word, index) => `${words[index]?.normal ?? ''} ${word.normal}`);
  return pairs.length - new Set(pairs).size;
}

/** Returns a multiplier around 1: higher for a definite claim, lower for vague or garbled speech. */
export function rateStatement({ words, cueText, text }: Statement): number {
  // Only English statements have cue text.
  if (cueText === '') {
    return 1;
  }
  const countWords = (isCounted: (word: Word) => boolean) => words.filter(isCounted).length;
  const adjustments: [factor: number, count: number | boolean][] = [
    [1.25, IMPORTANCE_PATTERN.test(cueText)],
    [1.25, words.some(({ normal }) => normal !== 'one' && isNumber(normal))],
    [0.1, SMALL_TALK_PATTERN.test(cueText)],
    [0.4, TOPIC_CUE_PATTERN.test(cueText)],
    [0.3, !words.some((word) => isNoun(word) && word.term !== undefined)],
    [0.6, /[—…]/.test(text)],
    [0.75, countWords(isDoubtfulWord)],
    [0.75, countRepeatedPairs(words)],
    [0.8, countWords(({ normal }) => VAGUE_WORD_PATTERN.test(normal))],
    [0.88, countWords(({ normal }) => PRONOUN_PATTERN.test(normal))],
    [0.85, Math.max(0, countWords(isSubjectPronoun) - 1)],
    [0.97, Math.max(0, words.length - 26)],
  ];
  return adjustments.reduce((quality, [factor, count]) => quality * factor ** Number(count), 1);
}
