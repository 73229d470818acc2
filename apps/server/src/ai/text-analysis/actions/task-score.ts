import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { rateWording } from '../analysis/note-quality';
import { countWordingDefects } from '../analysis/wording-defects';
import { matchDate } from '../statements/date-phrases';
import { hasDanglingReference } from '../statements/references';
import { isAdjacent } from '../statements/replies';
import { joinNormalForms, listTerms, type Statement, type Word } from '../statements/statement';
import { hasDeadline, IMMEDIATE_PATTERN, startsWithTaskVerb } from './task-cues';
import type { TaskMention } from './task-mentions';

const TASK_VERB_BONUS = 1.5;
const DEADLINE_BONUS = 2;
const ACCEPTANCE_BONUS = 1.5;
const IMMEDIATE_PENALTY = 1.5;
/** In a memo or a stand-up, nearly every "I'll" is a task; in a long discussion, few are. */
const SHORT_RECORDING_BONUS = 1;
/** "We'll" announces the agenda as a conversation opens, and hands out tasks as it closes. */
const OPENING_PENALTY = 0.5;
const CLOSING_BONUS = 1;
const OPENING_SHARE = 0.1;
const CLOSING_SHARE = 0.2;
/** Tasks are handed out where the talk turns to dates. */
const NEARBY_DEADLINE_BONUS = 1.5;
const NEARBY_STATEMENT_COUNT = 8;

const MIN_TASK_SCORE = 2.5;
/** In a long lecture, speech or interview, "we must" and "I'll" are mostly rhetoric. */
const MIN_PRESENTATION_TASK_SCORE = 4.5;
const MIN_SUBJECT_WORDING_RATE = 0.56;
/** With this many terms, a task is specific enough to act on even if it has a pronoun. */
const SPECIFIC_TERM_COUNT = 3;
const MAX_TASK_WORD_COUNT = 28;
const MAX_PROMISE_WORD_COUNT = 8;
const MAX_SUBJECT_WORD_COUNT = 22;
const SUBJECT_LOOKBACK_COUNT = 3;

export interface Conversation extends Pick<
  TranscriptAnalysis,
  'statements' | 'revisions' | 'speakerLabels' | 'isShort'
> {
  isPresentation?: boolean;
}

function getContextBonus(statementIndex: number, { statements, isShort }: Conversation): number {
  if (isShort) {
    return SHORT_RECORDING_BONUS;
  }
  const progress = statementIndex / statements.length;
  if (progress < OPENING_SHARE) {
    return -OPENING_PENALTY;
  }
  const isNearDeadline = statements
    .slice(
      Math.max(0, statementIndex - NEARBY_STATEMENT_COUNT),
      statementIndex + NEARBY_STATEMENT_COUNT + 1,
    )
    .some((statement) => statement !== statements[statementIndex] && hasDeadline(statement.words));
  return (
    (isNearDeadline ? NEARBY_DEADLINE_BONUS : 0) +
    (progress >= 1 - CLOSING_SHARE ? CLOSING_BONUS : 0)
  );
}

/** Whether a reader could act on `words` without the transcript. */
export function isClearTask(words: Word[], { isShort }: Conversation): boolean {
  // One defect may only be an unusual product name, which a named day outweighs.
  const maxDefectCount = matchDate(words) ? 1 : 0;
  return (
    words.length <= MAX_TASK_WORD_COUNT &&
    listTerms(words.slice(1)).length > 0 &&
    (!hasDanglingReference(words) || listTerms(words).length >= SPECIFIC_TERM_COUNT) &&
    (isShort || countWordingDefects(words) <= maxDefectCount)
  );
}

/** Returns the remark that a promise such as "I'll look into it" responds to, if it reads well. */
export function findTaskSubject(
  { owner, words }: TaskMention,
  statementIndex: number,
  { statements, isShort }: Conversation,
): Statement | undefined {
  const isPromiseOrRequest = owner === 'speaker' || (isShort && owner === 'addressee');
  if (!isPromiseOrRequest || words.length > MAX_PROMISE_WORD_COUNT || !startsWithTaskVerb(words)) {
    return undefined;
  }
  const subject = statements
    .slice(Math.max(0, statementIndex - SUBJECT_LOOKBACK_COUNT), statementIndex)
    .findLast((statement) => listTerms(statement.words).length > 1);
  const isReadable =
    subject?.isWellFormed &&
    !subject.isDependent &&
    subject.words.length <= MAX_SUBJECT_WORD_COUNT &&
    rateWording(subject.words) >= MIN_SUBJECT_WORDING_RATE;
  const promise = statements[statementIndex];
  // In a long monologue, the speaker's own previous sentence is too often about something else.
  const isResponse =
    isAdjacent(subject, promise) && (isShort || subject?.speakerLabel !== promise?.speakerLabel);
  return isReadable && isResponse ? subject : undefined;
}

export function isLikelyTask(
  { words, strength }: TaskMention,
  isAccepted: boolean,
  statementIndex: number,
  conversation: Conversation,
): boolean {
  const score =
    strength +
    (startsWithTaskVerb(words) ? TASK_VERB_BONUS : 0) +
    (hasDeadline(words) ? DEADLINE_BONUS : 0) +
    (isAccepted ? ACCEPTANCE_BONUS : 0) -
    (IMMEDIATE_PATTERN.test(joinNormalForms(words)) ? IMMEDIATE_PENALTY : 0) +
    getContextBonus(statementIndex, conversation);
  const isLongPresentation = conversation.isPresentation && !conversation.isShort;
  return score >= (isLongPresentation ? MIN_PRESENTATION_TASK_SCORE : MIN_TASK_SCORE);
}
