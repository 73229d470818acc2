import type { TranscriptAnalysis } from './analyze-transcript';
import type { Note } from './notes';
import { listReplies } from '../statements/replies';
import type { Statement } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';

const DECISION_PATTERN = createCuePattern(`
  (?<!be )(?:decided|agreed|settled on|opted|voted)(?= \\w), (?:we|all) agree (?:on|that|to)(?! th(?:at|is)$),
  (?:we|board|committee|council|team|is|was|been)(?:'ve| have| has)? (?:approved|rejected|chose|chosen),
  (?:the|our|final) decision (?:is|was), ^(?:final )?decision,
  ^(?:okay |ok )?so we(?:'re| are)(?: not)? (?:moving|switching|dropping|keeping|cancell?ing) (?!on\\b)\\w+,
  ^(?:okay |ok )?so (?:then )?we(?:'ll| will|'re going to| are going to) (?:have|make) (?:an?|the|no) (?!look|break|discussion|presentation),
  (?:we'll|we will|we're|we are|let's)(?: just| going to)? (?:go(?:ing)?|stick(?:ing)?) (?:with|for|ahead with),
  (?:we'll|we will|we're going to|we are going to|let's)(?: just| not)? (?:use|keep(?! (?:you|\\w+ing|on|in|up)\\b)|drop|cancel|postpone|switch|choose|stick to|scrap|skip the),
  (?:we won't|we will not|we're not going to|we are not going to|let's not) (?!be|go into|go through|have (?:to|time)|talk|get|know|worry|forget)\\w+
`);
const PROPOSAL_PATTERN = createCuePattern(`
  we should(?:n't)?, let's, we'll, we will, we're going to, i (?:suggest|propose|recommend), should be
`);
const AGREEMENT_PATTERN = createCuePattern(`
  ^(?:(?:yes|yeah|yep|okay|ok|right|great) )*(?:agreed|i agree|deal|(?:that )?sounds (?:good|great)|(?:that's a )?good (?:idea|plan)|(?:that )?works for me|(?:\\S+ ){1,2}works$|let's do (?:it|that)|fine (?:by|with) me)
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

export function statesDecision({ cueText, isQuestion }: Statement): boolean {
  const decisionIndex = cueText.search(DECISION_PATTERN);
  return (
    decisionIndex >= 0 &&
    !isQuestion &&
    !UNDECIDED_PATTERN.test(cueText) &&
    !HEDGE_PATTERN.test(cueText.slice(0, decisionIndex))
  );
}

function isAgreedProposal({ statement, statementIndex }: Note, statements: Statement[]): boolean {
  return (
    PROPOSAL_PATTERN.test(statement.cueText) &&
    !UNDECIDED_PATTERN.test(statement.cueText) &&
    listReplies(statements, statementIndex, 1).some(({ cueText }) =>
      AGREEMENT_PATTERN.test(cueText),
    )
  );
}

/** Returns the notes that state a decision, or a proposal that the next speaker agreed to. */
export function findDecisions({
  notes,
  statements,
}: Pick<TranscriptAnalysis, 'notes' | 'statements'>): Note[] {
  return notes.filter(
    (note) => statesDecision(note.statement) || isAgreedProposal(note, statements),
  );
}
