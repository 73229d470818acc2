import type { SourceSegment } from '@earmark/contract/segments';
import type { LineReference } from '@earmark/contract/summaries';

import { isShortAnswer } from '../statements/replies';
import { hasTag, listTerms, type Statement } from '../statements/statement';
import { isAnnouncement } from './announcements';
import { rateStatement } from './note-quality';

const MAX_NOTE_WORD_COUNT = 48;
const MAX_PAIRED_WORD_COUNT = 32;
/** A line of two sentences is a last resort beside one that stands alone. */
const PAIRED_EMPHASIS = 0.8;

/** A line that a reader can understand without the transcript. */
export interface Note {
  text: string;
  statement: Statement;
  statementIndex: number;
  /** `statement`, preceded by the one that its pronoun refers to if it has one. */
  sources: Statement[];
  segments: SourceSegment[];
  terms: string[];
  wordCount: number;
  /** A multiplier around 1 for how well the line reads and how much it asserts. */
  quality: number;
  /** A multiplier of the note's rank that, unlike `quality`, never disqualifies it. */
  emphasis: number;
}

export function createLineReference({
  text,
  segments,
}: Pick<Note, 'text' | 'segments'>): LineReference {
  return { text, segmentIds: segments.map(({ id }) => id) };
}

function canStandAlone(statement: Statement): boolean {
  return (
    statement.isWellFormed &&
    !statement.isDependent &&
    !statement.isQuestion &&
    statement.words.length <= MAX_NOTE_WORD_COUNT
  );
}

/** "How many people are on the team?" "About forty." */
function isFactualReply(reply: Statement, question: Statement): boolean {
  return (
    question.isQuestion &&
    question.isWellFormed &&
    !question.isDependent &&
    /^(?:Wh|How)/.test(question.text) &&
    listTerms(question.words).length > 1 &&
    question.speakerLabel !== reply.speakerLabel &&
    !reply.isQuestion &&
    isShortAnswer(reply) &&
    reply.words.some((word) => hasTag(word, 'NUM', 'PROPN'))
  );
}

/** Returns the statements needed to understand `statement`, or none if it cannot be made clear. */
function findSources(statement: Statement, previousStatement: Statement | undefined): Statement[] {
  if (canStandAlone(statement)) {
    return [statement];
  }
  if (previousStatement && isFactualReply(statement, previousStatement)) {
    return [previousStatement, statement];
  }
  const isExplainedByPrevious =
    statement.isWellFormed &&
    !statement.isQuestion &&
    previousStatement?.speakerLabel === statement.speakerLabel &&
    (canStandAlone(previousStatement) || isAnnouncement(previousStatement)) &&
    listTerms(previousStatement.words).length > 1 &&
    previousStatement.words.length + statement.words.length <= MAX_PAIRED_WORD_COUNT;
  return isExplainedByPrevious ? [previousStatement, statement] : [];
}

/** Names the speaker when `text` says "I", which would otherwise refer to nobody. */
export function attributeText(text: string, speakerLabel: string): string {
  return speakerLabel && /\b(?:I|[Mm]y|me)\b/.test(text) ? `${speakerLabel}: ${text}` : text;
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
    emphasis: sources.length > 1 ? PAIRED_EMPHASIS : 1,
  };
}

export function createNotes(statements: Statement[], hasSeveralSpeakers: boolean): Note[] {
  return statements.flatMap((statement, statementIndex) => {
    const sources = findSources(statement, statements[statementIndex - 1]);
    if (sources.length === 0 || listTerms(statement.words).length === 0) {
      return [];
    }
    const note = createNote(sources, statement, statementIndex);
    return hasSeveralSpeakers
      ? { ...note, text: attributeText(note.text, statement.speakerLabel) }
      : note;
  });
}
