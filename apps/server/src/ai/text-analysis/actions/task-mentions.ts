import { endsMidPhrase, isFluent, isImperative } from '../statements/grammar';
import { trimClause } from '../statements/lead-ins';
import {
  countLeadingWords,
  endsWithPause,
  hasTag,
  joinNormalForms,
  type Word,
} from '../statements/statement';
import { createCuePattern, isNegation } from '../statements/vocabulary';
import { isKnownWord } from '../statements/word-frequency';
import { findResponsibleParty, findTrailingName } from './assignees';
import {
  DEADLINE_PATTERN,
  NON_TASK_PATTERN,
  TASK_PADDING_PATTERN,
  TASK_PHRASE_PATTERN,
  TASK_TRIGGERS,
  TASK_VERBS,
  type TaskOwner,
} from './task-cues';

const IMPERATIVE_STRENGTH = 0.5;
const NAMED_ADDRESSEE_STRENGTH = 2.5;
const CONDITION_PENALTY = 1;
const MAX_TIME_PHRASE_WORD_COUNT = 6;
/** In "I wonder whether we should" or "the report that I'll write", no task is taken on. */
const EMBEDDING_PATTERN = createCuePattern(`
  (?:if|whether|when|what|how|why|where|which|who|before|after|unless|do|did|does|maybe if)$, doubt,
  wonder, suppose, imagine
`);

/** A clause that proposes, requests or accepts a task. */
export interface TaskMention {
  /** The task, starting with its verb. */
  words: Word[];
  owner: TaskOwner;
  /** The words that name the assignee; empty if the clause names none. */
  name: Word[];
  strength: number;
}

interface TriggerMatch {
  owner: TaskOwner;
  strength: number;
  wordsBefore: Word[];
  wordsAfter: Word[];
}

export function startsWithTaskVerb(words: Word[]): boolean {
  return TASK_VERBS.has(words[0]?.normal ?? '') || TASK_PHRASE_PATTERN.test(joinNormalForms(words));
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

function findTriggers(clause: Word[]): TriggerMatch[] {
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

/** Matches "Send the file", "Ana, send the file" and "For Monday, read chapter two". */
function findImperatives(clause: Word[]): TriggerMatch[] {
  const openingLength = clause.slice(0, MAX_TIME_PHRASE_WORD_COUNT).findIndex(endsWithPause) + 1;
  return [0, openingLength]
    .map((index) => ({ wordsBefore: clause.slice(0, index), wordsAfter: clause.slice(index) }))
    .filter(({ wordsAfter }) => startsWithTaskVerb(wordsAfter) && isCommand(wordsAfter))
    .map((match) => ({ ...match, owner: 'addressee', strength: IMPERATIVE_STRENGTH }));
}

/** Many task verbs are also nouns: "Test results are late" is no command, and "Call Bob" is. */
function isCommand(words: Word[]): boolean {
  const hasOwnVerb = words
    .slice(1, 4)
    .some(
      (word, index) => hasTag(word, 'AUX', 'VERB') && hasTag(words[index], 'NOUN', 'PROPN', 'VERB'),
    );
  return (
    !hasOwnVerb &&
    !endsWithPause(words[0]) &&
    (isImperative(words) || hasTag(words[1], 'PROPN', 'NOUN', 'NUM'))
  );
}

/** Removes padding, and turns "be working on" into "work on". */
function normalizeTask(words: Word[]): Word[] {
  const task = words.slice(countLeadingWords(words, TASK_PADDING_PATTERN));
  const [firstWord, verb, ...remainingWords] = task;
  const baseForm = verb?.normal.replace(/ing$/, '') ?? '';
  const infinitive = [verb?.term, baseForm].find((form) => form !== undefined && isKnownWord(form));
  if (firstWord?.normal === 'be' && verb?.normal.endsWith('ing') && infinitive) {
    return [{ ...verb, text: infinitive, normal: infinitive }, ...remainingWords];
  }
  return task;
}

function isTask(words: Word[]): boolean {
  return (
    words.length > 1 &&
    (hasTag(words[0], 'VERB') ||
      /^(?:do|be|have)$/.test(words[0]?.normal ?? '') ||
      startsWithTaskVerb(words)) &&
    !/[^s]s$|[^e]ed$|...ing$/.test(words[0]?.normal.replace('focus', '') ?? '') &&
    !NON_TASK_PATTERN.test(joinNormalForms(words)) &&
    isFluent(words) &&
    !endsMidPhrase(words)
  );
}

/** Returns `task` followed by `phrase`, which opened the clause. */
function appendOpeningPhrase(task: Word[], phrase: Word[]): Word[] {
  return [...task, ...phrase].map((word, index) => {
    if (index === task.length - 1) {
      return { ...word, text: word.text.replace(/[.,?!]$/, '') };
    }
    const hasSentenceCapital = index === task.length && !/^(?!today).*day/.test(word.normal);
    return hasSentenceCapital ? { ...word, text: word.text.toLowerCase() } : word;
  });
}

function createMention(match: TriggerMatch, speakerLabels: string[]): TaskMention | undefined {
  const { owner, wordsBefore } = match;
  const opening = wordsBefore.slice(0, wordsBefore.findLastIndex(endsWithPause) + 1);
  const governingWords = wordsBefore.slice(opening.length);
  if (
    governingWords.some(({ normal }) => isNegation(normal)) ||
    EMBEDDING_PATTERN.test(joinNormalForms(governingWords))
  ) {
    return undefined;
  }

  let { strength } = match;
  let words = normalizeTask(match.wordsAfter);
  let name: Word[] = [];
  if (owner === 'subject') {
    name = findResponsibleParty(governingWords, speakerLabels);
  } else if (owner === 'addressee') {
    const closingName = findTrailingName(words);
    const isClosingVocative =
      closingName.length > 0 && endsWithPause(words.at(-closingName.length - 1));
    name = isClosingVocative ? closingName : findTrailingName(wordsBefore);
    words = isClosingVocative ? trimClause(words.slice(0, -closingName.length)) : words;
    strength = name.length > 0 ? NAMED_ADDRESSEE_STRENGTH : strength;
  }
  if (!isTask(words) || (owner === 'subject' && name.length === 0)) {
    return undefined;
  }

  const phrase = wordsBefore.filter((word) => !name.includes(word));
  const isCondition = /^(?:if|once|when|unless|as soon as)\b/.test(joinNormalForms(phrase));
  const isTimePhrase =
    phrase.length <= MAX_TIME_PHRASE_WORD_COUNT && DEADLINE_PATTERN.test(joinNormalForms(phrase));
  return {
    words:
      (isCondition || isTimePhrase) && !endsMidPhrase(phrase)
        ? appendOpeningPhrase(words, phrase)
        : words,
    owner,
    name,
    strength: isCondition ? strength - CONDITION_PENALTY : strength,
  };
}

/** Returns the task in `clause`, if it has one. A question has one only when it is a request. */
export function findTaskMention(
  clause: Word[],
  isQuestion: boolean,
  speakerLabels: string[],
): TaskMention | undefined {
  const matches = isQuestion
    ? findTriggers(clause).filter(({ owner }) => owner === 'addressee')
    : [...findTriggers(clause), ...findImperatives(clause)];
  return matches.map((match) => createMention(match, speakerLabels)).find(Boolean);
}
