import { isSubjectPronoun, opensClause } from '../statements/grammar';
import {
  isEnglish,
  isNoun,
  joinNormalForms,
  type Statement,
  type Word,
} from '../statements/statement';
import { createCuePattern, isNumber } from '../statements/vocabulary';
import { isAnnouncement } from './announcements';
import { countWordingDefects } from './wording-defects';

/** Greetings and talk about the conversation itself. */
const SMALL_TALK_PATTERN = createCuePattern(`
  thank you, thanks(?! to), ^welcome, good (?:morning|afternoon|evening), hello,
  goodbye, bye, my name is, how are you, hear me, see my screen, (?:next|this|last) slide, sorry,
  let's (?:get started|begin|start|wrap up|see), that's (?:all|it), see you, any (?:other )?questions,
  you can see, sounds (?:good|great), i don't know, i'm not sure, good question, excuse me, stand by,
  question comes from, i(?:'ll| will) (?:now|first), turn (?:\\S+ ){1,2}over to,
  (?:two|three|four|five) (?:main )?(?:points|parts|things)$
`);

const IMPORTANCE_PATTERN = createCuePattern(`
  important, main, key, goals?, aims?, problems?, risks?, results?, conclusion, priority, must,
  decided, agreed, deadline, found, shows?, because, means, recommend, need to, should
`);

const UNIT_PATTERN = /^(?:percent|[bm]illion|dollars|euros?|pounds)$/;
const MAX_REWARDED_AMOUNT_COUNT = 3;
/** A remark about oneself or the listener is seldom a point of the whole recording. */
const PERSONAL_PATTERN = /\b(?:i|my|your?)\b/i;

const MAX_UNPENALIZED_WORD_COUNT = 26;
const VAGUE_WORD_PATTERN =
  /^(?:things?|stuff|something|anything|whatever|like|maybe|just|here|bit|kind|sort|guess|say|okay|ok|well|one|think)$/;
const PRONOUN_PATTERN = /^(?:i|me|you|it|this|that|these|those|they|them|he|she)(?:'\w+)?$/;

/** Counts sums of money, percentages and large quantities. */
function countAmounts(words: Word[]): number {
  return words.filter(
    ({ text, normal }, index) =>
      isNumber(normal) &&
      (/[$€£%]/.test(text) || UNIT_PATTERN.test(words[index + 1]?.normal ?? '')),
  ).length;
}

function multiplyFactors(adjustments: [factor: number, count: number | boolean][]): number {
  return adjustments.reduce((product, [factor, count]) => product * factor ** Number(count), 1);
}

/** Returns 1 for words that read like writing, and less for vague, rambling or garbled speech. */
export function rateWording(words: Word[]): number {
  const countWords = (isCounted: (word: Word) => boolean) => words.filter(isCounted).length;
  return multiplyFactors([
    [0.5, countWordingDefects(words)],
    [0.8, countWords(({ normal }) => VAGUE_WORD_PATTERN.test(normal))],
    [0.88, countWords(({ normal }) => PRONOUN_PATTERN.test(normal))],
    [0.85, Math.max(0, countWords(isSubjectPronoun) - 1)],
    [0.97, Math.max(0, words.length - MAX_UNPENALIZED_WORD_COUNT)],
  ]);
}

/** Returns a multiplier around 1: higher for a definite claim, lower for small talk or poor wording. */
export function rateStatement(statement: Statement): number {
  const { words, cueText } = statement;
  if (!isEnglish(statement)) {
    return 1;
  }
  return (
    rateWording(words) *
    multiplyFactors([
      [1.25, IMPORTANCE_PATTERN.test(cueText)],
      [1.25, words.some(({ normal }) => normal !== 'one' && isNumber(normal))],
      [1.25, Math.min(MAX_REWARDED_AMOUNT_COUNT, countAmounts(words))],
      [0.1, SMALL_TALK_PATTERN.test(joinNormalForms(words))],
      [0.2, isAnnouncement(statement)],
      [0.3, !words.some((word) => isNoun(word) && word.term !== undefined)],
    ])
  );
}

/** Returns 1 for a statement that opens with its subject and is impersonal, as written notes are. */
export function rateStyle({ text, words }: Statement): number {
  return multiplyFactors([
    [0.8, PERSONAL_PATTERN.test(text)],
    [0.8, !opensClause(words)],
  ]);
}
