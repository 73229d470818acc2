import { attributeText } from '../analysis/notes';
import { capitalizeText, truncateText } from '../statements/note-text';
import { isAdjacent, listFollowing, listReplies } from '../statements/replies';
import { listTerms, type Statement } from '../statements/statement';
import type { AnswerLine } from './render-answer';

const MAX_STATEMENT_LENGTH = 320;
const MAX_CONTEXT_WORD_COUNT = 25;
const MAX_REPLY_STATEMENT_COUNT = 3;
const YES_OR_NO_PATTERN = /^(?:yes|yeah|yep|no|nope|not yet|sure|absolutely)\b/;

type AnswerTypeTest = (statement: Statement) => boolean;

/** Returns the statement that answers the spoken question at `index`. */
function findReply(statements: Statement[], index: number, hasAnswerType: AnswerTypeTest) {
  const otherSpeakerReplies = listReplies(statements, index, MAX_REPLY_STATEMENT_COUNT);
  // A lecturer answers their own question.
  const replies = (
    otherSpeakerReplies.length > 0 ? otherSpeakerReplies : listFollowing(statements, index, 1)
  ).filter(({ isQuestion }) => !isQuestion);
  return (
    replies.find(hasAnswerType) ??
    replies.find(({ words }) => listTerms(words).length > 0) ??
    replies.find(({ cueText }) => YES_OR_NO_PATTERN.test(cueText))
  );
}

/**
 * Returns the statements that answer a question which matched the statement at `index`: the reply
 * if that is a spoken question, and otherwise itself, with the neighbour that a pronoun links it to.
 */
export function findAnswerStatements(
  statements: Statement[],
  index: number,
  hasAnswerType: AnswerTypeTest,
): Statement[] {
  const [previous, match, next] = [statements[index - 1], statements[index], statements[index + 1]];
  if (!match || match.isQuestion) {
    const reply = findReply(statements, index, hasAnswerType);
    return reply ? [reply] : [];
  }
  const isContext = (neighbour: Statement) =>
    neighbour.isWellFormed &&
    !neighbour.isQuestion &&
    neighbour.words.length <= MAX_CONTEXT_WORD_COUNT &&
    neighbour.speakerLabel === match.speakerLabel &&
    listTerms(neighbour.words).length > 0;
  if (match.isDependent && previous && isAdjacent(previous, match) && isContext(previous)) {
    return [previous, match];
  }
  if (
    next &&
    isAdjacent(match, next) &&
    isContext(next) &&
    !hasAnswerType(match) &&
    (next.isDependent || hasAnswerType(next))
  ) {
    return [match, next];
  }
  return [match];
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
