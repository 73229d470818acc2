import { sortSegments } from '@earmark/contract/retrieval-ranking';
import type { SourceTranscript } from '@earmark/contract/segments';

import { extractEnglishStatements } from '../statements/english-statements';
import { extractGenericStatements } from '../statements/generic-statements';
import type { Statement } from '../statements/statement';
import { createNotes, type Note } from './notes';
import { computeTermWeights, type TermWeights } from './term-weights';
import { findTopics, type Topic } from './topics';

/** What summaries, mind maps and outlines all start from. */
export interface TranscriptAnalysis {
  language: string;
  wordCount: number;
  speakerLabels: string[];
  statements: Statement[];
  /** The statements that can stand alone as lines, in spoken order. */
  notes: Note[];
  termWeights: TermWeights;
  topics: Topic[];
}

export function extractStatements({ language, segments }: SourceTranscript): Statement[] {
  const sortedSegments = sortSegments(segments);
  return language === 'en'
    ? extractEnglishStatements(sortedSegments)
    : extractGenericStatements(sortedSegments, language);
}

export function analyzeTranscript(transcript: SourceTranscript): TranscriptAnalysis {
  const { language } = transcript;
  const statements = extractStatements(transcript);
  const speakerLabels = [...new Set(statements.map(({ speakerLabel }) => speakerLabel))];
  const nameParts = new Set(speakerLabels.flatMap((label) => label.split(' ')));
  const words = statements.flatMap((statement) => statement.words);
  // Speakers address each other by name, which does not make the name a subject.
  const termWeights = computeTermWeights(
    words.filter(({ text }) => !nameParts.has(text.replace(/\p{P}$/u, ''))),
  );
  return {
    language,
    wordCount: words.length,
    speakerLabels,
    statements,
    notes: createNotes(statements, speakerLabels.length > 1),
    termWeights,
    topics: findTopics(statements, termWeights, language),
  };
}

export function listTopicNotes(notes: Note[], { statements }: Topic): Note[] {
  const topicStatements = new Set(statements);
  return notes.filter(({ statement }) => topicStatements.has(statement));
}
