import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import type { Note } from '../analysis/notes';
import { selectNotes, sortNotes } from '../analysis/select-notes';

const MAX_KEY_POINT_COUNT = 12;
const MAX_MEMO_POINT_COUNT = 8;
const MAX_BOOKMARKED_POINT_COUNT = 10;
/** A listener taps the bookmark button during a remark or shortly after it. */
const BOOKMARK_LOOKBACKS_MS = [0, 10_000, 30_000];

function getKeyPointCount(wordCount: number): number {
  return Math.min(MAX_KEY_POINT_COUNT, Math.round(2.5 + Math.sqrt(wordCount) / 28));
}

/** Returns the best note in the narrowest window before `timeMs` that has one. */
function findBookmarkedNote({ notes, termWeights }: TranscriptAnalysis, timeMs: number): Note[] {
  for (const lookbackMs of BOOKMARK_LOOKBACKS_MS) {
    const nearbyNotes = notes.filter(({ statement }) =>
      statement.segments.some(
        ({ startMs, endMs }) => startMs <= timeMs && endMs > timeMs - lookbackMs,
      ),
    );
    const bestNotes = selectNotes(nearbyNotes, termWeights, 1);
    if (bestNotes.length > 0) {
      return bestNotes;
    }
  }
  return [];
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
  { statements, termWeights, topics, wordCount }: TranscriptAnalysis,
  candidates: Note[],
): Note[] {
  // A memo on one subject reads best as one list.
  const isMemo = topics.length <= 1 && candidates.length <= MAX_MEMO_POINT_COUNT;
  const count = isMemo ? candidates.length : getKeyPointCount(wordCount);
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
