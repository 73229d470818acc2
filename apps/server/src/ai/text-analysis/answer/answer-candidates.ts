import type { Query } from '@earmark/contract/retrieval-query';

import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { isAnnouncement } from '../analysis/announcements';
import { statesDecision } from '../analysis/decisions';
import { attributeText } from '../analysis/notes';
import { capitalizeText, truncateText } from '../statements/note-text';
import { isAdjacent, listFollowing, listReplies } from '../statements/replies';
import { listTerms, type Statement } from '../statements/statement';
import { isNegation } from '../statements/vocabulary';
import type { AnswerTypeTest } from './expected-answers';
import type { AnswerLine } from './render-answer';

const MAX_STATEMENT_LENGTH = 320;
const MAX_CONTEXT_WORD_COUNT = 25;
const MAX_REPLY_STATEMENT_COUNT = 3;
const MAX_TOPIC_STATEMENT_COUNT = 10;
const YES_OR_NO_PATTERN = /^(?:yes|yeah|yep|no|nope|not yet|sure|absolutely)\b/;

/** Counts the terms and negations that `statements` add to the question's own. An announcement adds none. */
export function countNewTerms(statements: Statement[], { keywords }: Query): number {
  const claims = statements.filter((statement) => !isAnnouncement(statement));
  const words = claims.flatMap((claim) => claim.words);
  const newTerms = listTerms(words).filter(
    (term) => !keywords.some((keyword) => keyword.term === term),
  );
  return newTerms.length + words.filter(({ normal }) => isNegation(normal)).length;
}

/** Returns the reply to the spoken question at `index`: any "Yes" or "No", and its substance. */
function findReply(
  statements: Statement[],
  index: number,
  hasAnswerType: AnswerTypeTest,
): Statement[] {
  const otherSpeakerReplies = listReplies(statements, index, MAX_REPLY_STATEMENT_COUNT);
  // A lecturer answers their own question.
  const replies = (
    otherSpeakerReplies.length > 0 ? otherSpeakerReplies : listFollowing(statements, index, 1)
  ).filter(({ isQuestion }) => !isQuestion);
  const verdict = replies.slice(0, 1).filter(({ cueText }) => YES_OR_NO_PATTERN.test(cueText));
  const substance =
    replies.find(hasAnswerType) ??
    replies.find((reply) => listTerms(reply.words).length > (verdict.includes(reply) ? 1 : 0));
  return replies.filter((reply) => verdict.includes(reply) || reply === substance);
}

function isContext(neighbour: Statement, match: Statement): boolean {
  return (
    neighbour.isWellFormed &&
    !neighbour.isQuestion &&
    neighbour.words.length <= MAX_CONTEXT_WORD_COUNT &&
    neighbour.speakerLabel === match.speakerLabel &&
    listTerms(neighbour.words).length > 0
  );
}

/** Returns the first decision in the topic that the statement at `index` announces. */
function findTopicDecision(statements: Statement[], index: number): Statement | undefined {
  const following = listFollowing(statements, index, MAX_TOPIC_STATEMENT_COUNT);
  const nextTopicOffset = following.findIndex(isAnnouncement);
  return following.slice(0, nextTopicOffset < 0 ? undefined : nextTopicOffset).find(statesDecision);
}

/**
 * Returns the statements that answer a question which matched the statement at `index`: the reply
 * to a spoken question, the decision on an announced topic, and otherwise the statement itself,
 * with a neighbour that completes it.
 */
function findAnswerStatements(
  statements: Statement[],
  index: number,
  hasAnswerType: AnswerTypeTest,
  query: Query,
): Statement[] {
  const [previous, match, next] = [statements[index - 1], statements[index], statements[index + 1]];
  if (!match || match.isQuestion) {
    return findReply(statements, index, hasAnswerType);
  }
  const decision = isAnnouncement(match) ? findTopicDecision(statements, index) : undefined;
  if (decision) {
    return [decision];
  }
  if (match.isDependent && previous && isAdjacent(previous, match) && isContext(previous, match)) {
    return [previous, match];
  }
  if (!next || !isAdjacent(match, next) || !isContext(next, match) || hasAnswerType(match)) {
    return [match];
  }
  const isInSameSegment = match.segments.at(-1) === next.segments[0];
  const isCompletedByNext =
    next.isDependent ||
    (isInSameSegment && hasAnswerType(next)) ||
    countNewTerms([match], query) === 0;
  return isCompletedByNext ? [match, next] : [match];
}

/** Returns the answer to the match at `index`, followed by whatever later cancels or corrects it. */
export function findCurrentAnswer(
  { statements, revisions }: TranscriptAnalysis,
  index: number,
  hasAnswerType: AnswerTypeTest,
  query: Query,
): Statement[] {
  const answer = findAnswerStatements(statements, index, hasAnswerType, query);
  const revisingStatements = answer.flatMap(
    (statement) => revisions.get(statement)?.statement ?? [],
  );
  return [...new Set([...answer, ...revisingStatements])];
}

/** Restores the "Yes" or "No" that a statement's text omits as a lead-in. */
function formatStatement({ text, cueText }: Statement, isReply: boolean): string {
  const polarity = isReply ? /^(?:yes|no)\b/.exec(cueText)?.[0] : undefined;
  const isOmitted = polarity !== undefined && !text.toLowerCase().startsWith(polarity);
  return truncateText(
    isOmitted ? `${capitalizeText(polarity)}. ${text}` : text,
    MAX_STATEMENT_LENGTH,
  );
}

export function createAnswerLine(
  statements: Statement[],
  isReply: boolean,
  hasSeveralSpeakers: boolean,
): AnswerLine {
  const parts = statements.map((statement) => ({
    text: formatStatement(statement, isReply),
    speakerLabel: hasSeveralSpeakers ? statement.speakerLabel : '',
  }));
  return {
    text: attributeText(parts),
    segments: [...new Set(statements.flatMap(({ segments }) => segments))],
  };
}
