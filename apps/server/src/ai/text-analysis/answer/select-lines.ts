import { getProximity } from '@earmark/contract/retrieval-ranking';
import type { SourceSegment } from '@earmark/contract/segments';

import { rateWording } from '../analysis/note-quality';
import { isShortAnswer } from '../statements/replies';
import type { Statement } from '../statements/statement';
import type { AnswerLine } from './render-answer';

const MAX_LINE_COUNT = 3;
/** A further line must score at least this share of the best line's score. */
const MIN_FACT_SCORE_SHARE = 0.65;
const MIN_DISCUSSION_SCORE_SHARE = 0.3;
const FRAGMENT_CLARITY = 0.6;
const DEPENDENT_CLARITY = 0.85;
const MIN_QUOTED_CLARITY = 0.75;
const WORDING_EXPONENT = 0.25;
/** The share of its score that a segment loses by being adjacent to one already selected. */
const REDUNDANCY_PENALTY = 0.5;

export interface Candidate {
  segment: SourceSegment;
  /** How relevant the line is to the question. */
  score: number;
  /** How well the line reads, at most 1. */
  clarity: number;
  /** Whether the line has the form of an answer, such as a date for "When". */
  isDirect: boolean;
  line: AnswerLine;
}

export function rateClarity(statements: Statement[], isReply: boolean): number {
  const isWhole = statements.every(
    (statement) =>
      !statement.isQuestion && (statement.isWellFormed || (isReply && isShortAnswer(statement))),
  );
  const wording = Math.min(...statements.map(({ words }) => rateWording(words)));
  return (
    (isWhole ? 1 : FRAGMENT_CLARITY) *
    (statements[0]?.isDependent ? DEPENDENT_CLARITY : 1) *
    wording ** WORDING_EXPONENT
  );
}

/** Returns up to `count` of `candidates`, best first, preferring those from different passages. */
function selectDiverseCandidates(candidates: Candidate[], count: number): Candidate[] {
  const selectedCandidates: Candidate[] = [];
  let remaining = candidates.map((candidate) => ({ candidate, score: candidate.score }));
  while (remaining.length > 0 && selectedCandidates.length < count) {
    const best = remaining.reduce((left, right) =>
      right.score > left.score ? right : left,
    ).candidate;
    selectedCandidates.push(best);
    remaining = remaining
      .filter(({ candidate }) => candidate !== best)
      .map(({ candidate, score }) => {
        const redundancy = REDUNDANCY_PENALTY * getProximity(candidate.segment, best.segment);
        return { candidate, score: Math.min(score, candidate.score * (1 - redundancy)) };
      });
  }
  return selectedCandidates;
}

/** Returns a candidate for each of the most relevant segments, with that segment's clearest line. */
function selectCandidates(candidates: Candidate[], minScoreShare: number): Candidate[] {
  const rankedCandidates = candidates.toSorted((left, right) => right.score - left.score);
  const minScore = (rankedCandidates[0]?.score ?? 0) * minScoreShare;
  const distinctCandidates: Candidate[] = [];
  for (const { segment, score } of rankedCandidates.filter(
    (candidate) => candidate.score > minScore,
  )) {
    const { line, clarity, isDirect } = rankedCandidates
      .filter((candidate) => candidate.segment === segment)
      .reduce((left, right) =>
        right.score * right.clarity > left.score * left.clarity ? right : left,
      );
    const isRepeat = distinctCandidates.some(
      (other) =>
        other.line.text === line.text ||
        other.line.segments.some((cited) => line.segments.includes(cited)),
    );
    if (!isRepeat) {
      distinctCandidates.push({ segment, score, line, clarity, isDirect });
    }
  }
  return selectDiverseCandidates(distinctCandidates, MAX_LINE_COUNT);
}

function formatLines(quotedCandidates: Candidate[], candidates: Candidate[]): AnswerLine[] {
  const otherCandidates = candidates.filter((candidate) => !quotedCandidates.includes(candidate));
  return [
    ...quotedCandidates.map(({ line }) => line),
    { text: 'Also mentioned at', segments: otherCandidates.map(({ segment }) => segment) },
  ];
}

/**
 * Quotes the best line however it reads, since it holds the fact, and the best of each other
 * recording. Further mentions are pointed to only if the best line is not a direct answer.
 */
export function selectFactLines(candidates: Candidate[]): AnswerLine[] {
  const bestCandidates = selectCandidates(
    candidates.map((candidate) => ({
      ...candidate,
      score: candidate.score * Math.sqrt(candidate.clarity),
    })),
    MIN_FACT_SCORE_SHARE,
  );
  const isAnswered = bestCandidates[0]?.isDirect === true;
  const quotedCandidates = bestCandidates.filter(
    (candidate) =>
      (candidate.isDirect || !isAnswered) &&
      candidate ===
        bestCandidates.find(({ segment }) => segment.recordingId === candidate.segment.recordingId),
  );
  return formatLines(quotedCandidates, isAnswered ? quotedCandidates : bestCandidates);
}

/** Quotes the lines that read well, or else the best one, and points to the others. */
export function selectDiscussionLines(candidates: Candidate[]): AnswerLine[] {
  const bestCandidates = selectCandidates(candidates, MIN_DISCUSSION_SCORE_SHARE);
  const clearCandidates = bestCandidates.filter(({ clarity }) => clarity >= MIN_QUOTED_CLARITY);
  return formatLines(
    clearCandidates.length > 0 ? clearCandidates : bestCandidates.slice(0, 1),
    bestCandidates,
  );
}
