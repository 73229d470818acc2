import type { AskRequest } from '@earmark/contract/answers';
import type { Query } from '@earmark/contract/retrieval-query';
import {
  countKeyword,
  type RankedSegment,
  saturateCount,
} from '@earmark/contract/retrieval-ranking';
import { extractTerms } from '@earmark/contract/retrieval-terms';

import { findTasks, formatTask, type Task } from '../actions/action-items';
import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { findDecisions } from '../analysis/decisions';
import { isAdjacent } from '../statements/replies';
import { endsWithPause, joinNormalForms, type Statement } from '../statements/statement';
import { countNewTerms, createAnswerLine, findCurrentAnswer } from './answer-candidates';
import { type AnswerTypeTest, createAnswerTypeTest } from './expected-answers';
import { sumKeywordWeights } from './keyword-weights';
import { rankRelevantSegments } from './relevant-segments';
import type { AnswerLine } from './render-answer';
import {
  type Candidate,
  rateClarity,
  selectDiscussionLines,
  selectFactLines,
} from './select-lines';

/** The credit for a statement of a named speaker that has no keyword itself. */
const NO_KEYWORD_SHARE = 0.2;
/** The credit for a keyword in the statement before, as in "Now the budget. We have $500 left." */
const PRECEDING_KEYWORD_CREDIT = 0.5;
/** A fact is in the sentence that has the keywords, whereas a discussion runs around it. */
const DISCUSSION_MATCH_EXPONENT = 0.4;
const ANSWER_TYPE_FACTOR = 1.6;
const ASSERTION_FACTOR = 1.6;
const DECISION_FACTOR = 1.6;
const SOURCE_FACTOR = 1.5;
const REPLY_FACTOR = 1.2;

/** Rates how much of the query the statement at `index` holds. */
function rateMatch(statements: Statement[], index: number, query: Query): number {
  const { keywords, sourceTerms, speakerLabels } = query;
  const [previous, match] = [statements[index - 1], statements[index]];
  const terms = extractTerms(match?.text ?? '');
  const hasKeyword = keywords.some((keyword) => countKeyword(keyword, terms) > 0);
  if (!hasKeyword && !speakerLabels.includes(match?.speakerLabel ?? '')) {
    return 0;
  }
  const previousTerms = isAdjacent(previous, match) ? extractTerms(previous?.text ?? '') : [];
  const matchedWeight = keywords.reduce((total, keyword) => {
    const count =
      countKeyword(keyword, terms) +
      PRECEDING_KEYWORD_CREDIT * countKeyword(keyword, previousTerms);
    return total + Math.min(1, count) * sumKeywordWeights([keyword]);
  }, 0);
  const exponent = query.intent === 'fact' ? 1 : DISCUSSION_MATCH_EXPONENT;
  const sourceFactor = sourceTerms.some((term) => terms.includes(term)) ? SOURCE_FACTOR : 1;
  return (
    sourceFactor * (NO_KEYWORD_SHARE + matchedWeight / sumKeywordWeights(keywords)) ** exponent
  );
}

/** Whether `statement` says what a keyword is, as "The rent is 900" does for "What is the rent?". */
function assertsKeyword({ words }: Statement, { keywords }: Query): boolean {
  return words.some(
    (word, index) =>
      keywords.some(({ term }) => term === word.term) &&
      !endsWithPause(word) &&
      /^(?:is|are|was|were|will be)\b/.test(joinNormalForms(words.slice(index + 1, index + 3))),
  );
}

/** Rates how much `statements` add to the question's own words, from a third to 1. */
function rateNovelty(statements: Statement[], query: Query): number {
  return saturateCount(0.5 + 2 * countNewTerms(statements, query));
}

interface AnswerContext {
  query: Query;
  analysis: TranscriptAnalysis;
  hasAnswerType: AnswerTypeTest;
  /** The decisions, if the question asks for one. */
  decisions: Statement[];
  /** The tasks that one speaker put to another. */
  requests: Task[];
}

function createCandidate(
  match: Statement,
  index: number,
  passage: RankedSegment,
  { query, analysis, hasAnswerType, decisions, requests }: AnswerContext,
): Candidate | undefined {
  const relevance = passage.score * rateMatch(analysis.statements, index, query);
  const statements = findCurrentAnswer(analysis, index, hasAnswerType, query);
  const request = requests.find(({ statement }) => statement === match);
  const isFact = query.intent === 'fact';

  // "Fix it by Friday (Ben)" says more than the request or the "Sure" that follows it.
  const isAnsweredByAcceptance =
    match.isQuestion &&
    statements.some((reply) => reply === request?.acceptance && hasAnswerType(reply));
  if (request && !isAnsweredByAcceptance) {
    const isDirect = [match, request.acceptance ?? match].some(hasAnswerType);
    const line = { text: formatTask(request), segments: request.segments };
    return {
      segment: passage.segment,
      score: relevance * (isDirect ? ANSWER_TYPE_FACTOR : 1),
      clarity: 1,
      isDirect,
      line,
    };
  }
  // A question without its reply states no fact, but it shows where a subject was discussed.
  if (statements.length === 0 && isFact) {
    return undefined;
  }

  const answer = statements.length > 0 ? statements : [match];
  const isOfAnswerType = answer.some(
    (statement) => statement !== analysis.statements[index - 1] && hasAnswerType(statement),
  );
  const isAssertion = isFact && assertsKeyword(match, query);
  return {
    segment: passage.segment,
    score:
      relevance *
      (match.isQuestion && isFact ? REPLY_FACTOR : rateNovelty(answer, query)) *
      (isAssertion ? ASSERTION_FACTOR : 1) *
      (isOfAnswerType ? ANSWER_TYPE_FACTOR : 1) *
      (answer.some((statement) => decisions.includes(statement)) ? DECISION_FACTOR : 1),
    clarity: rateClarity(answer, match.isQuestion),
    isDirect: isOfAnswerType || isAssertion || match.isQuestion,
    line: createAnswerLine(answer, match.isQuestion, analysis.speakerLabels.length > 1),
  };
}

/** Returns the statements that best match the query's keywords, best first; none if too few match. */
export function answerByKeywords(
  { question, segments }: AskRequest,
  query: Query,
  analysis: TranscriptAnalysis,
): AnswerLine[] {
  const rankedSegments = rankRelevantSegments(query, segments);
  const context = {
    query,
    analysis,
    hasAnswerType: createAnswerTypeTest(question),
    decisions:
      query.intent === 'decisions' ? findDecisions(analysis).map(({ statement }) => statement) : [],
    requests: findTasks(analysis).filter(
      ({ statement, acceptance }) => statement.isQuestion || acceptance !== undefined,
    ),
  };
  const candidates = analysis.statements.flatMap((match, index) => {
    const passage = rankedSegments.find(({ segment }) => match.segments.includes(segment));
    return (passage && createCandidate(match, index, passage, context)) ?? [];
  });
  return query.intent === 'fact' ? selectFactLines(candidates) : selectDiscussionLines(candidates);
}
