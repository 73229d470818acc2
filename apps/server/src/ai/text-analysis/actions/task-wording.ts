import { findNounPhrases } from '../analysis/key-phrases';
import { listDates } from '../statements/date-phrases';
import {
  endsMidPhrase,
  isFiniteVerb,
  isFluent,
  isImperative,
  isSubjectPronoun,
  isUninflected,
} from '../statements/grammar';
import {
  countLeadingWords,
  endsWithPause,
  hasTag,
  joinNormalForms,
  type Word,
} from '../statements/statement';
import { isNegation, MONTH_WORDS } from '../statements/vocabulary';
import { isKnownWord } from '../statements/word-frequency';
import {
  hasDeadline,
  NON_TASK_PATTERN,
  RESPONSIBILITY,
  startsWithTaskVerb,
  TASK_PADDING_PATTERN,
} from './task-cues';

const RESPONSIBILITY_PATTERN = new RegExp(`^(?:be )?${RESPONSIBILITY} `);

function removeClosingPunctuation(word: Word): Word {
  return { ...word, text: word.text.replace(/[.,;?!]$/, '') };
}

function opensRemark(word: Word, index: number, task: Word[]): boolean {
  if (word.normal === 'but') {
    return task.slice(index).some(isFiniteVerb);
  }
  const opensAfterPause = isSubjectPronoun(word) || /^(?:so|which)$/.test(word.normal);
  return (
    /^(?:because|although)$/.test(word.normal) ||
    (opensAfterPause && endsWithPause(task[index - 1]))
  );
}

/** Returns `task` without a remark that follows it, as in "call Bob, because he knows". */
function removeRemark(task: Word[]): Word[] {
  const remarkIndex = task.findIndex(opensRemark);
  return remarkIndex < 2 || hasDeadline(task.slice(remarkIndex))
    ? task
    : task.slice(0, remarkIndex);
}

/** Turns "be working on" into "work on", and "be in charge of" into "handle". */
function convertToImperative(task: Word[]): Word[] {
  const [firstWord, verb, ...remainingWords] = task;
  const responsibilityLength = countLeadingWords(task, RESPONSIBILITY_PATTERN);
  if (firstWord && responsibilityLength > 0) {
    return [
      { ...firstWord, text: 'handle', normal: 'handle' },
      ...task.slice(responsibilityLength),
    ];
  }
  if (
    /^(?:be|mind)$/.test(firstWord?.normal ?? '') &&
    verb?.normal.endsWith('ing') &&
    verb.term &&
    isKnownWord(verb.term)
  ) {
    return [{ ...verb, text: verb.term, normal: verb.term }, ...remainingWords];
  }
  return task;
}

/** Returns the words after a trigger as a plain imperative. */
export function normalizeTask(words: Word[]): Word[] {
  return convertToImperative(
    removeRemark(words.slice(countLeadingWords(words, TASK_PADDING_PATTERN))),
  );
}

/** Whether `words` are a whole imperative phrase about something that a person can do. */
export function isTaskPhrase(words: Word[]): boolean {
  const [verb, nextWord] = words;
  if (!verb || !isUninflected(verb) || isNegation(verb.normal) || hasTag(nextWord, 'AUX')) {
    return false;
  }
  return (
    (isImperative(words) || /^(?:do|be|have)$/.test(verb.normal) || startsWithTaskVerb(words)) &&
    !NON_TASK_PATTERN.test(joinNormalForms(words)) &&
    isFluent(words) &&
    !endsMidPhrase(words)
  );
}

/** Turns "Tomorrow" and "call Bob." into "call Bob tomorrow". */
export function appendPhrase(task: Word[], phrase: Word[]): Word[] {
  return [
    ...task.slice(0, -1),
    ...task.slice(-1).map(removeClosingPunctuation),
    ...phrase.map((word, index) => {
      const isName = /^(?!today).+day$/.test(word.normal) || MONTH_WORDS.has(word.normal);
      return index === 0 && !isName ? { ...word, text: word.text.toLowerCase() } : word;
    }),
  ];
}

/** Replaces the pronoun of "send it" when `precedingWords` have just one noun phrase. */
export function resolveObject(task: Word[], precedingWords: Word[]): Word[] {
  const [verb, pronoun, ...remainingWords] = task;
  if (!verb || !/^(?:(?:it|them)\W?|that\W)$/.test(pronoun?.text ?? '')) {
    return task;
  }
  const [antecedent = [], ...otherPhrases] = findNounPhrases(precedingWords);
  const determiner = precedingWords[precedingWords.findIndex((word) => word === antecedent[0]) - 1];
  if (
    otherPhrases.length > 0 ||
    !determiner ||
    !/^(?:the|an?|our|my|your)$/.test(determiner.normal)
  ) {
    return task;
  }
  return [
    verb,
    { ...determiner, text: 'the' },
    ...antecedent.map(removeClosingPunctuation),
    ...remainingWords,
  ];
}

/** Returns `task` with `newDate` in place of its date, or unchanged unless it has exactly one. */
export function replaceDate(task: Word[], newDate: Word[]): Word[] {
  const [date, ...otherDates] = listDates(task);
  if (!date || otherDates.length > 0) {
    return task;
  }
  // "On Monday" becomes "on Tuesday", but not "on tomorrow".
  const needsPreposition = !/^(?:by|on|before|to\w+|next|this)$/.test(newDate[0]?.normal ?? '');
  const replacedWords = needsPreposition && hasTag(date[0], 'ADP') ? date.slice(1) : date;
  const startIndex = task.findIndex((word) => word === replacedWords[0]);
  return [
    ...appendPhrase(task.slice(0, startIndex), newDate.map(removeClosingPunctuation)),
    ...task.slice(startIndex + replacedWords.length),
  ];
}

/** Splits "call Bob today and pay the rent by Friday" into tasks that each have a deadline. */
export function splitDatedTasks(task: Word[]): Word[][] {
  const andIndex = task.findIndex(
    ({ normal }, index) =>
      normal === 'and' &&
      startsWithTaskVerb(task.slice(index + 1)) &&
      hasDeadline(task.slice(0, index)) &&
      hasDeadline(task.slice(index + 1)),
  );
  return andIndex < 0
    ? [task]
    : [task.slice(0, andIndex), ...splitDatedTasks(task.slice(andIndex + 1))];
}
