import { endsMidPhrase, isFiniteVerb } from '../statements/grammar';
import { trimClause } from '../statements/lead-ins';
import { endsWithPause, joinNormalForms, type Word } from '../statements/statement';
import { createCuePattern, isNegation } from '../statements/vocabulary';
import { findResponsibleParty, findTrailingName, formatAssigneeName } from './assignees';
import { hasDeadline, PASSIVE_TASK_PATTERN } from './task-cues';
import { findImperatives, findTriggers, type TaskOwner, type TriggerMatch } from './task-triggers';
import { appendPhrase, isTaskPhrase, normalizeTask } from './task-wording';

const NAMED_ADDRESSEE_STRENGTH = 2.5;
/** A name that is not a speaker's may be a company or a product, as in "Acme will lose money". */
const OUTSIDER_STRENGTH = 1.5;
const PASSIVE_STRENGTH = 2.5;
const CONDITION_PENALTY = 1;
const MAX_TIME_PHRASE_WORD_COUNT = 6;
/** "I wonder whether we should" and "before we can" take no task on. */
const EMBEDDING_PATTERN = createCuePattern(`
  (?:if|whether|when|what|how|why|where|which|who|before|after|unless|do|did|does)$, doubt, wonder,
  suppose, imagine, so that$, (?:you|they|people) say
`);

/** A clause that proposes, requests or accepts a task. */
export interface TaskMention {
  /** The task, starting with its verb unless it is passive. */
  words: Word[];
  owner: TaskOwner;
  /** The words that name the assignee; empty if the clause names none. */
  name: Word[];
  strength: number;
}

/** Finds the name in "Ana, can you call?" and "Can you call, Ana?". */
function nameAddressee(mention: TaskMention, wordsBefore: Word[]): TaskMention {
  const closingName = findTrailingName(mention.words);
  const taskWords = mention.words.slice(0, -closingName.length);
  if (endsWithPause(taskWords.at(-1))) {
    return {
      ...mention,
      words: trimClause(taskWords),
      name: closingName,
      strength: NAMED_ADDRESSEE_STRENGTH,
    };
  }
  const name = findTrailingName(wordsBefore);
  return name.length > 0 ? { ...mention, name, strength: NAMED_ADDRESSEE_STRENGTH } : mention;
}

function nameSubject(
  mention: TaskMention,
  subject: Word[],
  speakerLabels: string[],
): TaskMention | undefined {
  const name = findResponsibleParty(subject, speakerLabels);
  const assigneeName = formatAssigneeName(name, speakerLabels);
  if (assigneeName === undefined) {
    return undefined;
  }
  return {
    ...mention,
    name,
    strength: speakerLabels.includes(assigneeName) ? mention.strength : OUTSIDER_STRENGTH,
  };
}

/** Keeps a condition or a time that came before the trigger, as in "Tomorrow I'll call". */
function addOpeningPhrase(mention: TaskMention, wordsBefore: Word[]): TaskMention {
  const phrase = wordsBefore.filter((word) => !mention.name.includes(word));
  const words = endsMidPhrase(phrase) ? mention.words : appendPhrase(mention.words, phrase);
  if (/^(?:if|once|when|unless|as soon as)\b/.test(joinNormalForms(phrase))) {
    return { ...mention, words, strength: mention.strength - CONDITION_PENALTY };
  }
  const isTimePhrase =
    phrase.length <= MAX_TIME_PHRASE_WORD_COUNT &&
    !phrase.some(isFiniteVerb) &&
    hasDeadline(phrase);
  return isTimePhrase ? { ...mention, words } : mention;
}

function createMention(
  { owner, strength, wordsBefore, wordsAfter }: TriggerMatch,
  speakerLabels: string[],
): TaskMention | undefined {
  const governingWords = wordsBefore.slice(wordsBefore.findLastIndex(endsWithPause) + 1);
  if (
    governingWords.some(({ normal }) => isNegation(normal)) ||
    EMBEDDING_PATTERN.test(joinNormalForms(governingWords))
  ) {
    return undefined;
  }
  let mention: TaskMention | undefined = {
    owner,
    strength,
    words: normalizeTask(wordsAfter),
    name: [],
  };
  if (owner === 'addressee') {
    mention = nameAddressee(mention, wordsBefore);
  } else if (owner === 'subject') {
    mention = nameSubject(mention, governingWords, speakerLabels);
  }
  return mention && isTaskPhrase(mention.words)
    ? addOpeningPhrase(mention, wordsBefore)
    : undefined;
}

function findPassiveMention(clause: Word[]): TaskMention | undefined {
  const isPassiveTask =
    PASSIVE_TASK_PATTERN.test(joinNormalForms(clause)) &&
    hasDeadline(clause) &&
    !clause.some(({ normal }) => isNegation(normal));
  if (!isPassiveTask) {
    return undefined;
  }
  const name = endsWithPause(clause[0]) ? findTrailingName(clause.slice(0, 1)) : [];
  return { words: clause.slice(name.length), owner: 'nobody', name, strength: PASSIVE_STRENGTH };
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
  const mention = matches.map((match) => createMention(match, speakerLabels)).find(Boolean);
  return mention ?? (isQuestion ? undefined : findPassiveMention(clause));
}
