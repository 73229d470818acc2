import type { Query } from '@earmark/contract/retrieval-query';
import { rankSegments } from '@earmark/contract/retrieval-ranking';
import { extractTerms } from '@earmark/contract/retrieval-terms';
import type { AskRequest } from '@earmark/contract/answers';

import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { rateStatement } from '../analysis/note-quality';
import { listTerms, type Statement } from '../statements/statement';
import { findDecisions } from '../summary/decisions';
import { createAnswerLine, findAnswerStatements } from './answer-candidates';
import { createAnswerTypeTest } from './expected-answers';
import { getKeywordWeight, measureCoverage, sumKeywordWeights } from './keyword-weights';
import type { AnswerLine } from './render-answer';

/** A passage with less of the question's keyword weight than this is about something else. */
const MIN_COVERAGE = 0.52;
const MAX_LINE_COUNT = 3;
/** A further line must score at least this share of the best line's score. */
const MIN_SCORE_SHARE = 0.5;
const ANSWER_TYPE_FACTOR = 1.6;
const DECISION_FACTOR = 1.6;
const FRAGMENT_FACTOR = 0.6;

interface Candidate {
  line: AnswerLine;
  score: number;
}

/** Rates how well `statements` read and how much they add to the question's own words. */
function rateAnswer(statements: Statement[], queryTerms: string[]): number {
  const terms = listTerms(statements.flatMap(({ words }) => words));
  const newTermCount = terms.filter((term) => !queryTerms.includes(term)).length;
  const isClear =
    statements.every(({ isWellFormed }) => isWellFormed) && !statements[0]?.isDependent;
  const quality = Math.min(...statements.map(rateStatement));
  return (
    (isClear ? 1 : FRAGMENT_FACTOR) * quality ** 0.3 * ((newTermCount + 0.5) / (newTermCount + 1.5))
  );
}

function selectLines(candidates: Candidate[]): AnswerLine[] {
  const rankedCandidates = candidates.toSorted((left, right) => right.score - left.score);
  const minScore = (rankedCandidates[0]?.score ?? 0) * MIN_SCORE_SHARE;
  const lines: AnswerLine[] = [];
  for (const { line, score } of rankedCandidates) {
    const isRepeat = lines.some(
      ({ text, segments }) =>
        text === line.text || segments.some((segment) => line.segments.includes(segment)),
    );
    if (score >= minScore && !isRepeat && lines.length < MAX_LINE_COUNT) {
      lines.push(line);
    }
  }
  return lines;
}

/** Returns the statements that best match the query's keywords, best first; none if too few match. */
export function answerByKeywords(
  { question, segments }: AskRequest,
  query: Query,
  analysis: TranscriptAnalysis,
): AnswerLine[] {
  const queryTerms = query.keywords.map(({ term }) => term);
  const rankedSegments = rankSegments(query, segments, getKeywordWeight);
  const coveredRecordingIds = rankedSegments
    .filter(({ segment }) => measureCoverage(query, segment, rankedSegments) >= MIN_COVERAGE)
    .map(({ segment }) => segment.recordingId);
  const hasAnswerType = createAnswerTypeTest(question);
  const decisions = query.intent === 'decisions' ? findDecisions(analysis) : [];

  const candidates = analysis.statements.flatMap((match, index) => {
    const matchedTerms = [...new Set(extractTerms(match.text))].filter((term) =>
      queryTerms.includes(term),
    );
    const passage = rankedSegments.find(({ segment }) => match.segments.includes(segment));
    const statements = findAnswerStatements(analysis.statements, index, hasAnswerType);
    if (
      matchedTerms.length === 0 ||
      statements.length === 0 ||
      !passage ||
      !coveredRecordingIds.includes(passage.segment.recordingId)
    ) {
      return [];
    }
    const score =
      passage.score *
      sumKeywordWeights(matchedTerms) ** 0.3 *
      rateAnswer(statements, queryTerms) *
      (statements.some(hasAnswerType) ? ANSWER_TYPE_FACTOR : 1) *
      (decisions.some(({ statement }) => statements.includes(statement)) ? DECISION_FACTOR : 1);
    return {
      score,
      line: createAnswerLine(statements, match.isQuestion, analysis.speakerLabels.length > 1),
    };
  });
  return selectLines(candidates);
}
