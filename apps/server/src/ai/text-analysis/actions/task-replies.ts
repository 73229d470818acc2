import type { Statement } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';
import type { TaskMention } from './task-mentions';

const ACCEPTANCE_PATTERN = createCuePattern(`
  i(?:'ll| will| can) (?!not )(?:\\w+ ){1,3}?(?:it|that|this|them|those), will do, i'm on it,
  leave (?:it|that) (?:to|with) me
`);
const CONSENT_PATTERN = /^(?:sure|yes|yeah|yep|okay|ok|of course|no problem|absolutely)\b/;
const REFUSAL_PATTERN =
  /^(?:no(?! problem| worries)|nope|sorry|i (?:can't|cannot|won't)|i(?:'ve)? already)\b/;

const DEADLINE_REMARK_PATTERN =
  /^(?:(?:It|That|This)(?:'s| is) due|(?:The d|D)eadline is|By(?: \S+){1,5}\.$)/;

export function isRefused(statement: Statement, replies: Statement[]): boolean {
  return statement.isQuestion && REFUSAL_PATTERN.test(replies[0]?.cueText ?? '');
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
  return (
    replies.find(({ cueText }) => ACCEPTANCE_PATTERN.test(cueText)) ??
    (hasConsent ? replies[0] : undefined)
  );
}

/** Returns `nextStatement` if it only adds a deadline, as "It's due on Friday" does. */
export function findDeadlineRemark(nextStatement: Statement | undefined): Statement | undefined {
  return DEADLINE_REMARK_PATTERN.test(nextStatement?.text ?? '') ? nextStatement : undefined;
}
