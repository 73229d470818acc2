import { sortSegments } from '@earmark/contract/retrieval-ranking';
import type { SourceTranscript } from '@earmark/contract/segments';

import { extractEnglishStatements } from '../statements/english-statements';
import { extractGenericStatements } from '../statements/generic-statements';
import type { Statement } from '../statements/statement';
import { createNotes, type Note } from './notes';
import { findRevisions, type Revisions } from './revisions';
import { computeTermWeights, type TermWeights } from './term-weights';
import { findTopics, type Topic } from './topics';

const MAX_MID_SENTENCE_PAUSE_MS = 5000;
/** A longer gap between excerpts could hide words, and joining across it would misquote. */
const MAX_EXCERPT_PAUSE_MS = 700;
/** About five minutes of speech. */
const MAX_SHORT_WORD_COUNT = 800;
/** A long recording has enough clear lines to do without the doubtful ones. */
const MIN_SUBSTANTIAL_QUALITY = 0.55;
const MIN_SUBSTANTIAL_TERM_COUNT = 4;

/** What summaries, mind maps and outlines all start from. */
export interface TranscriptAnalysis {
  language: string;
  wordCount: number;
  /** Whether it is a memo or a brief exchange, in which nearly every sentence matters. */
  isShort: boolean;
  speakerLabels: string[];
  statements: Statement[];
  revisions: Revisions;
  /** The statements that can stand alone as lines, in spoken order. */
  notes: Note[];
  termWeights: TermWeights;
  topics: Topic[];
}

/** `isExcerpt` says that segments may be missing between those given. */
export function analyzeTranscript(
  { language, segments }: SourceTranscript,
  { isExcerpt = false } = {},
): TranscriptAnalysis {
  const maxPauseMs = isExcerpt ? MAX_EXCERPT_PAUSE_MS : MAX_MID_SENTENCE_PAUSE_MS;
  const statements =
    language === 'en'
      ? extractEnglishStatements(sortSegments(segments), maxPauseMs)
      : extractGenericStatements(sortSegments(segments), language);
  const speakerLabels = [...new Set(statements.map(({ speakerLabel }) => speakerLabel))];
  const nameParts = new Set(speakerLabels.flatMap((label) => label.split(' ')));
  const words = statements.flatMap((statement) => statement.words);
  // Speakers address each other by name, which does not make the name a subject.
  const termWeights = computeTermWeights(
    words.filter(({ text }) => !nameParts.has(text.replace(/\p{P}$/u, ''))),
  );
  const revisions = findRevisions(language === 'en' ? statements : []);
  return {
    language,
    wordCount: words.length,
    isShort: words.length <= MAX_SHORT_WORD_COUNT,
    speakerLabels,
    statements,
    revisions,
    notes: createNotes(statements, revisions, speakerLabels.length > 1),
    termWeights,
    topics: findTopics(statements, termWeights, language),
  };
}

export function listTopicNotes(notes: Note[], { statements }: Topic): Note[] {
  const topicStatements = new Set(statements);
  return notes.filter(({ statement }) => topicStatements.has(statement));
}

/** Returns the notes worth showing for their content alone, without a cue such as "we decided". */
export function listSubstantialNotes({ notes, isShort }: TranscriptAnalysis): Note[] {
  if (isShort) {
    // A line of two sentences replaces the line of its first, so that the second is not lost.
    return notes.filter(
      ({ statement }, index) =>
        notes[index + 1]?.sources[0] !== statement ||
        (notes[index + 1]?.quality ?? 0) < MIN_SUBSTANTIAL_QUALITY,
    );
  }
  const substantialNotes = notes.filter(
    ({ quality, terms }) =>
      quality >= MIN_SUBSTANTIAL_QUALITY && terms.length >= MIN_SUBSTANTIAL_TERM_COUNT,
  );
  return substantialNotes.length === 0 ? notes : substantialNotes;
}
