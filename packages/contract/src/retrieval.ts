import { MAX_ASK_SEGMENT_COUNT } from './limits';
import {
  findPassages,
  getInverseFrequency,
  type SegmentRange,
  type TermMatch,
} from './retrieval-passages';
import { parseQuestion, type Query, type QuestionIntent } from './retrieval-query';
import { rankSegments, SYNONYM_WEIGHT } from './retrieval-ranking';
import { extractTerms } from './retrieval-terms';
import { foldSearchText } from './search-text';
import type { SourceSegment } from './segments';

const MAX_SEARCH_TERM_COUNT = 8;
const CUE_IMPORTANCE = 0.2;
const REPLY_SEGMENT_COUNT = 2;
/** The best matches bring their next segment, which often continues with "It is…" or "They…". */
const CONTINUED_MATCH_COUNT = 3;
/** Spare room goes to what follows the best matches, which may settle or correct them. */
const SPARE_FOLLOWING_COUNT = 10;

/** What to search for when a question has no subject of its own. */
const INTENT_CUES: Record<QuestionIntent, string[]> = {
  actions: ["i'll ", ' will ', 'need to', 'have to', 'can you', 'please', 'remind', 'remember to'],
  decisions: ['decid', 'decision', 'agree', 'go with', 'going with', 'go for', 'settle', 'approv'],
  overview: ['the ', 'today', 'talk about', 'agenda', 'goal', 'important', 'decid', 'need to'],
  fact: [],
};

interface PositionedSegment extends SourceSegment {
  /** The 0-based index of the segment in its recording. */
  position: number;
}

/** The segments that a question may draw on: one recording or all, never the recycle bin. */
export interface SegmentStore {
  countSegments(): Promise<number>;
  /** Returns an entry for each segment whose folded text contains at least one of `terms`. */
  findTermMatches(terms: string[]): Promise<TermMatch[]>;
  loadRanges(ranges: SegmentRange[]): Promise<PositionedSegment[]>;
}

function getSearchTerms({
  keywords,
  sourceTerms,
  intent,
}: Query): { prefix: string; importance: number }[] {
  // Longer words tend to be rarer, so they are the ones to keep.
  const sortedKeywords = [...keywords].sort(
    (left, right) => right.importance - left.importance || right.prefix.length - left.prefix.length,
  );
  const synonyms = sortedKeywords.flatMap((keyword) =>
    keyword.synonyms.map(({ prefix }) => ({
      prefix,
      importance: keyword.importance * SYNONYM_WEIGHT,
    })),
  );
  // The only keyword of "What did Ana say?" may be a speaker label that nobody says aloud.
  const needsCues =
    intent === 'actions' || keywords.every(({ term }) => sourceTerms.includes(term));
  const cues = needsCues
    ? INTENT_CUES[intent].map((prefix) => ({ prefix, importance: CUE_IMPORTANCE }))
    : [];
  return [...sortedKeywords, ...synonyms, ...cues]
    .filter(
      (term, index, terms) => terms.findIndex(({ prefix }) => prefix === term.prefix) === index,
    )
    .slice(0, MAX_SEARCH_TERM_COUNT);
}

/** Ranks for a question without a subject: by the intent's cues, then by amount of content. */
function rankByCues({ intent, speakerLabels }: Query, segments: PositionedSegment[]) {
  // A speaker's tasks are often assigned by someone else.
  const isAnySpeaker = speakerLabels.length === 0 || intent === 'actions';
  return segments
    .filter(({ speakerLabel }) => isAnySpeaker || speakerLabels.includes(speakerLabel))
    .map((segment) => {
      const foldedText = foldSearchText(segment.text);
      const cueCount = INTENT_CUES[intent].filter((cue) => foldedText.includes(cue)).length;
      return { segment, cueCount, termCount: extractTerms(segment.text).length };
    })
    .sort((left, right) => right.cueCount - left.cueCount || right.termCount - left.termCount)
    .map(({ segment }) => segment);
}

function rankByKeywords(
  query: Query,
  segments: PositionedSegment[],
  rarityByPrefix: Map<string, number>,
): PositionedSegment[] {
  // A named speaker's reaction to a subject often does not repeat its keywords.
  const matches = rankSegments(
    query,
    segments,
    ({ prefix }) => rarityByPrefix.get(prefix) ?? 1,
  ).filter(
    ({ segment, keywordCounts }) =>
      keywordCounts.some((count) => count > 0) ||
      (query.speakerLabels.includes(segment.speakerLabel) && extractTerms(segment.text).length > 1),
  );
  return matches.map(({ segment }) => segment);
}

/** Returns `match` and the `followingCount` segments after it, in spoken order. */
function listPassage(
  match: PositionedSegment,
  followingCount: number,
  segments: PositionedSegment[],
): PositionedSegment[] {
  return segments
    .filter(
      ({ recordingId, position }) =>
        position >= match.position &&
        position <= match.position + followingCount &&
        recordingId === match.recordingId,
    )
    .sort((left, right) => left.position - right.position);
}

/** Returns the best matches, each followed by the reply to it if it asks a question. */
function selectWithReplies(
  rankedSegments: PositionedSegment[],
  loadedSegments: PositionedSegment[],
): PositionedSegment[] {
  const selectedSegments = rankedSegments.slice(0, MAX_ASK_SEGMENT_COUNT).flatMap((match, rank) => {
    const continuationCount = rank < CONTINUED_MATCH_COUNT ? 1 : 0;
    const followingCount = /[?？؟]/.test(match.text) ? REPLY_SEGMENT_COUNT : continuationCount;
    return listPassage(match, followingCount, loadedSegments);
  });
  const spareSegments = rankedSegments
    .slice(0, CONTINUED_MATCH_COUNT)
    .flatMap((match) => listPassage(match, SPARE_FOLLOWING_COUNT, loadedSegments));
  return Array.from(new Set([...selectedSegments, ...spareSegments])).slice(
    0,
    MAX_ASK_SEGMENT_COUNT,
  );
}

/**
 * Returns the segments to send with `question` to `POST /ask`, best first. It scans the store for
 * match positions only, and loads the text of just the few passages where matches are densest.
 */
export async function retrieveSegments(
  question: string,
  store: SegmentStore,
): Promise<SourceSegment[]> {
  const searchTerms = getSearchTerms(parseQuestion(question));
  const prefixes = searchTerms.map(({ prefix }) => prefix);
  const matches = prefixes.length > 0 ? await store.findTermMatches(prefixes) : [];
  if (matches.length === 0) {
    return [];
  }

  const segmentCount = await store.countSegments();
  const rarityByPrefix = new Map(
    prefixes.map((prefix, index) => [prefix, getInverseFrequency(matches, index, segmentCount)]),
  );
  const termWeights = searchTerms.map(
    ({ prefix, importance }) => importance * (rarityByPrefix.get(prefix) ?? 0),
  );
  const segments = await store.loadRanges(findPassages(matches, termWeights));

  const speakerLabels = segments.map(({ speakerLabel }) => speakerLabel);
  const query = parseQuestion(question, speakerLabels);
  const rankedSegments =
    query.keywords.length > 0
      ? rankByKeywords(query, segments, rarityByPrefix)
      : rankByCues(query, segments);
  return selectWithReplies(rankedSegments, segments).map(({ position, ...segment }) => segment);
}
