import type {
  LineReference,
  SummaryRequest,
  SummaryResponse,
  SummaryTemplate,
} from '@earmark/contract/summaries';

import { findTasks, type Task } from '../actions/action-items';
import { resolveDueDate } from '../actions/due-dates';
import {
  analyzeTranscript,
  listSubstantialNotes,
  type TranscriptAnalysis,
} from '../analysis/analyze-transcript';
import type { Note } from '../analysis/notes';
import { excludeNotes, sortNotes } from '../analysis/select-notes';
import { truncateText } from '../statements/note-text';
import { listTerms } from '../statements/statement';
import { selectBookmarkedNotes, selectKeyPoints } from './key-points';
import { writeOverview } from './overview';
import { SECTION_HEADINGS, type SectionHeading } from './section-headings';
import { excludeTasks, isTopicSection, type NoteGroup, SECTION_WRITERS } from './sections';
import { createLineReference, renderSummary } from './summary-document';

const PRESENTATION_TEMPLATES: SummaryTemplate[] = ['class', 'speech', 'interview'];
/** A recording with so few statements is its own summary. */
const MAX_MEMO_STATEMENT_COUNT = 2;
const MAX_FALLBACK_POINT_COUNT = 3;
const MAX_FALLBACK_POINT_LENGTH = 400;

/** Returns the fullest statements as they are, for a recording with no sentence that stands alone. */
function selectFallbackPoints({ statements, revisions }: TranscriptAnalysis): LineReference[] {
  const rankedStatements = statements
    .filter((statement) => !revisions.has(statement))
    .map((statement) => ({ statement, termCount: listTerms(statement.words).length }))
    .sort((left, right) => right.termCount - left.termCount)
    .filter(
      ({ termCount }, rank) => rank === 0 || (termCount > 1 && rank < MAX_FALLBACK_POINT_COUNT),
    )
    .map(({ statement }) => statement);
  return statements
    .filter((statement) => rankedStatements.includes(statement))
    .map(({ text, segments }) =>
      createLineReference({ text: truncateText(text, MAX_FALLBACK_POINT_LENGTH), segments }),
    );
}

/**
 * Gives each note to one section. Bookmarks choose first, then the sections for one kind of note,
 * then the key points, and the topics take what remains.
 */
function distributeNotes(
  analysis: TranscriptAnalysis,
  tasks: Task[],
  { template, bookmarkTimesMs = [] }: SummaryRequest,
): { keyPoints: Note[]; sections: Map<SectionHeading, NoteGroup[]> } {
  const isMemo = analysis.statements.length <= MAX_MEMO_STATEMENT_COUNT;
  const headings: readonly SectionHeading[] = isMemo ? [] : SECTION_HEADINGS[template];
  const sections = new Map<SectionHeading, NoteGroup[]>(headings.map((heading) => [heading, []]));
  const bookmarkedNotes = selectBookmarkedNotes(analysis, bookmarkTimesMs);
  const shownNotes: Note[] = [];
  const writeSection = (heading: SectionHeading) => {
    const groups = SECTION_WRITERS[heading]({ analysis, tasks, shownNotes });
    sections.set(heading, groups);
    shownNotes.push(...groups.flatMap(({ notes }) => notes));
  };

  headings.filter((heading) => !isTopicSection(heading)).forEach(writeSection);
  const topicHeadings = headings.filter(isTopicSection);
  const needsTopics = topicHeadings.length === 0 && shownNotes.length === 0;
  shownNotes.push(...bookmarkedNotes);

  const unusedNotes = excludeTasks(excludeNotes(listSubstantialNotes(analysis), shownNotes), tasks);
  const newPoints = selectKeyPoints(analysis, unusedNotes);
  const rankedPoints =
    newPoints.length > 0
      ? newPoints
      : selectKeyPoints(analysis, excludeNotes(analysis.notes, bookmarkedNotes));
  shownNotes.push(...rankedPoints);

  (needsTopics ? (['Topics'] as const) : topicHeadings).forEach(writeSection);
  return { keyPoints: sortNotes([...bookmarkedNotes, ...rankedPoints]), sections };
}

export function generateSummary(request: SummaryRequest): SummaryResponse {
  const analysis = analyzeTranscript(request);
  const isPresentation = PRESENTATION_TEMPLATES.includes(request.template);
  const tasks = request.language === 'en' ? findTasks({ ...analysis, isPresentation }) : [];
  const { keyPoints, sections } = distributeNotes(analysis, tasks, request);
  const keyPointLines = [
    ...writeOverview(analysis, request.template),
    ...keyPoints.map(createLineReference),
  ];

  return renderSummary({
    keyPoints: keyPointLines.length > 0 ? keyPointLines : selectFallbackPoints(analysis),
    sections: Array.from(sections, ([heading, groups]) => ({
      heading,
      groups: groups.map(({ subheading, notes }) => ({
        subheading,
        lines: notes.map(createLineReference),
      })),
    })),
    actionItems: tasks.map((task) => ({
      ...createLineReference(task),
      assigneeName: task.assigneeName,
      dueDate: resolveDueDate(task.deadlineText, request.recordedAt),
    })),
  });
}
