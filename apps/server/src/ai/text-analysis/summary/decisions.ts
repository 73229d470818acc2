import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import type { Note } from '../analysis/notes';
import { listReplies } from '../statements/replies';
import type { Statement } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';

const DECISION_PATTERN = createCuePattern(`
  (?<!be )(?:decided|agreed|settled on|opted|voted)(?= \\w), (?:we|all) agree (?:on|that|to),
  (?:we|board|committee|council|team|is|was|been)(?:'ve| have| has)? (?:approved|rejected|chose|chosen),
  (?:the|our|final) decision (?:is|was), ^(?:final )?decision,
  ^(?:okay |ok )?so we(?:'re| are)(?: not)? (?:moving|switching|dropping|keeping|cancell?ing) (?!on\\b)\\w+,
  ^(?:okay |ok )?so (?:then )?we(?:'ll| will|'re going to| are going to) (?:have|make) (?:an?|the|no) (?!look|break|discussion|presentation),
  (?:we'll|we will|we're|we are|let's)(?: just| going to)? (?:go(?:ing)?|stick(?:ing)?) (?:with|for|ahead with),
  (?:we'll|we will|we're going to|we are going to|let's)(?: just| not)? (?:use|keep(?! you| going| on| in)|drop|cancel|postpone|switch|choose|stick to|scrap|skip the),
  (?:we won't|we will not|we're not going to|we are not going to) (?!be|go into|talk|get|know)\\w+
`);
const PROPOSAL_PATTERN = createCuePattern(`
  we should(?:n't)?, let's, we'll, we will, we're going to, i (?:suggest|propose|recommend), should be
`);
const AGREEMENT_PATTERN = createCuePattern(`
  ^(?:(?:yes|yeah|yep|okay|ok|right|great) )*(?:agreed|i agree|deal|(?:that )?sounds (?:good|great)|(?:that's a )?good (?:idea|plan)|(?:that )?works for me|that works|let's do (?:it|that)|fine (?:by|with) me)
`);
export const UNDECIDED_PATTERN = createCuePattern(`
  (?:\\w+n't|not|never)(?: \\w+){0,2} (?:decided?|agreed|settled|resolved), undecided, unresolved,
  (?:still|yet)(?: \\w+){0,3} (?:decide|decided|determined|figure out), to be (?:decided|determined),
  open (?:question|issue), (?:still|remains) (?:open|unclear), we (?:still )?don't (?:yet )?know (?:yet )?(?:if|whether|who|when|how|what),
  (?:not sure|unclear) (?:yet )?whether
`);
const HEDGE_PATTERN = createCuePattern(
  'if, whether, maybe, perhaps, might, unless, once, probably, suppose',
);

function isDecision({ statement, statementIndex }: Note, statements: Statement[]): boolean {
  const { cueText } = statement;
  if (UNDECIDED_PATTERN.test(cueText)) {
    return false;
  }
  const decisionIndex = cueText.search(DECISION_PATTERN);
  if (decisionIndex >= 0) {
    return !HEDGE_PATTERN.test(cueText.slice(0, decisionIndex));
  }
  return (
    PROPOSAL_PATTERN.test(cueText) &&
    listReplies(statements, statementIndex, 1).some((reply) =>
      AGREEMENT_PATTERN.test(reply.cueText),
    )
  );
}

/** Returns the notes that state a decision, or a proposal that the next speaker agreed to. */
export function findDecisions({
  notes,
  statements,
}: Pick<TranscriptAnalysis, 'notes' | 'statements'>): Note[] {
  return notes.filter((note) => isDecision(note, statements));
}
