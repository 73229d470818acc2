import { matchPhrase, type PhraseMatch, type Word } from './statement';
import { createAlternation, MONTH_WORDS } from './vocabulary';

export const ORDINAL = createAlternation(`
  \\d\\d?(?:st|nd|rd|th), (?:twenty[ -]|thirty[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th),
  tenth, eleventh, twelfth, \\w+teenth, twentieth, thirtieth
`);

const DAY = createAlternation(`
  (?:next |this )?(?:mon|tues|wednes|thurs|fri|satur|sun)day, today, tomorrow, tonight,
  (?:next|this) (?:week|weekend|month|sprint|afternoon|evening),
  (?:the )?end of (?:the |this |next )?(?:day|week|month|quarter),
  (?:${[...MONTH_WORDS].join('|')}) (?:the )?(?:${ORDINAL}|\\d\\d?), the ${ORDINAL}(?=$| (?:and|at|instead|then)\\b)
`);

/** Without a preposition, "the second" is seldom a date. */
const DATE_PATTERN = new RegExp(
  `\\b(?!the (?:first|second|third))(?:(?:by|on|before) )?${DAY}(?: (?:morning|afternoon|evening|night))?\\b(?!')`,
);

/** Returns the first phrase that names a day, with its preposition: "by Friday morning". */
export function matchDate(words: Word[]): PhraseMatch | undefined {
  return matchPhrase(words, DATE_PATTERN);
}

/** Returns the words of every date phrase in `words`, in spoken order. */
export function listDates(words: Word[]): Word[][] {
  const match = matchDate(words);
  return match ? [match.phrase, ...listDates(match.wordsAfter)] : [];
}
