import { endsMidPhrase, isFiniteVerb, isSubjectPronoun, opensClause } from './grammar';
import {
  countLeadingWords,
  endsWithPause,
  hasTag,
  isNoun,
  joinNormalForms,
  type Word,
} from './statement';
import { createCuePattern } from './vocabulary';

const CONNECTIVE_PATTERN = /^(?:and|but|so|because|okay|ok|yeah|then|now)$/;
const CONNECTIVE_RUN_PATTERN =
  /^(?:(?:and|but|so|because|okay|ok|yeah|then|now|also|well|maybe|of course) )+/;
/** A clause after "and" may still lie within one of these, and would be a false claim alone. */
const SCOPE_PATTERN = createCuePattern(`
  if, unless, whether, when, suppose, imagine, assuming, says?, said, claim(?:s|ed)?, doubt, hope,
  (?:don't|not) (?:think|believe|sure|true|mean)
`);
const LOOKAHEAD_WORD_COUNT = 10;

function opensNewClause(words: Word[]): boolean {
  const opening = joinNormalForms(words.slice(0, 3));
  return opensClause(words) || /^(?:if|please|(?:\S+ )?(?:can|could|do|did) you)\b/.test(opening);
}

function isConnectiveBoundary(clause: Word[], nextWords: Word[]): boolean {
  const connective = nextWords[0]?.normal;
  const followingWords = nextWords.slice(countLeadingWords(nextWords, CONNECTIVE_RUN_PATTERN));
  if (
    !opensNewClause(followingWords) ||
    /^(?:so|now) that\b(?!'| is)/.test(joinNormalForms(nextWords))
  ) {
    return false;
  }
  if (connective !== 'and' && connective !== 'then') {
    return true;
  }
  // In "Ana and Ben will go", "and" joins two nouns.
  const joinsNouns =
    !endsWithPause(clause.at(-1)) &&
    !isSubjectPronoun(followingWords[0]) &&
    hasTag(clause.at(-1), 'NOUN', 'PROPN', 'PRON') &&
    /\b(?:think|that|know|because)(?: \S+){1,3}$/.test(joinNormalForms(clause));
  return !joinsNouns && !SCOPE_PATTERN.test(joinNormalForms(clause));
}

function isClauseBoundary(clause: Word[], words: Word[], index: number): boolean {
  const previousWord = clause.at(-1);
  const word = words[index];
  if (!previousWord || !word || CONNECTIVE_PATTERN.test(previousWord.normal)) {
    return false;
  }
  const isConnective = CONNECTIVE_PATTERN.test(word.normal);
  const isAfterBreak = /[;—…]$/.test(previousWord.text);
  const isSegmentStart = word.segment !== previousWord.segment;
  if (!isConnective && !isAfterBreak && !isSegmentStart) {
    return false;
  }

  const nextWords = words.slice(index, index + LOOKAHEAD_WORD_COUNT);
  if (!clause.some(isFiniteVerb)) {
    return false;
  }
  if (isConnective) {
    return isConnectiveBoundary(clause, nextWords);
  }
  // A segment can end between the two nouns of a compound.
  const isClosed =
    isAfterBreak || (isNoun(previousWord) && !isNoun(word) && !endsMidPhrase(clause));
  return isClosed && opensClause(nextWords) && !SCOPE_PATTERN.test(joinNormalForms(clause));
}

/** Splits a sentence into its independent clauses; each keeps the connective that opens it. */
export function splitClauses(words: Word[]): Word[][] {
  const clauses: Word[][] = [];
  words.forEach((word, index) => {
    const clause = clauses.at(-1);
    if (clause && !isClauseBoundary(clause, words, index)) {
      clause.push(word);
    } else {
      clauses.push([word]);
    }
  });
  return clauses;
}
