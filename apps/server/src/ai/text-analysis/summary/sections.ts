import { formatTask, type Task } from '../actions/action-items';
import {
  listSubstantialNotes,
  listTopicNotes,
  type TranscriptAnalysis,
} from '../analysis/analyze-transcript';
import { rateWording } from '../analysis/note-quality';
import { createNote, type Note } from '../analysis/notes';
import { excludeNotes, scoreNote, selectNotes } from '../analysis/select-notes';
import { isShortAnswer } from '../statements/replies';
import type { Statement } from '../statements/statement';
import { findDecisions } from '../analysis/decisions';
import { findExchanges, findIdeaQuestions, findOpenQuestions, rateQuestion } from './questions';
import {
  ASSIGNMENT_PATTERN,
  CONVICTION_PATTERN,
  IDEA_PATTERN,
  isDefinition,
  THESIS_PATTERN,
} from './section-cues';
import type { SectionHeading } from './section-headings';

const NOTES_PER_TOPIC = 3;
/** Nearly every sentence of a short recording matters. */
const NOTES_PER_SHORT_TOPIC = 5;
const IDEAS_PER_THEME = 6;
const MIN_QUESTION_RATE = 0.55;
const QUOTE_COUNT = 3;
const MIN_QUOTE_WORD_COUNT = 6;
const MAX_QUOTE_WORD_COUNT = 24;
const CONVICTION_EMPHASIS = 2;
/** A thesis is stated in this opening share of a speech. */
const OPENING_SHARE = 0.2;

export interface NoteGroup {
  subheading?: string;
  notes: Note[];
}

interface SectionContext {
  analysis: TranscriptAnalysis;
  tasks: Task[];
  /** The notes that other sections already show. */
  shownNotes: Note[];
}

type SectionWriter = (context: SectionContext) => NoteGroup[];

function hasCue({ statement }: Note, pattern: RegExp): boolean {
  return pattern.test(statement.cueText);
}

/** The line limit of a list grows from 6 to about 20 at five hours. */
function getListLength({ wordCount }: TranscriptAnalysis): number {
  return 6 + Math.round(wordCount / 3000);
}

function selectList(
  notes: Note[],
  { analysis, shownNotes }: SectionContext,
  count = getListLength(analysis),
): NoteGroup[] {
  return [{ notes: selectNotes(excludeNotes(notes, shownNotes), analysis.termWeights, count) }];
}

function groupByTopic(
  notes: Note[],
  { analysis, shownNotes }: SectionContext,
  count: number,
): NoteGroup[] {
  const usedNotes = [...shownNotes];
  return analysis.topics.map((topic) => {
    const candidates = excludeNotes(listTopicNotes(notes, topic), usedNotes);
    const topicNotes = selectNotes(candidates, topic.termWeights, count);
    usedNotes.push(...topicNotes);
    return { subheading: topic.label, notes: topicNotes };
  });
}

/** Returns the `notes` that are not already listed as action items. */
export function excludeTasks(notes: Note[], tasks: Task[]): Note[] {
  const taskStatements = new Set(tasks.map(({ statement }) => statement));
  return notes.filter(({ sources }) => !sources.some((source) => taskStatements.has(source)));
}

/** A quote is a whole sentence of one segment, exactly as transcribed. */
function isQuotable({ statement: { text, segments, words }, sources }: Note): boolean {
  return (
    sources.length === 1 &&
    words.length >= MIN_QUOTE_WORD_COUNT &&
    words.length <= MAX_QUOTE_WORD_COUNT &&
    !/["“”\d]|\b(?:I will|I'll|Let's|also|another|these|this)\b/.test(text) &&
    segments.some((segment) => segment.text.includes(text))
  );
}

const writeTopics: SectionWriter = (context) =>
  groupByTopic(
    excludeTasks(listSubstantialNotes(context.analysis), context.tasks),
    context,
    context.analysis.isShort ? NOTES_PER_SHORT_TOPIC : NOTES_PER_TOPIC,
  );

const writeThesis: SectionWriter = (context) => {
  const { notes } = context.analysis;
  const openingNotes = notes.slice(0, Math.max(3, notes.length * OPENING_SHARE));
  // An announcement of the subject makes a poor key point but a good thesis.
  const statedTheses = openingNotes
    .filter((note) => hasCue(note, THESIS_PATTERN))
    .map((note) => ({ ...note, quality: rateWording(note.statement.words) }));
  return selectList(statedTheses.length > 0 ? statedTheses : openingNotes, context, 1);
};

const writeQuotes: SectionWriter = (context) => {
  const { notes } = context.analysis;
  const quotes = notes.filter(isQuotable).map((note) => ({
    ...note,
    emphasis:
      (hasCue(note, CONVICTION_PATTERN) ? CONVICTION_EMPHASIS : 1) / Math.sqrt(note.wordCount),
    text: `“${note.statement.text}”`,
  }));
  // A short speech keeps most of its sentences for its arguments.
  return selectList(quotes, context, Math.min(QUOTE_COUNT, Math.ceil(notes.length / 15)));
};

/** Returns the ideas that have no verb, such as "Or maybe a referral program". */
function findIdeaFragments(statements: Statement[]): Note[] {
  return statements.flatMap((statement, index) =>
    !statement.isWellFormed &&
    /^(?:Maybe|Perhaps) an? /.test(statement.text) &&
    isShortAnswer(statement)
      ? createNote([statement], statement, index)
      : [],
  );
}

const writeIdeas: SectionWriter = (context) => {
  const { notes, statements } = context.analysis;
  const ideas = [
    ...notes.filter((note) => hasCue(note, IDEA_PATTERN)),
    ...findIdeaQuestions(statements),
    ...findIdeaFragments(statements),
  ];
  return groupByTopic(excludeTasks(ideas, context.tasks), context, IDEAS_PER_THEME);
};

const writeNextSteps: SectionWriter = (context) => {
  const { analysis, tasks } = context;
  const steps = tasks.map((task) => ({
    ...createNote([task.statement], task.statement, analysis.statements.indexOf(task.statement)),
    text: formatTask(task),
  }));
  return selectList([...steps, ...findDecisions(analysis)], context);
};

const writeExchanges: SectionWriter = ({ analysis, tasks }) =>
  findExchanges(analysis)
    .filter(({ question }) => !tasks.some(({ statement }) => statement === question.statement))
    .filter(({ question }) => analysis.isShort || rateQuestion(question) >= MIN_QUESTION_RATE)
    .map(({ question, answers }) => {
      const answerScore = answers.reduce(
        (total, note) => total + scoreNote(note, analysis.termWeights),
        0,
      );
      return { question, answers, score: rateQuestion(question) * Math.sqrt(answerScore) };
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, 2 * getListLength(analysis))
    .sort((left, right) => left.question.statementIndex - right.question.statementIndex)
    .map(({ question, answers }) => ({ subheading: question.text, notes: answers }));

export const SECTION_WRITERS: Record<SectionHeading, SectionWriter> = {
  Topics: writeTopics,
  Concepts: writeTopics,
  Arguments: writeTopics,
  Decisions: (context) => selectList(findDecisions(context.analysis), context),
  'Open questions': (context) =>
    selectList(excludeTasks(findOpenQuestions(context.analysis), context.tasks), context),
  Definitions: (context) =>
    selectList(
      context.analysis.notes.filter(({ statement }) => isDefinition(statement)),
      context,
    ),
  Assignments: (context) =>
    selectList(
      context.analysis.notes.filter((note) => hasCue(note, ASSIGNMENT_PATTERN)),
      context,
    ),
  Thesis: writeThesis,
  Quotes: writeQuotes,
  'Ideas by theme': writeIdeas,
  'Next steps': writeNextSteps,
  'Questions and answers': writeExchanges,
};

/** Whether the section takes any note of a topic, as opposed to notes of one kind. */
export function isTopicSection(heading: SectionHeading): boolean {
  return SECTION_WRITERS[heading] === writeTopics;
}
