import type { SourceSegment } from '@earmark/contract/segments';

import { matchDate } from '../statements/date-phrases';
import { opensQuestion } from '../statements/grammar';
import { isShortAnswer } from '../statements/replies';
import { hasTag, isEnglish, isNoun, listTerms, type Statement } from '../statements/statement';
import { isAnnouncement } from './announcements';
import { statesDecision } from './decisions';
import { rateStatement, rateStyle } from './note-quality';
import type { Revisions } from './revisions';

const MAX_NOTE_WORD_COUNT = 48;
const MAX_PAIRED_WORD_COUNT = 32;
const MAX_TERSE_REPLY_TERM_COUNT = 2;
/** A line of two sentences is a last resort beside one that stands alone. */
const PAIRED_EMPHASIS = 0.8;
/** The statement after a supposition holds only under it. */
const SUPPOSITION_PATTERN = /^(?:Suppose|Imagine|Assume|Let's (?:say|suppose|imagine|assume)) /;

/** A line that a reader can understand without the transcript. */
export interface Note {
  text: string;
  statement: Statement;
  statementIndex: number;
  /** `statement`, preceded by the one that it refers to, answers or corrects, if any. */
  sources: Statement[];
  segments: SourceSegment[];
  terms: string[];
  wordCount: number;
  /** A multiplier around 1 for how well the line reads and how much it asserts. */
  quality: number;
  /** A multiplier of the note's rank that, unlike `quality`, never disqualifies it. */
  emphasis: number;
}

function canStandAlone(statement: Statement): boolean {
  return (
    statement.isWellFormed &&
    !statement.isDependent &&
    !statement.isQuestion &&
    statement.words.length <= MAX_NOTE_WORD_COUNT
  );
}

/** Whether `statement` is a dated phrase that needs no verb: "Dentist appointment on Tuesday." */
function isAppointment(statement: Statement): boolean {
  const subject = matchDate(statement.words)?.wordsBefore ?? [];
  return subject.length > 0 && subject.every(isNoun) && isShortAnswer(statement);
}

function isClearQuestion(statement: Statement): boolean {
  return (
    statement.isQuestion &&
    statement.isWellFormed &&
    !statement.isDependent &&
    (!isEnglish(statement) || opensQuestion(statement.words)) &&
    listTerms(statement.words).length > 0
  );
}

/** Whether `reply` gives a fact that means little without `question`, as "About forty" does. */
function completesQuestion(reply: Statement, question: Statement): boolean {
  if (!isClearQuestion(question) || question.speakerLabel === reply.speakerLabel) {
    return false;
  }
  const questionTerms = listTerms(question.words);
  const replyTerms = listTerms(reply.words);
  const repeatsSubject = replyTerms.some((term) => questionTerms.includes(term));
  if (!isEnglish(reply)) {
    return !repeatsSubject && question.words.length + reply.words.length <= MAX_PAIRED_WORD_COUNT;
  }
  const hasFact = reply.words.some((word) => hasTag(word, 'NUM', 'PROPN')) || statesDecision(reply);
  const isSelfContained =
    canStandAlone(reply) && (repeatsSubject || replyTerms.length > MAX_TERSE_REPLY_TERM_COUNT);
  return hasFact && isShortAnswer(reply) && !isSelfContained;
}

/** Returns the statements needed to understand `statement`, or none if it cannot be made clear. */
function findSources(statement: Statement, previousStatement: Statement | undefined): Statement[] {
  if (statement.isQuestion || SUPPOSITION_PATTERN.test(statement.text)) {
    return [];
  }
  if (previousStatement && completesQuestion(statement, previousStatement)) {
    return [previousStatement, statement];
  }
  if (
    (canStandAlone(statement) || isAppointment(statement)) &&
    !SUPPOSITION_PATTERN.test(previousStatement?.text ?? '')
  ) {
    return [statement];
  }
  const isExplainedByPrevious =
    statement.isWellFormed &&
    previousStatement?.speakerLabel === statement.speakerLabel &&
    (canStandAlone(previousStatement) || isAnnouncement(previousStatement)) &&
    listTerms(previousStatement.words).length > 1 &&
    previousStatement.words.length + statement.words.length <= MAX_PAIRED_WORD_COUNT;
  return isExplainedByPrevious ? [previousStatement, statement] : [];
}

/** Joins `parts` into one line, naming each speaker if it says "I", which would refer to nobody. */
export function attributeText(parts: Pick<Statement, 'text' | 'speakerLabel'>[]): string {
  const isFirstPerson = parts.some(({ text }) => /\b(?:I|[Mm]y|me)\b/.test(text));
  return parts
    .map(({ text, speakerLabel }, index) =>
      isFirstPerson && speakerLabel && speakerLabel !== parts[index - 1]?.speakerLabel
        ? `${speakerLabel}: ${text}`
        : text,
    )
    .join(' ');
}

export function createNote(
  sources: Statement[],
  statement: Statement,
  statementIndex: number,
): Note {
  const words = sources.flatMap((source) => source.words);
  return {
    text: sources.map(({ text }) => text).join(' '),
    statement,
    statementIndex,
    sources,
    segments: [...new Set(sources.flatMap(({ segments }) => segments))],
    terms: listTerms(words),
    wordCount: words.length,
    quality: Math.min(
      rateStatement(statement),
      ...sources.filter((source) => !isAnnouncement(source)).map(rateStatement),
    ),
    emphasis: rateStyle(statement) * (sources.length > 1 ? PAIRED_EMPHASIS : 1),
  };
}

/** Omits what was withdrawn, and shows a corrected statement only with its correction. */
export function createNotes(
  statements: Statement[],
  revisions: Revisions,
  hasSeveralSpeakers: boolean,
): Note[] {
  const sourcesByCorrection = new Map(
    [...revisions]
      .filter(([, { kind }]) => kind === 'correction')
      .map(([target, { statement }]) => [
        statement,
        canStandAlone(target) ? [target, statement] : [],
      ]),
  );
  return statements.flatMap((statement, statementIndex) => {
    const sources =
      sourcesByCorrection.get(statement) ?? findSources(statement, statements[statementIndex - 1]);
    const isOutdated = sources.some(
      (source) => revisions.has(source) && revisions.get(source)?.statement !== statement,
    );
    if (sources.length === 0 || isOutdated || listTerms(statement.words).length === 0) {
      return [];
    }
    const note = createNote(sources, statement, statementIndex);
    return hasSeveralSpeakers ? { ...note, text: attributeText(sources) } : note;
  });
}
