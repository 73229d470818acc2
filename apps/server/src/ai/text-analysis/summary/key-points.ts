import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import type { Note } from '../analysis/notes';
import { selectNotes, sortNotes } from '../analysis/select-notes';

const MAX_KEY_POINT_COUNT = 12;
const MAX_BOOKMARKED_POINT_COUNT = 10;
/** A listener taps the bookmark button during a remark or shortly after it. */
const BOOKMARK_LOOKBACK_MS = 20_000;
const BOOKMARK_LOOKAHEAD_MS = 5000;
const AT_BOOKMARK_EMPHASIS = 4;

function getKeyPointCount(wordCount: number): number {
  return Math.min(MAX_KEY_POINT_COUNT, Math.round(4.5 + wordCount / 6000));
}

function findBookmarkedNote({ notes, termWeights }: TranscriptAnalysis, timeMs: number): Note[] {
  const isWithin = ({ segments }: Note, lookbackMs: number, lookaheadMs: number) =>
    segments.some(
      ({ startMs, endMs }) => endMs > timeMs - lookbackMs && startMs <= timeMs + lookaheadMs,
    );
  const nearbyNotes = notes
    .filter((note) => isWithin(note, BOOKMARK_LOOKBACK_MS, BOOKMARK_LOOKAHEAD_MS))
    .map((note) =>
      isWithin(note, 0, 0) ? { ...note, emphasis: note.emphasis * AT_BOOKMARK_EMPHASIS } : note,
    );
  return selectNotes(nearbyNotes, termWeights, 1);
}

/** Returns the best note at each bookmark. */
export function selectBookmarkedNotes(
  analysis: TranscriptAnalysis,
  bookmarkTimesMs: number[],
): Note[] {
  const notes = bookmarkTimesMs.flatMap((timeMs) => findBookmarkedNote(analysis, timeMs));
  return selectNotes(notes, analysis.termWeights, MAX_BOOKMARKED_POINT_COUNT);
}

/** Returns the best of `candidates`, taken from every part of the recording so that none is dropped. */
export function selectKeyPoints(
  { statements, termWeights, wordCount }: TranscriptAnalysis,
  candidates: Note[],
): Note[] {
  const count = getKeyPointCount(wordCount);
  const partCount = Math.ceil(count / 2);
  const selectedNotes: Note[] = [];
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const partNotes = candidates.filter(
      ({ statementIndex }) =>
        Math.floor((statementIndex * partCount) / statements.length) === partIndex,
    );
    selectedNotes.push(...selectNotes(partNotes, termWeights, 1, selectedNotes));
  }
  const remainingCount = count - selectedNotes.length;
  return sortNotes([
    ...selectedNotes,
    ...selectNotes(candidates, termWeights, remainingCount, selectedNotes),
  ]);
}
