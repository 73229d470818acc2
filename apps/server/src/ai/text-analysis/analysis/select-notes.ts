import type { Note } from './notes';
import { sumTermWeights, type TermWeights } from './term-weights';

/** The share of its weight that a term keeps each time a selected note has used it. */
const USED_TERM_FACTOR = 0.4;
const MIN_QUALITY = 0.3;
const MIN_TERM_COUNT = 2;
const DUPLICATE_TERM_SHARE = 0.75;
/** Added to a note's word count so that very short notes do not win on density alone. */
const LENGTH_PRIOR = 16;

export function scoreNote(
  { terms, wordCount, quality, emphasis }: Note,
  termWeights: TermWeights,
): number {
  return (
    (quality * emphasis * sumTermWeights(terms, termWeights)) / Math.sqrt(wordCount + LENGTH_PRIOR)
  );
}

/** Whether most terms of the longer list are also in the other. */
function hasSameTerms(leftTerms: string[], rightTerms: string[]): boolean {
  const sharedCount = leftTerms.filter((term) => rightTerms.includes(term)).length;
  return sharedCount > DUPLICATE_TERM_SHARE * Math.max(leftTerms.length, rightTerms.length);
}

function isDuplicate(left: Note, right: Note): boolean {
  return (
    left.sources.some((source) => right.sources.includes(source)) ||
    hasSameTerms(left.terms, right.terms)
  );
}

/** Returns the `notes` that repeat none of `usedNotes`. */
export function excludeNotes(notes: Note[], usedNotes: Note[]): Note[] {
  return notes.filter((note) => !usedNotes.some((usedNote) => isDuplicate(note, usedNote)));
}

export function sortNotes(notes: Note[]): Note[] {
  return notes.toSorted((left, right) => left.statementIndex - right.statementIndex);
}

function discountTerms(termWeights: Map<string, number>, { terms }: Note): void {
  for (const term of terms) {
    termWeights.set(term, (termWeights.get(term) ?? 0) * USED_TERM_FACTOR);
  }
}

/** Returns up to `count` informative notes that add most to `shownNotes`, in spoken order. */
export function selectNotes(
  notes: Note[],
  termWeights: TermWeights,
  count: number,
  shownNotes: Note[] = [],
): Note[] {
  let candidates = excludeNotes(notes, shownNotes).filter(
    ({ quality, terms }) => quality >= MIN_QUALITY && terms.length >= MIN_TERM_COUNT,
  );
  const remainingWeights = new Map(
    candidates.flatMap(({ terms }) =>
      terms.map((term) => [term, termWeights.get(term) ?? 0] as const),
    ),
  );
  shownNotes.forEach((note) => discountTerms(remainingWeights, note));

  const selectedNotes: Note[] = [];
  while (selectedNotes.length < count && candidates.length > 0) {
    const { note: bestNote } = candidates
      .map((note) => ({ note, score: scoreNote(note, remainingWeights) }))
      .reduce((left, right) => (right.score > left.score ? right : left));
    selectedNotes.push(bestNote);
    candidates = excludeNotes(candidates, [bestNote]);
    discountTerms(remainingWeights, bestNote);
  }
  return sortNotes(selectedNotes);
}
