import { isImperative } from '../statements/grammar';
import { endsWithPause, hasTag, joinNormalForms, type Word } from '../statements/statement';
import { createAlternation } from '../statements/vocabulary';
import { RESPONSIBILITY, startsWithTaskVerb } from './task-cues';

const IMPERATIVE_STRENGTH = 0.5;
const MAX_OPENING_WORD_COUNT = 6;

export type TaskOwner = 'speaker' | 'addressee' | 'subject' | 'nobody';

interface TaskTrigger {
  /** Ends just before the task's verb. */
  pattern: RegExp;
  owner: TaskOwner;
  /** How strongly the phrase alone signals a task. */
  strength: number;
}

function createTrigger(owner: TaskOwner, strength: number, phraseList: string): TaskTrigger {
  return { pattern: new RegExp(`(?<=^| )${createAlternation(phraseList)} `), owner, strength };
}

const ADVERB = '(?: (?:also|still|just|really|all|both|definitely|probably|then|do))?';
const FUTURE = `(?:'ll|${ADVERB} will| shall|(?:'m|'re| am| are)${ADVERB} (?:going|planning) to| plan to| promise to)`;
const OBLIGATION = `(?:${ADVERB} (?:need to|have to|must|got to)|(?:'ve| have)${ADVERB} got to)`;

/** The first trigger in a clause applies; of two at the same word, the one listed first. */
const TASK_TRIGGERS = [
  createTrigger(
    'nobody',
    4,
    `remind (?:me|myself|us) to, ^remember to, (?:don't|do not) forget to, ^(?:to-?do|reminder)(?: to)?,
     (?:action items?|next steps?|homework|assignment)(?: for \\S+(?: week)?)? (?:is|are|will be) to,
     ^action items?, ^need to`,
  ),
  createTrigger('speaker', 2, `i${FUTURE}, i${OBLIGATION}`),
  createTrigger('speaker', 1, `i${ADVERB} (?:should|can|could|hope to|want to), let me`),
  createTrigger(
    'nobody',
    1,
    `(?:we|someone|somebody|everyone|everybody)${OBLIGATION}, (?:some|every)(?:one|body) (?:needs to|has to|should)`,
  ),
  createTrigger('nobody', 1, `we${FUTURE}, we${ADVERB} should, let's, we ought to`),
  createTrigger('nobody', 0.5, `we${ADVERB} can`),
  createTrigger(
    'addressee',
    2,
    `(?:can|could|would|will) you, (?:i|we)(?:'d like| would like| want| need|(?:'ll| will)?${ADVERB} ask) (?:you|everyone|everybody)(?: all)? to,
     (?:make|be) sure (?:to|(?:that )?you), please, if you (?:could|can)`,
  ),
  createTrigger('addressee', 0.5, `you${FUTURE}, you${OBLIGATION}, you${ADVERB} should`),
  createTrigger('addressee', 2, `you(?:'re| are)(?= ${RESPONSIBILITY})`),
  createTrigger(
    'subject',
    2,
    `(?:is|are)(?= ${RESPONSIBILITY}), will, (?:is|are) going to, needs? to, ha(?:s|ve) to, should, (?:agreed|promised|offered|volunteered) to`,
  ),
];

export interface TriggerMatch {
  owner: TaskOwner;
  strength: number;
  wordsBefore: Word[];
  wordsAfter: Word[];
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

/** Returns the trigger phrases of `clause`, earliest first. */
export function findTriggers(clause: Word[]): TriggerMatch[] {
  const clauseText = `${joinNormalForms(clause)} `;
  const matches = TASK_TRIGGERS.flatMap(({ pattern, owner, strength }) => {
    const match = pattern.exec(clauseText);
    if (!match) {
      return [];
    }
    const startIndex = countSpaces(clauseText.slice(0, match.index));
    const wordsAfter = clause.slice(startIndex + countSpaces(match[0]));
    return { owner, strength, wordsBefore: clause.slice(0, startIndex), wordsAfter };
  });
  return matches.sort((left, right) => left.wordsBefore.length - right.wordsBefore.length);
}

/** Many task verbs are also nouns: "Test results are late" is no command, and "Call Bob" is. */
function isCommand(words: Word[]): boolean {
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
    .filter(({ wordsAfter }) => startsWithTaskVerb(wordsAfter) && isCommand(wordsAfter))
    .map((match) => ({ ...match, owner: 'addressee', strength: IMPERATIVE_STRENGTH }));
}
