import { foldSearchText } from '@earmark/contract/search-text';

import { hasTag, type Statement } from '../statements/statement';
import { createCuePattern, DAY_WORDS, isNumber, MONTH_WORDS } from '../statements/vocabulary';

const TIME_PATTERN = createCuePattern(`
  weeks?, months?, years?, quarter, noon, midnight, morning, afternoon, evening, o'clock, [ap]\\.?m,
  \\d+:\\d\\d, \\d+(?:st|nd|rd|th), (?:19|20)\\d\\d, at \\d+, q[1-4], spring, summer, autumn, winter
`);
const REASON_PATTERN = createCuePattern('because, since, due to, reason, so that, caused');

const ANSWER_TYPES: { questionPattern: RegExp; isMatch: (statement: Statement) => boolean }[] = [
  {
    questionPattern: createCuePattern(
      '^when, (?:what|which) (?:time|day|date|month|year), deadline',
    ),
    isMatch: ({ words, cueText }) =>
      TIME_PATTERN.test(cueText) ||
      words.some(
        ({ normal, text }) => DAY_WORDS.has(normal) || (MONTH_WORDS.has(normal) && text !== 'may'),
      ),
  },
  {
    questionPattern: createCuePattern('^why'),
    isMatch: ({ cueText }) => REASON_PATTERN.test(cueText),
  },
  {
    questionPattern: createCuePattern('^who, ^where'),
    isMatch: ({ words }) =>
      words.some((word) => hasTag(word, 'PROPN') || /^i(?:'|$)/.test(word.normal)),
  },
  {
    questionPattern: createCuePattern(`
      how (?:much|many|long|old|big|far|often), price, cost, budget, revenue, number, rate, percentage
    `),
    isMatch: ({ words }) => words.some(({ normal }) => isNumber(normal)),
  },
];

/** Returns a test of whether a statement holds what `question` asks for, such as a date for "When". */
export function createAnswerTypeTest(question: string): (statement: Statement) => boolean {
  const foldedQuestion = foldSearchText(question);
  const answerType = ANSWER_TYPES.find(({ questionPattern }) =>
    questionPattern.test(foldedQuestion),
  );
  return answerType?.isMatch ?? (() => false);
}
