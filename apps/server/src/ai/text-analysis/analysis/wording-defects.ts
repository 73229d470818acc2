import { isFiniteVerb, isImperative, isSubjectPronoun } from '../statements/grammar';
import { endsWithPause, hasTag, isNoun, joinNormalForms, type Word } from '../statements/statement';

const FINITE_AUXILIARY_PATTERN =
  /^(?:is|are|was|were|has|does|can|will|[cw]ould|should|might|must)$|'(?:t|re|ve|ll|d|m)$|^(?:it|that|there|he|she|let)'s$/;
/** Words after which another clause can start. */
const CLAUSE_LINK_PATTERN =
  /^(?:and|but|or|because|if|unless|that|wh\w+|how|as|than|since|until|once|before|after|(?:al)?though|thinks?|thought|know|says?|said|means?|sure|hope|believe)$/;
/** "Last week we" and "What we need" have one subject. */
const OPENING_ADVERBIAL_PATTERN =
  /day$|^(?:tomorrow|tonight|morning|afternoon|evening|night|week|month|quarter|year|time|what|thing)$/;

/** Counts word pairs that recur with no conjunction or comma between, as in "we have to we have a". */
function countRepeatedPairs(words: Word[]): number {
  const pairs = words.slice(1).map((word, index) => `${words[index]?.normal ?? ''} ${word.normal}`);
  return pairs.filter((pair, index) => {
    const firstIndex = pairs.indexOf(pair);
    return firstIndex < index && !words.slice(firstIndex, index).some(isClauseLink);
  }).length;
}

function isClauseLink(word: Word): boolean {
  return endsWithPause(word) || CLAUSE_LINK_PATTERN.test(word.normal);
}

/** Counts the finite verbs, after the main one, that no conjunction or comma accounts for. */
function countRunOns(words: Word[]): number {
  let mainVerbCount = Number(isImperative(words));
  let isLinked = false;
  for (const [index, word] of words.entries()) {
    const followsSubject = /^(?:i|we|they|he|she)$/.test(words[index - 1]?.normal ?? '');
    if (
      FINITE_AUXILIARY_PATTERN.test(word.normal) ||
      (followsSubject && hasTag(word, 'VERB', 'AUX'))
    ) {
      // "The file we sent" is a relative clause without its "that".
      const isRelative = followsSubject && isNoun(words[index - 2]);
      mainVerbCount += Number(!isLinked && !isRelative);
      isLinked = false;
    }
    isLinked ||= isClauseLink(word);
  }
  return Math.max(0, mainVerbCount - 1);
}

/** Whether a second subject follows the first, as in "The battery it lasts a week". */
function hasRestartedSubject(words: Word[]): boolean {
  const subject = words.slice(0, words.findIndex(isFiniteVerb) + 1);
  const restartIndex = subject.findIndex(
    (word, index) =>
      (isSubjectPronoun(word) || /^(?:it|you|this|the|an?|if)$/.test(word.normal)) &&
      hasTag(subject[index - 1], 'NOUN', 'PROPN', 'PRON') &&
      !endsWithPause(subject[index - 1]),
  );
  return (
    restartIndex > 0 &&
    !hasTag(words[0], 'ADP', 'SCONJ') &&
    !OPENING_ADVERBIAL_PATTERN.test(subject[restartIndex - 1]?.normal ?? '')
  );
}

/** A function word with a capital in mid-sentence starts a sentence that was not split off. */
function hasStrayCapital(words: Word[]): boolean {
  return words.some(
    ({ text }, index) =>
      index > 0 &&
      /^(?:The|So|And|But|If|It|We|You|That|This)\b/.test(text) &&
      /^[a-z]/.test(words[index + 1]?.text ?? ''),
  );
}

/** Written text has a comma before the "so" of "we pass in a list so remember the order". */
function hasUnpunctuatedSo(words: Word[]): boolean {
  return words.some(
    ({ normal }, index) =>
      normal === 'so' &&
      isNoun(words[index - 1]) &&
      !endsWithPause(words[index - 1]) &&
      !/^(?:that|far|much|\S+ (?:can|could))\b/.test(
        joinNormalForms(words.slice(index + 1, index + 3)),
      ),
  );
}

/** Counts the traces of a restart, a recognition error or missing punctuation in `words`. */
export function countWordingDefects(words: Word[]): number {
  return (
    words.filter(({ isDoubtful }) => isDoubtful).length +
    Number(words.some(({ text }) => /[—…]$/.test(text))) +
    Number(hasRestartedSubject(words)) +
    Number(hasStrayCapital(words)) +
    Number(hasUnpunctuatedSo(words)) +
    countRunOns(words) +
    countRepeatedPairs(words)
  );
}
