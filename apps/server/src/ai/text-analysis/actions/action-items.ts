import type { SourceSegment } from '@earmark/contract/segments';

import { findNounPhrases } from '../analysis/key-phrases';
import type { Revision } from '../analysis/revisions';
import { splitClauses } from '../statements/clauses';
import { matchDate } from '../statements/date-phrases';
import { trimClause } from '../statements/lead-ins';
import { formatPhrase, formatSentence } from '../statements/note-text';
import { hasDanglingReference } from '../statements/references';
import { listReplies } from '../statements/replies';
import { listSegments, listTerms, type Statement, type Word } from '../statements/statement';
import { formatAssigneeName, formatVolunteerName } from './assignees';
import { findTaskMention, type TaskMention } from './task-mentions';
import { findAcceptance, findDeadlineRemark, isRefused, listDeadlineWords } from './task-replies';
import { type Conversation, findTaskSubject, isClearTask, isLikelyTask } from './task-score';
import { replaceDate, resolveObject, splitDatedTasks } from './task-wording';

const REPLY_STATEMENT_COUNT = 2;
/** Allows one modifier between the verb and its object: "send the signed contract". */
const MAX_OBJECT_TERM_INDEX = 2;
/** These bound the work of merging when a transcript is little but tasks. */
const MAX_COMPARED_TASK_COUNT = 200;
const MAX_CITED_SEGMENT_COUNT = 4;
const MAX_DEADLINE_TEXT_LENGTH = 1000;

export interface Task {
  text: string;
  assigneeName: string | undefined;
  statement: Statement;
  /** The task followed by the remarks on it, any of which may hold the deadline. */
  deadlineText: string;
  /** The reply that took the task on. */
  acceptance: Statement | undefined;
  segments: SourceSegment[];
  terms: string[];
}

/** Returns the words in which to look for what a pronoun of `clause` refers to. */
function listAntecedentWords(
  clause: Word[],
  { words }: Statement,
  previousStatement: Statement | undefined,
): Word[] {
  const earlierWords = words.slice(
    0,
    words.findIndex((word) => word === clause[0]),
  );
  return findNounPhrases(earlierWords).length > 0 ? earlierWords : (previousStatement?.words ?? []);
}

/** Whether `revision` cancels the task with `terms`; a statement can hold several tasks. */
function isWithdrawn(terms: string[], revision: Revision | undefined): boolean {
  return revision?.kind === 'withdrawal' && revision.terms.every((term) => terms.includes(term));
}

/** Applies the date of "Make that Tuesday", or of a reply such as "I can do it on Tuesday". */
function rescheduleTask(
  words: Word[],
  correction: Statement | undefined,
  acceptance: Statement | undefined,
): Word[] {
  const acceptedDate = acceptance && matchDate(listDeadlineWords(acceptance));
  const newDate =
    matchDate(correction?.words ?? []) ??
    (acceptedDate?.wordsBefore.length === 0 ? acceptedDate : undefined);
  return newDate ? replaceDate(words, newDate.phrase) : words;
}

function createTask(
  mention: TaskMention,
  statement: Statement,
  statementIndex: number,
  conversation: Conversation,
): Task | undefined {
  const { statements, speakerLabels, revisions } = conversation;
  const replies = listReplies(statements, statementIndex, REPLY_STATEMENT_COUNT);
  const acceptance = findAcceptance(mention, statement, replies);
  const wasRefused = isRefused(statement, replies);
  const revision = revisions.get(statement);
  const isClear = isClearTask(mention.words, conversation);
  const subject =
    isClear && !hasDanglingReference(mention.words)
      ? undefined
      : findTaskSubject(mention, statementIndex, conversation);
  if (
    (wasRefused && !acceptance) ||
    isWithdrawn(listTerms(mention.words), revision) ||
    !(isClear || subject) ||
    !isLikelyTask(mention, acceptance !== undefined, statementIndex, conversation)
  ) {
    return undefined;
  }

  const correction = revision?.kind === 'correction' ? revision.statement : undefined;
  const words = rescheduleTask(mention.words, correction, acceptance);
  // A correction of anything but the date cannot be applied to the wording, so it is quoted.
  const quotation = subject ?? (words === mention.words ? correction : undefined);
  const deadlineRemark = findDeadlineRemark(statements[statementIndex + 1]);
  const remarks = [acceptance, deadlineRemark, correction, subject];
  const volunteer = mention.owner === 'speaker' ? statement : acceptance;
  const text = formatPhrase(words);
  return {
    text: quotation ? `${text}: “${quotation.text}”` : text,
    deadlineText: [
      words,
      acceptance ? listDeadlineWords(acceptance) : [],
      deadlineRemark?.words ?? [],
    ]
      .map((phrase) => formatSentence(phrase, false))
      .join(' '),
    assigneeName:
      formatAssigneeName(wasRefused ? [] : mention.name, speakerLabels) ??
      formatVolunteerName(volunteer?.speakerLabel, speakerLabels),
    statement,
    acceptance,
    segments: [
      ...new Set([...listSegments(words), ...remarks.flatMap((remark) => remark?.segments ?? [])]),
    ],
    terms: listTerms([...words, ...(subject?.words ?? [])]),
  };
}

function listMentions(
  statement: Statement,
  previousStatement: Statement | undefined,
  speakerLabels: string[],
): TaskMention[] {
  return splitClauses(statement.words).flatMap((clause) => {
    const mention = findTaskMention(trimClause(clause), statement.isQuestion, speakerLabels);
    if (!mention) {
      return [];
    }
    const antecedentWords = listAntecedentWords(clause, statement, previousStatement);
    return splitDatedTasks(resolveObject(mention.words, antecedentWords)).map((words) => ({
      ...mention,
      words,
    }));
  });
}

/** Whether `fuller` has the verb and object of `task`, and all of its other terms. */
function restatesTask(fuller: Task, task: Task): boolean {
  const [verbTerm, objectTerm = ''] = task.terms;
  return (
    fuller.terms[0] === verbTerm &&
    fuller.terms.indexOf(objectTerm) <= MAX_OBJECT_TERM_INDEX &&
    task.terms.every((term) => fuller.terms.includes(term))
  );
}

function isSameTask(left: Task, right: Task): boolean {
  return (
    (!left.assigneeName || !right.assigneeName || left.assigneeName === right.assigneeName) &&
    (restatesTask(left, right) || restatesTask(right, left))
  );
}

/** Keeps the fullest wording of a task that is repeated, as in a closing recap. */
function mergeRepeatedTasks(tasks: Task[]): Task[] {
  const mergedTasks: Task[] = [];
  for (const task of tasks) {
    const earlierTask = mergedTasks
      .slice(-MAX_COMPARED_TASK_COUNT)
      .find((candidate) => isSameTask(candidate, task));
    if (earlierTask) {
      const fullerTask = task.terms.length > earlierTask.terms.length ? task : earlierTask;
      const segments = new Set([...fullerTask.segments, ...earlierTask.segments, ...task.segments]);
      mergedTasks[mergedTasks.lastIndexOf(earlierTask)] = {
        ...fullerTask,
        assigneeName: earlierTask.assigneeName ?? task.assigneeName,
        deadlineText: `${task.deadlineText} ${earlierTask.deadlineText}`.slice(
          0,
          MAX_DEADLINE_TEXT_LENGTH,
        ),
        segments: [...segments].slice(0, MAX_CITED_SEGMENT_COUNT),
      };
    } else {
      mergedTasks.push(task);
    }
  }
  return mergedTasks;
}

/** Returns the tasks of an English conversation, in spoken order. */
export function findTasks(conversation: Conversation): Task[] {
  const { statements, speakerLabels, revisions } = conversation;
  const tasks = statements.flatMap((statement, index) =>
    listMentions(statement, statements[index - 1], speakerLabels).flatMap(
      (mention) => createTask(mention, statement, index, conversation) ?? [],
    ),
  );
  // "I'll do it" and "Push it to Friday" refer to an earlier task and are not further ones.
  const remarks = new Set([
    ...tasks.map(({ acceptance }) => acceptance),
    ...Array.from(revisions.values(), ({ statement }) => statement),
  ]);
  return mergeRepeatedTasks(
    tasks.filter(({ statement }) => !(statement.isDependent && remarks.has(statement))),
  );
}

/** Returns `task` as a line of notes, with its assignee. */
export function formatTask({ text, assigneeName }: Task): string {
  return (assigneeName ? `${text} (${assigneeName})` : text).replace(/(?<!”)$/, '.');
}
