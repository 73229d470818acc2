import { opensClause } from './grammar';
import { endsWithPause, hasTag, isNoun, joinNormalForms, type Word } from './statement';

/** The "it" of "it's important to test" refers to nothing. */
function isPlaceholderIt(words: Word[]): boolean {
  return /^it(?:'s|'d| is| was| (?:would|will|might|may)| seems| makes| takes| turns)(?: be| not)?(?: \w+){0,3}? (?<!(?:going|ed|able|got|up|close) )(?:to|that|if)\b/.test(
    joinNormalForms(words.slice(0, 8)),
  );
}

function isReference(word: Word, index: number, words: Word[]): boolean {
  const pronoun = word.normal.replace(/'.*/, '');
  if (pronoun === 'it') {
    return word.text !== 'IT' && !isPlaceholderIt(words.slice(index));
  }
  if (/^(?:this|that|these|those)$/.test(pronoun)) {
    const nextWord = words[index + 1];
    const isDeterminer =
      pronoun === word.normal &&
      nextWord !== undefined &&
      (nextWord.term !== undefined ||
        (hasTag(nextWord, 'ADJ') && words[index + 2]?.term !== undefined)) &&
      !hasTag(nextWord, 'VERB', 'ADV') &&
      !/^(?:next|later|today|tomorrow)$/.test(nextWord.normal);
    return (
      !isDeterminer && !(pronoun === 'that' && index > 0 && opensClause(words.slice(index + 1)))
    );
  }
  return /^(?:they|them|their|its|he|him|his|she|her|ones)$/.test(pronoun);
}

/** In "Marketing wrote them", the object of the first verb cannot be that verb's subject. */
function isFirstObject(words: Word[], index: number): boolean {
  return (
    /^(?:it|them|him)$/.test(words[index]?.normal ?? '') &&
    words.findIndex((word) => hasTag(word, 'VERB', 'CCONJ', 'SCONJ') || endsWithPause(word)) ===
      index - 1
  );
}

/** Whether a pronoun in `words` comes before any noun that it could refer to. */
export function hasDanglingReference(words: Word[]): boolean {
  const referenceIndex = words.findIndex(isReference);
  if (referenceIndex < 0) {
    return false;
  }
  const followsNoun = words
    .slice(0, referenceIndex)
    .some((word) => isNoun(word) && word.term !== undefined);
  return !followsNoun || isFirstObject(words, referenceIndex);
}
