import { createWordSet } from '@earmark/contract/retrieval-terms';

import { matchDate } from '../statements/date-phrases';
import { isImperative } from '../statements/grammar';
import { endsWithPause, hasTag, matchPhrase, type Word } from '../statements/statement';
import { createAlternation } from '../statements/vocabulary';
import { RESPONSIBILITY, startsWithTaskVerb } from './task-cues';

const IMPERATIVE_STRENGTH = 0.5;
const MAX_OPENING_WORD_COUNT = 6;
/** These open a task only together with a date: "Get a blood test next week." */
const GENERAL_VERBS = createWordSet('come do get give go make move put start take');

export type TaskOwner = 'speaker' | 'addressee' | 'subject' | 'nobody';

interface TaskTrigger {
  /** Ends just before the task's verb. */
  pattern: RegExp;
  owner: TaskOwner;
  /** How strongly the phrase alone signals a task. */
  strength: number;
}

function createTrigger(owner: TaskOwner, strength: number, phraseList: string): TaskTrigger {
  return { pattern: new RegExp(`(?<=^| )${createAlternation(phraseList)}(?= )`), owner, strength };
}

const ADVERB = '(?: (?:also|still|just|really|all|both|definitely|probably|then|do))?';
const FUTURE = `(?:'ll|${ADVERB} will| shall|(?:'m|'re| am| are)${ADVERB} (?:going|planning) to| plan to| promise to)`;
const OBLIGATION = `(?:${ADVERB} (?:need to|have to|must|got to)|(?:'ve| have)${ADVERB} got to|(?:'m|'re| am| are) supposed to)`;

/** The first trigger in a clause applies; of two at the same word, the one listed first. */
const TASK_TRIGGERS = [
  createTrigger(
    'nobody',
    4,
    `remind (?:me|myself|us) to, ^remember to, (?:don't|do not) forget to, ^(?:to-?do|reminder)(?: to)?,
     (?:action items?|next steps?|homework|assignment|(?:first|your) task)(?: for(?: \\S+){1,3}?)? (?:is|are|will be) to,
     ^action items?, ^need to`,
  ),
  createTrigger(
    'speaker',
    2,
    `i${FUTURE}, i${OBLIGATION}, i(?:'ve)? (?:(?:promised|told) \\S+|promised|said)(?: that)? i(?:'d| would),
     i (?:promised|agreed|offered) to, (?:asked|wants|needs) me to, my (?:job|task)(?: is)? to`,
  ),
  createTrigger(
    'speaker',
    1,
    `i${ADVERB} (?:should|can|could|hope to|want to), i(?:'d| would) like to, let me`,
  ),
  createTrigger(
    'nobody',
    1,
    `(?:we|someone|somebody|everyone|everybody)${OBLIGATION}, (?:some|every)(?:one|body) (?:needs to|has to|should),
     if (?:some|any)(?:one|body) (?:could|can)`,
  ),
  createTrigger(
    'nobody',
    1,
    `we${FUTURE}, we${ADVERB} should, let's(?! (?:(?:take|have) a )?look at), we ought to`,
  ),
  createTrigger('nobody', 0.5, `we${ADVERB} can`),
  createTrigger(
    'addressee',
    2,
    `(?:can|could|would|will) (?:you|someone|somebody), (?:i|we)(?:'d like| would like| want| need|(?:'ll| will)?${ADVERB} ask) (?:you|everyone|everybody)(?: all)? to,
     (?:make|be) sure (?:to|(?:that )?you), please, if you (?:could|can)`,
  ),
  createTrigger(
    'addressee',
    0.5,
    `you${FUTURE}, you${OBLIGATION}, you${ADVERB} should, why don't you`,
  ),
  createTrigger('addressee', 2, `you(?:'re| are)(?= ${RESPONSIBILITY})`),
  createTrigger(
    'subject',
    2,
    `(?:is|are)(?= ${RESPONSIBILITY}), will, (?:is|are) going to, needs? to, ha(?:s|ve) to, should, (?:agreed|promised|offered|volunteered) to,
     (?<=\\b(?:i|we)(?:'ve)? (?:asked|told) \\S+ )to`,
  ),
];

export interface TriggerMatch {
  owner: TaskOwner;
  strength: number;
  wordsBefore: Word[];
  wordsAfter: Word[];
}

/** Returns the trigger phrases of `clause`, earliest first. */
export function findTriggers(clause: Word[]): TriggerMatch[] {
  const matches = TASK_TRIGGERS.flatMap(({ pattern, owner, strength }) => {
    const match = matchPhrase(clause, pattern);
    return match ? { ...match, owner, strength } : [];
  });
  return matches.sort((left, right) => left.wordsBefore.length - right.wordsBefore.length);
}

/** Many task verbs are also nouns: "Test results are late" is no command, and "Call Bob" is. */
function isCommand(words: Word[]): boolean {
  if (!startsWithTaskVerb(words)) {
    return GENERAL_VERBS.has(words[0]?.normal ?? '') && matchDate(words) !== undefined;
  }
  const hasOwnVerb = words
    .slice(1, 4)
    .some(
      (word, index) =>
        hasTag(word, 'AUX', 'VERB') &&
        !word.normal.endsWith('ing') &&
        hasTag(words[index], 'NOUN', 'PROPN', 'VERB'),
    );
  const takesObject = hasTag(words[1], 'PROPN', 'NOUN', 'NUM', 'ADJ', 'ADV', 'ADP');
  return !hasOwnVerb && !endsWithPause(words[0]) && (isImperative(words) || takesObject);
}

/** Matches "Send the file", "Ana, send the file" and "For Monday, read chapter two". */
export function findImperatives(clause: Word[]): TriggerMatch[] {
  const openingLength = clause.slice(0, MAX_OPENING_WORD_COUNT).findIndex(endsWithPause) + 1;
  return [0, openingLength]
    .map((index) => ({ wordsBefore: clause.slice(0, index), wordsAfter: clause.slice(index) }))
    .filter(({ wordsAfter }) => isCommand(wordsAfter))
    .map((match) => ({ ...match, owner: 'addressee', strength: IMPERATIVE_STRENGTH }));
}
