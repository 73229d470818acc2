import { matchPhrase, type Statement, type Word } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';
import type { TaskMention } from './task-mentions';

const ACCEPTANCE_PATTERN = createCuePattern(`
  i(?:'ll| will| can) (?!not )(?:\\w+ ){1,3}?(?:it|them|those|th(?:at|is)(?! (?:week|month|morning|afternoon|evening))),
  will do, i will$, (?:i'm |^)on it,
  leave (?:it|that) (?:to|with) me
`);
const CONSENT_PATTERN = /^(?:sure|yes|yeah|yep|okay|ok|of course|no problem|absolutely)\b/;
const REFUSAL_PATTERN =
  /^(?:no(?! problem| worries)|nope|sorry|i (?:can't|cannot|won't)|i(?:'ve)? already)\b/;

const DEADLINE_REMARK_PATTERN =
  /^(?:(?:It|That|This)(?:'s| is) due|(?:The d|D)eadline is|By(?: \S+){1,5}\.$)/;

function isVolunteering({ cueText }: Statement): boolean {
  return ACCEPTANCE_PATTERN.test(cueText);
}

/** Whether the first reply turns a request down. "No, but I can do it tomorrow" does not. */
export function isRefused(statement: Statement, [reply]: Statement[]): boolean {
  return (
    statement.isQuestion &&
    reply !== undefined &&
    REFUSAL_PATTERN.test(reply.cueText) &&
    !isVolunteering(reply)
  );
}

/** Returns the reply in which another speaker takes on a task that has no owner yet. */
export function findAcceptance(
  { owner }: TaskMention,
  statement: Statement,
  replies: Statement[],
): Statement | undefined {
  if (owner === 'speaker' || owner === 'subject') {
    return undefined;
  }
  const hasConsent = statement.isQuestion && CONSENT_PATTERN.test(replies[0]?.cueText ?? '');
  return replies.find(isVolunteering) ?? (hasConsent ? replies[0] : undefined);
}

/** Returns the words of `acceptance` that can set a deadline: "tomorrow" in "Not today, but I can do it tomorrow". */
export function listDeadlineWords({ words }: Statement): Word[] {
  return matchPhrase(words, ACCEPTANCE_PATTERN)?.wordsAfter ?? words;
}

/** Returns `nextStatement` if it only adds a deadline, as "It's due on Friday" does. */
export function findDeadlineRemark(nextStatement: Statement | undefined): Statement | undefined {
  return DEADLINE_REMARK_PATTERN.test(nextStatement?.text ?? '') ? nextStatement : undefined;
}
