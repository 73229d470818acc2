import type { SourceSegment } from '@earmark/contract/segments';

import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { findNounPhrases } from '../analysis/key-phrases';
import { splitClauses } from '../statements/clauses';
import { hasDanglingReference } from '../statements/grammar';
import { trimClause } from '../statements/lead-ins';
import { formatPhrase } from '../statements/note-text';
import { listReplies } from '../statements/replies';
import {
  joinNormalForms,
  listSegments,
  listTerms,
  type Statement,
  type Word,
} from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';
import { formatAssigneeName } from './assignees';
import { DEADLINE_PATTERN } from './task-cues';
import { findTaskMention, startsWithTaskVerb, type TaskMention } from './task-mentions';

const TASK_VERB_BONUS = 1.5;
const DEADLINE_BONUS = 2;
const ACCEPTANCE_BONUS = 1.5;
/** Tasks are handed out as a conversation closes. */
const CLOSING_BONUS = 1;
const CLOSING_SHARE = 0.1;
/** In a memo or a stand-up, nearly every "I'll" is a task; in a long discussion, few are. */
const SHORT_RECORDING_BONUS = 1;
const MAX_SHORT_RECORDING_WORD_COUNT = 800;
const MIN_TASK_SCORE = 3;
const MAX_TASK_WORD_COUNT = 32;

const ACCEPTANCE_PATTERN = createCuePattern(`
  i(?:'ll| will| can) (?:\\w+ ){1,3}?(?:it|that|this|them|those), will do, i'm on it, leave (?:it|that) (?:to|with) me
`);
const CONSENT_PATTERN = /^(?:sure|yes|yeah|yep|okay|ok|of course|no problem|absolutely)\b/;
const REFUSAL_PATTERN =
  /^(?:no(?! problem| worries)|nope|sorry|i (?:can't|cannot|won't)|i(?:'ve)? already)\b/;

export interface Task {
  text: string;
  /** The task and any reply that accepted it, either of which may hold the deadline. */
  deadlineText: string;
  assigneeName: string | undefined;
  statement: Statement;
  segments: SourceSegment[];
  terms: string[];
}

type Conversation = Pick<TranscriptAnalysis, 'statements' | 'speakerLabels' | 'wordCount'>;

/** Replaces the pronoun of "send it" when the words before the task have just one noun phrase. */
function resolveObject(task: Word[], precedingWords: Word[]): Word[] {
  const [verb, pronoun, ...remainingWords] = task;
  const [antecedent, ...otherPhrases] = findNounPhrases(precedingWords);
  if (
    !verb ||
    !pronoun ||
    !/^(?:it|them)$/.test(pronoun.normal) ||
    !antecedent ||
    otherPhrases.length > 0
  ) {
    return task;
  }
  const determiner = precedingWords[precedingWords.findIndex((word) => word === antecedent[0]) - 1];
  if (!determiner || !/^(?:the|an?|our|my|your)$/.test(determiner.normal)) {
    return task;
  }
  const object = [{ ...determiner, text: 'the' }, ...antecedent].map((word) => ({
    ...word,
    text: word.text.replace(/[.,?!]$/, ''),
  }));
  return [verb, ...object, ...remainingWords];
}

/** Returns the reply in which another speaker takes the task on. */
function findAcceptance({ owner }: TaskMention, isRequest: boolean, replies: Statement[]) {
  if (owner === 'speaker' || owner === 'subject') {
    return undefined;
  }
  const consent =
    isRequest && CONSENT_PATTERN.test(replies[0]?.cueText ?? '') ? replies[0] : undefined;
  return replies.find(({ cueText }) => ACCEPTANCE_PATTERN.test(cueText)) ?? consent;
}

function getPositionBonus(statementIndex: number, { statements, wordCount }: Conversation): number {
  if (wordCount <= MAX_SHORT_RECORDING_WORD_COUNT) {
    return SHORT_RECORDING_BONUS;
  }
  return statementIndex >= statements.length * (1 - CLOSING_SHARE) ? CLOSING_BONUS : 0;
}

function createTask(
  mention: TaskMention,
  statement: Statement,
  statementIndex: number,
  conversation: Conversation,
): Task | undefined {
  const { statements, speakerLabels } = conversation;
  const wordsBefore = statement.words.slice(
    0,
    statement.words.findIndex((word) => mention.words.includes(word)),
  );
  const previousWords = statements[statementIndex - 1]?.words ?? [];
  const words = resolveObject(
    mention.words,
    findNounPhrases(wordsBefore).length > 0 ? wordsBefore : previousWords,
  );
  const terms = listTerms(words);
  const replies = listReplies(statements, statementIndex, 2);
  const isRequest = mention.owner === 'addressee' && statement.isQuestion;
  const isRefused = isRequest && REFUSAL_PATTERN.test(replies[0]?.cueText ?? '');
  const isClear =
    listTerms(words.slice(1)).length > 0 &&
    !hasDanglingReference(words) &&
    words.length <= MAX_TASK_WORD_COUNT;
  if (isRefused || !isClear) {
    return undefined;
  }

  const acceptance = findAcceptance(mention, isRequest, replies);
  const score =
    mention.strength +
    (startsWithTaskVerb(words) ? TASK_VERB_BONUS : 0) +
    (DEADLINE_PATTERN.test(joinNormalForms(words)) ? DEADLINE_BONUS : 0) +
    (acceptance ? ACCEPTANCE_BONUS : 0) +
    getPositionBonus(statementIndex, conversation);
  if (score < MIN_TASK_SCORE) {
    return undefined;
  }

  const text = formatPhrase(words);
  const volunteer = mention.owner === 'speaker' ? statement : acceptance;
  return {
    text,
    deadlineText: `${text}. ${acceptance?.text ?? ''}`,
    assigneeName:
      formatAssigneeName(mention.name, speakerLabels) ?? getVolunteerName(volunteer, speakerLabels),
    statement,
    segments: [...new Set([...listSegments(mention.words), ...(acceptance?.segments ?? [])])],
    terms,
  };
}

/** "Speaker 1" tells the reader nothing when nobody else speaks. */
function getVolunteerName(volunteer: Statement | undefined, speakerLabels: string[]) {
  const label = volunteer?.speakerLabel ?? '';
  const isSoleUnnamedSpeaker = speakerLabels.length === 1 && /^Speaker \d+$/.test(label);
  return label === '' || isSoleUnnamedSpeaker ? undefined : label;
}

/** Keeps the fullest wording of a task that is repeated, as in a closing recap. */
function mergeRepeatedTasks(tasks: Task[]): Task[] {
  const mergedTasks: Task[] = [];
  for (const task of tasks) {
    const earlierTask = mergedTasks.find(
      ({ terms, assigneeName }) =>
        terms[0] === task.terms[0] &&
        (!assigneeName || !task.assigneeName || assigneeName === task.assigneeName) &&
        (terms.every((term) => task.terms.includes(term)) ||
          task.terms.every((term) => terms.includes(term))),
    );
    if (earlierTask) {
      const fullerTask = task.terms.length > earlierTask.terms.length ? task : earlierTask;
      const assigneeName = earlierTask.assigneeName ?? task.assigneeName;
      mergedTasks[mergedTasks.indexOf(earlierTask)] = { ...fullerTask, assigneeName };
    } else {
      mergedTasks.push(task);
    }
  }
  return mergedTasks;
}

/** Returns the tasks of an English conversation, in spoken order. */
export function findTasks(conversation: Conversation): Task[] {
  const tasks = conversation.statements.flatMap((statement, statementIndex) =>
    splitClauses(statement.words).flatMap((clause) => {
      const mention = findTaskMention(
        trimClause(clause),
        statement.isQuestion,
        conversation.speakerLabels,
      );
      return (mention && createTask(mention, statement, statementIndex, conversation)) ?? [];
    }),
  );
  return mergeRepeatedTasks(tasks);
}

/** Returns `task` as a line of notes, with its assignee. */
export function formatTask({ text, assigneeName }: Task): string {
  return assigneeName ? `${text} (${assigneeName}).` : `${text}.`;
}
