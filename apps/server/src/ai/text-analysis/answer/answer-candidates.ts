import type { Query } from '@earmark/contract/retrieval-query';

import { isAnnouncement } from '../analysis/announcements';
import { attributeText } from '../analysis/notes';
import { capitalizeText, truncateText } from '../statements/note-text';
import { isAdjacent, listFollowing, listReplies } from '../statements/replies';
import { listTerms, type Statement } from '../statements/statement';
import type { AnswerTypeTest } from './expected-answers';
import type { AnswerLine } from './render-answer';

const MAX_STATEMENT_LENGTH = 320;
const MAX_CONTEXT_WORD_COUNT = 25;
const MAX_REPLY_STATEMENT_COUNT = 3;
const YES_OR_NO_PATTERN = /^(?:yes|yeah|yep|no|nope|not yet|sure|absolutely)\b/;

/** Counts the terms that `statements` add to the question's own. An announcement adds none. */
export function countNewTerms(statements: Statement[], { keywords }: Query): number {
  const claims = statements.filter((statement) => !isAnnouncement(statement));
  const terms = listTerms(claims.flatMap(({ words }) => words));
  return terms.filter((term) => !keywords.some((keyword) => keyword.term === term)).length;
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

/**
 * Returns the statements that answer a question which matched the statement at `index`: the reply
 * if that is a spoken question, and otherwise itself, with a neighbour that completes it.
 */
export function findAnswerStatements(
  statements: Statement[],
  index: number,
  hasAnswerType: AnswerTypeTest,
  query: Query,
): Statement[] {
  const [previous, match, next] = [statements[index - 1], statements[index], statements[index + 1]];
  if (!match || match.isQuestion) {
    return findReply(statements, index, hasAnswerType);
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
  const text = statements.map((statement) => formatStatement(statement, isReply)).join(' ');
  return {
    text: hasSeveralSpeakers ? attributeText(text, statements[0]?.speakerLabel ?? '') : text,
    segments: [...new Set(statements.flatMap(({ segments }) => segments))],
  };
}
