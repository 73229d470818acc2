import { createWordSet } from '@earmark/contract/retrieval-terms';

const NUMBER_WORDS = createWordSet(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred
  thousand million billion trillion
`);

const NUMBER_PATTERN = new RegExp(`^(?:\\d|(?:${[...NUMBER_WORDS].join('|')})(?:-|$))`);

export const DAY_WORDS = createWordSet(`
  monday tuesday wednesday thursday friday saturday sunday today tomorrow tonight yesterday
`);

export const MONTH_WORDS = createWordSet(`
  january february march april may june july august september october november december
`);

/** Words that fit any subject, so they never name a topic or make a line informative. */
export const VAGUE_WORDS = createWordSet(`
  able absolutely alright anyhow aspect aspects bit bits bunch certain certainly cool couple course
  definitely different etcetera exactly example examples fact fine folks good great guess guy guys
  hello hey hi idea ideas interesting kind kinda kinds know little look lot lots mean moment nice
  obviously part particular parts people person place point points pretty question questions reason
  right said say saying see sense somehow somewhere sorry sort sorts stuff sure talk talked talking
  terms thank thanks thing things think thinking thought time times type types various want way ways
  welcome whole
`);

export function isNumber(normal: string): boolean {
  return NUMBER_PATTERN.test(normal);
}

export function isNegation(normal: string): boolean {
  return /^(?:no|not|never|cannot|none|nobody|nothing|neither|nor|without)$|n't$/.test(normal);
}

/** Returns a regular expression group that matches any phrase of the comma-separated `phraseList`. */
export function createAlternation(phraseList: string): string {
  return `(?:${phraseList.trim().replace(/\s+/g, ' ').split(', ').join('|')})`;
}

/** Returns a pattern that finds any phrase of the comma-separated `phraseList` as whole words. */
export function createCuePattern(phraseList: string): RegExp {
  return new RegExp(`\\b${createAlternation(phraseList)}\\b`);
}
