import { splitSearchWords } from '@earmark/contract/retrieval-terms';
import { foldSearchText } from '@earmark/contract/search-text';

import { hasTag, type Statement, type Word } from '../statements/statement';
import { createCuePattern, DAY_WORDS, isNumber, MONTH_WORDS } from '../statements/vocabulary';
import { isDefinition } from '../summary/section-cues';

const TIME_PATTERN = createCuePattern(`
  weeks?, months?, years?, quarter, noon, midnight, morning, afternoon, evening, o'clock, [ap]\\.?m,
  \\d+:\\d\\d, \\d+(?:st|nd|rd|th), (?:19|20)\\d\\d, at \\d+, q[1-4], spring, summer, autumn, winter
`);
const REASON_PATTERN = createCuePattern('because, since, due to, reason, so that, caused');

function isCalendarWord({ normal, text }: Word): boolean {
  return DAY_WORDS.has(normal) || (MONTH_WORDS.has(normal) && text !== 'may');
}

export type AnswerTypeTest = (statement: Statement) => boolean;

const ANSWER_TYPES: { questionPattern: RegExp; isMatch: AnswerTypeTest }[] = [
  {
    questionPattern: createCuePattern(
      '^when, (?:what|which) (?:time|day|date|month|year), deadline',
    ),
    isMatch: ({ words, cueText }) => TIME_PATTERN.test(cueText) || words.some(isCalendarWord),
  },
  {
    questionPattern: createCuePattern(
      '^what (?:is|are) (?:an? .+|\\w+(?=\\W*$)), ^what does .+ mean, ^define',
    ),
    isMatch: isDefinition,
  },
  {
    questionPattern: createCuePattern('^why'),
    isMatch: ({ cueText }) => REASON_PATTERN.test(cueText),
  },
  {
    questionPattern: createCuePattern('^who, ^where'),
    isMatch: ({ words }) =>
      words.some(
        (word) => (hasTag(word, 'PROPN') && !isCalendarWord(word)) || /^i(?:'|$)/.test(word.normal),
      ),
  },
  {
    questionPattern: createCuePattern(`
      how (?:much|many|long|old|big|far|often), price, cost, budget, revenue, number, rate, percentage
    `),
    isMatch: ({ words }) => words.some(({ normal }) => isNumber(normal)),
  },
];

/** Returns a test of whether a statement adds what `question` asks for, such as a date for "When". */
export function createAnswerTypeTest(question: string): AnswerTypeTest {
  const foldedQuestion = foldSearchText(question);
  const questionWords = new Set(splitSearchWords(question));
  const answerType = ANSWER_TYPES.find(({ questionPattern }) =>
    questionPattern.test(foldedQuestion),
  );
  return (statement) => {
    const words = statement.words.filter(({ normal }) => !questionWords.has(normal));
    return answerType?.isMatch({ ...statement, words }) ?? false;
  };
}
