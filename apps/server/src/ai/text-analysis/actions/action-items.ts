import type { SourceSegment } from '@earmark/contract/segments';

import { findNounPhrases } from '../analysis/key-phrases';
import { splitClauses } from '../statements/clauses';
import { trimClause } from '../statements/lead-ins';
import { formatPhrase } from '../statements/note-text';
import { listReplies } from '../statements/replies';
import { listSegments, listTerms, type Statement, type Word } from '../statements/statement';
import { formatAssigneeName, formatVolunteerName } from './assignees';
import { findTaskMention } from './task-mentions';
import { findAcceptance, findDeadlineRemark, isRefused } from './task-replies';
import { type Conversation, findTaskSubject, isClearTask, isLikelyTask } from './task-score';
import { resolveObject } from './task-wording';

const REPLY_STATEMENT_COUNT = 2;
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

function findClauseTask(
  clause: Word[],
  statement: Statement,
  statementIndex: number,
  conversation: Conversation,
): Task | undefined {
  const { statements, speakerLabels } = conversation;
  const mention = findTaskMention(trimClause(clause), statement.isQuestion, speakerLabels);
  if (!mention) {
    return undefined;
  }
  const words = resolveObject(
    mention.words,
    listAntecedentWords(clause, statement, statements[statementIndex - 1]),
  );
  const replies = listReplies(statements, statementIndex, REPLY_STATEMENT_COUNT);
  const acceptance = findAcceptance(mention, statement, replies);
  const isClear = isClearTask(words, conversation);
  const subject = isClear ? undefined : findTaskSubject(mention, statementIndex, conversation);
  if (
    isRefused(statement, replies) ||
    !(isClear || subject) ||
    !isLikelyTask(mention, acceptance !== undefined, statementIndex, conversation)
  ) {
    return undefined;
  }
  const volunteer = mention.owner === 'speaker' ? statement : acceptance;
  const text = formatPhrase(words);
  const remarks = [acceptance, findDeadlineRemark(statements[statementIndex + 1])].filter(
    (remark) => remark !== undefined,
  );
  return {
    text: subject ? `${text}: “${subject.text}”` : text,
    deadlineText: [`${text}.`, ...remarks.map((remark) => remark.text)].join(' '),
    assigneeName:
      formatAssigneeName(mention.name, speakerLabels) ??
      formatVolunteerName(volunteer?.speakerLabel, speakerLabels),
    statement,
    acceptance,
    segments: [
      ...new Set([
        ...listSegments(words),
        ...[...remarks, subject].flatMap((source) => source?.segments ?? []),
      ]),
    ],
    terms: listTerms([...words, ...(subject?.words ?? [])]),
  };
}

function isSameTask(left: Task, right: Task): boolean {
  return (
    left.terms[0] === right.terms[0] &&
    (!left.assigneeName || !right.assigneeName || left.assigneeName === right.assigneeName) &&
    (left.terms.every((term) => right.terms.includes(term)) ||
      right.terms.every((term) => left.terms.includes(term)))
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
  const tasks = conversation.statements.flatMap((statement, statementIndex) =>
    splitClauses(statement.words).flatMap(
      (clause) => findClauseTask(clause, statement, statementIndex, conversation) ?? [],
    ),
  );
  // "I'll do it" accepts the task before it and is not a second one.
  const acceptances = new Set(tasks.map(({ acceptance }) => acceptance));
  return mergeRepeatedTasks(
    tasks.filter(({ statement }) => !(statement.isDependent && acceptances.has(statement))),
  );
}

/** Returns `task` as a line of notes, with its assignee. */
export function formatTask({ text, assigneeName }: Task): string {
  return (assigneeName ? `${text} (${assigneeName})` : text).replace(/(?<!”)$/, '.');
}
