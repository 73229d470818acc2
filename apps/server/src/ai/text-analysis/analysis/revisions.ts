import { matchDate } from '../statements/date-phrases';
import { isImperative } from '../statements/grammar';
import { listPreceding } from '../statements/replies';
import {
  endsWithPause,
  isNoun,
  listTerms,
  matchPhrase,
  type Statement,
  type Word,
} from '../statements/statement';
import { createCuePattern, isNumber } from '../statements/vocabulary';
import { statesDecision } from './decisions';

/** A revision that does not name its target refers to one of this many statements before it. */
const NEAR_STATEMENT_COUNT = 3;
/** One shared word identifies a plan only over a shorter distance than several words do. */
const SINGLE_TERM_LOOKBACK_COUNT = 20;
const MAX_LOOKBACK_COUNT = 300;

const PLAN_PATTERN = createCuePattern(`
  will, \\w+'ll, going to, needs? to, ha(?:s|ve) to, should, let's, please, (?:can|could) you, remind me
`);
const NEGATIVE_PLAN_PATTERN = /n't\b(?! forget)|\bnot?\b/i;
const CONDITION_PATTERN = createCuePattern('if, unless, until, before, without, yet');
/** Precedes what is cancelled: "No need to call the bank." */
const CANCELLATION_PREFIX_PATTERN = createCuePattern(`
  (?:don't|do not) (?:bother|worry about|need to|have to), no (?:longer )?need (?:to|for), let's not,
  ^(?:never mind|forget|scratch), ^(?:please )?(?:don't|do not)(?! forget),
  (?:won't|not going to|don't need)(?=.* (?:after all|anymore)$)
`);
/** Follows what is cancelled: "The demo is off." */
const CANCELLATION_SUFFIX_PATTERN = createCuePattern(`
  (?:is|are|was|ha(?:s|ve) been) (?:cancell?ed|called off|off$|no longer (?:needed|necessary))
`);
const WITHDRAWAL_PATTERN = createCuePattern(`
  ^(?:(?:okay|no|wait|so|then|well|sorry) )*(?:(?:scratch|scrap|forget|cancel) (?:that|it)(?=$| (?:i|we|let's|it)\\b)|never mind(?! the )|don't(?: bother)?(?=$| i'll)|i take that back)
`);
const REVERSAL_PATTERN = createCuePattern(`
  instead(?! of), after all, (?:scratch|scrap|forget) that, change of plans?, changed (?:my|our) minds?,
  on second thoughts?
`);
/** Precedes the new value: "Make that Tuesday." */
const CORRECTION_PATTERN = createCuePattern(`
  ^(?:let's |better )?make (?:that|it), ^(?:let's )?(?:move|push|change) (?:that|it)(?: back)? to, ^i meant,
  ^(?:no )?wait, ^(?:or )?rather
`);
const DENIAL_PATTERN =
  /^(?:That|This)(?:'s| is| was)(?: just| simply| completely)?(?: wrong| false|(?: not|n't) (?:true|right|correct|the case)| a (?:myth|misconception))\.$/;

/** A later statement that changes an earlier one. */
export interface Revision {
  /** A withdrawn statement no longer holds; a corrected one holds only together with `statement`. */
  kind: 'withdrawal' | 'correction';
  statement: Statement;
  /** The terms by which `statement` names the part that it changes; empty if it changes all. */
  terms: string[];
}

export type Revisions = ReadonlyMap<Statement, Revision>;

type RevisionRule = (
  statement: Statement,
  index: number,
  statements: Statement[],
) => (Omit<Revision, 'statement'> & { targets: Statement[] }) | undefined;

function isPlan(statement: Statement): boolean {
  return (
    PLAN_PATTERN.test(statement.cueText) ||
    isImperative(statement.words) ||
    statesDecision(statement)
  );
}

function hasTerm({ words }: Statement, term: string): boolean {
  return words.some((word) => word.term === term);
}

/** Returns up to `maxCount` statements of the same recording before the one at `index`. */
function listEarlier(statements: Statement[], index: number, maxCount: number): Statement[] {
  const recordingId = statements[index]?.segments[0]?.recordingId;
  return statements
    .slice(Math.max(0, index - maxCount), index)
    .filter(({ segments }) => segments[0]?.recordingId === recordingId);
}

function listCancelledWords(words: Word[]): Word[] {
  const isAddressed = isNoun(words[0]) && endsWithPause(words[0]);
  const wordsAfter = matchPhrase(
    words.slice(isAddressed ? 1 : 0),
    CANCELLATION_PREFIX_PATTERN,
  )?.wordsAfter;
  if (!wordsAfter) {
    return matchPhrase(words, CANCELLATION_SUFFIX_PATTERN)?.wordsBefore ?? [];
  }
  const pauseIndex = wordsAfter.findIndex(endsWithPause);
  return pauseIndex < 0 ? wordsAfter : wordsAfter.slice(0, pauseIndex + 1);
}

/** "I'll book the hotel. You don't need to book the hotel." cancels nothing. */
function isReassurance(statement: Statement, plan: Statement): boolean {
  return (
    statement.speakerLabel === plan.speakerLabel &&
    /\b(?:you|worry)\b/.test(statement.cueText) &&
    /\bi\b/.test(plan.cueText)
  );
}

/** "Don't book the hotel" withdraws each earlier plan that has all of its terms. */
const findCancellation: RevisionRule = (statement, index, statements) => {
  const { words, cueText } = statement;
  const cancelledWords = listCancelledWords(words).filter(({ normal }) => normal !== 'anymore');
  if (listTerms(cancelledWords.filter(isNoun)).length === 0 || CONDITION_PATTERN.test(cueText)) {
    return undefined;
  }
  const terms = listTerms(cancelledWords);
  const lookbackCount = terms.length > 1 ? MAX_LOOKBACK_COUNT : SINGLE_TERM_LOOKBACK_COUNT;
  const targets = listEarlier(statements, index, lookbackCount).filter(
    (earlier) =>
      terms.every((term) => hasTerm(earlier, term)) &&
      !NEGATIVE_PLAN_PATTERN.test(earlier.text) &&
      !isReassurance(statement, earlier) &&
      isPlan(earlier),
  );
  return { kind: 'withdrawal', terms, targets };
};

/** "Never mind" withdraws the last statement with content, if that is a plan. */
const findWithdrawal: RevisionRule = ({ cueText }, index, statements) => {
  if (!WITHDRAWAL_PATTERN.test(cueText)) {
    return undefined;
  }
  const targets = listPreceding(statements, index, NEAR_STATEMENT_COUNT)
    .filter(({ words, isQuestion }) => isQuestion || listTerms(words).length > 1)
    .slice(-1)
    .filter(isPlan);
  return { kind: 'withdrawal', terms: [], targets };
};

/** "We'll go with the loft instead" withdraws the decision that was just made or talked about. */
const findReversal: RevisionRule = (statement, index, statements) => {
  if (!statesDecision(statement)) {
    return undefined;
  }
  const preceding = listPreceding(statements, index, NEAR_STATEMENT_COUNT);
  const context = [...preceding.slice(preceding.findLastIndex(statesDecision) + 1), statement];
  if (!context.some(({ cueText }) => REVERSAL_PATTERN.test(cueText))) {
    return undefined;
  }
  const nounTerms = listTerms(context.flatMap(({ words }) => words.filter(isNoun)));
  const target =
    listEarlier(statements, index, MAX_LOOKBACK_COUNT).findLast(
      (earlier) => nounTerms.some((term) => hasTerm(earlier, term)) && statesDecision(earlier),
    ) ?? preceding.slice(-2).findLast(statesDecision);
  return target && { kind: 'withdrawal', terms: [], targets: [target] };
};

/** "Make that Tuesday" corrects the last date, and "Make it twelve" the last number. */
const findCorrection: RevisionRule = ({ words }, index, statements) => {
  const valueWords = matchPhrase(words, CORRECTION_PATTERN)?.wordsAfter ?? [];
  const isDate = matchDate(valueWords)?.wordsBefore.length === 0;
  if (!isDate && !isNumber(valueWords[0]?.normal ?? '')) {
    return undefined;
  }
  const targets = listPreceding(statements, index, NEAR_STATEMENT_COUNT)
    .filter((earlier) =>
      isDate ? matchDate(earlier.words) : earlier.words.some(({ normal }) => isNumber(normal)),
    )
    .slice(-1);
  return { kind: 'correction', terms: [], targets };
};

/** "That's a myth" corrects the statement before it. */
const findDenial: RevisionRule = ({ text }, index, statements) =>
  DENIAL_PATTERN.test(text)
    ? { kind: 'correction', terms: [], targets: listPreceding(statements, index, 1) }
    : undefined;

/** Where two rules revise one statement, the later rule applies. */
const REVISION_RULES = [findCancellation, findWithdrawal, findReversal, findCorrection, findDenial];

/** Maps each statement that a later one cancels, reverses, corrects or denies to that revision. */
export function findRevisions(statements: Statement[]): Revisions {
  const revisions = new Map<Statement, Revision>();
  for (const [index, statement] of statements.entries()) {
    const matches = statement.isQuestion
      ? []
      : REVISION_RULES.flatMap((findRevision) => findRevision(statement, index, statements) ?? []);
    for (const { kind, terms, targets } of matches) {
      targets.forEach((target) => revisions.set(target, { kind, statement, terms }));
    }
  }
  return revisions;
}
