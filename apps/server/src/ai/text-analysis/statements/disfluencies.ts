import { createWordSet, getTerm, isStopWord } from '@earmark/contract/retrieval-terms';

import { countLeadingWords, endsWithPause, joinNormalForms, type SpokenWord } from './statement';
import { DAY_WORDS, isNegation, isNumber, MONTH_WORDS } from './vocabulary';
import { isKnownWord, isRareTerm } from './word-frequency';

const FILLER_PATTERN = /^(?:u+[hm]+|e+r+m*|a+h+|e+h+|o+h+|h+m+|m+h?m+|huh|mm-h?mm|uh-huh)$/;
const EMPTY_ADVERBS = createWordSet('actually basically essentially honestly literally obviously');
const DETERMINERS = createWordSet(`
  a an the this that these those what which some any every each one same different other another
  right wrong new certain whatever no
`);
const SHORT_CONTENT_WORDS = createWordSet('ad ex id ml km kg cm mm pm tv');
const ARTICLE_PATTERN = /^(?:an?|the)$/;
const SUBJECT_PATTERN = /^(?:i|we|they|he|she|(?:i|we|you|they|he|she|it|that|there)'\w+)$/;
const COORDINATOR_PATTERN = /^(?:and|or|but|as|than|because|if|when|so|that|what)$/;
const CORRECTION_PATTERN = /^(?:(?:no|sorry|wait|actually|or rather|i mean|make that) )+/;
const MAX_REPEAT_WORD_COUNT = 6;

/** Returns how many words to remove from `words` at `index`. */
type DisfluencyRule = (words: SpokenWord[], index: number, word: SpokenWord) => number;

const countFillerWords: DisfluencyRule = (words, index, { text, normal }) => {
  if (!FILLER_PATTERN.test(normal)) {
    return 0;
  }
  const isUnit = normal === 'mm' && isNumber(words[index - 1]?.normal ?? '');
  const isZero = normal === 'oh' && isNumber(words[index - 1]?.normal ?? '');
  return isUnit || isZero || /^[A-Z]{2}/.test(text) ? 0 : 1;
};

function getValueKind(normal = ''): string | undefined {
  if (DAY_WORDS.has(normal)) {
    return 'day';
  }
  if (MONTH_WORDS.has(normal)) {
    return 'month';
  }
  return isNumber(normal) ? 'number' : undefined;
}

/** "on [Tuesday, no, sorry,] Wednesday" */
const countCorrectedWords: DisfluencyRule = (words, index, { normal }) => {
  const kind = getValueKind(normal);
  if (!kind) {
    return 0;
  }
  const valueLength = words.slice(index).findIndex((word) => getValueKind(word.normal) !== kind);
  const markerIndex = index + valueLength;
  const markerLength = countLeadingWords(
    words.slice(markerIndex, markerIndex + 5),
    CORRECTION_PATTERN,
  );
  const isCorrected =
    markerLength > 0 && getValueKind(words[markerIndex + markerLength]?.normal) === kind;
  return isCorrected ? valueLength + markerLength : 0;
};

/** "it's[, you know,] [kind of] slow" */
const countParentheticalWords: DisfluencyRule = (words, index, word) => {
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  const previousNormal = previousWord?.normal ?? '';
  const isAfterPause =
    !previousWord || endsWithPause(previousWord) || /^(?:and|but|so)$/.test(previousNormal);

  switch (`${word.normal} ${nextWord?.normal ?? ''}`) {
    case 'you know': {
      const isVerb =
        (/^(?:do|did|don't|didn't|if|as|let|letting|that|what)$/.test(previousNormal) &&
          !isAfterPause) ||
        (!endsWithPause(nextWord) &&
          /^(?:wh\w+|how|that|about|if)$/.test(words[index + 2]?.normal ?? ''));
      return isVerb ? 0 : 2;
    }
    case 'just so':
      return countLeadingWords(words.slice(index, index + 4), /^just so you know /);
    case 'i mean':
      return /^(?:what|that|which)$/.test(previousNormal) ? 0 : 2;
    case 'kind of':
    case 'sort of':
      return DETERMINERS.has(previousNormal) ? 0 : 2;
    default: {
      const isFillerLike = word.normal === 'like' && isAfterPause && endsWithPause(word);
      return isFillerLike || EMPTY_ADVERBS.has(word.normal) ? 1 : 0;
    }
  }
};

/** "the [pre-] presentation", "the [p] project" */
const countFragmentWords: DisfluencyRule = (words, index, { text, normal }) => {
  const nextWords = words.slice(index + 1, index + 4);
  if (/^\p{L}+-$/u.test(text)) {
    return /^(?:and|or|to)$/.test(nextWords[0]?.normal ?? '') ? 0 : 1;
  }
  if (
    isNumber(normal) ||
    isNegation(normal) ||
    !/^[a-z]{1,8}[,—]?$/.test(index === 0 ? text.toLowerCase() : text)
  ) {
    return 0;
  }
  const isCutOff = text.endsWith('—');
  const isCompletedNext = nextWords[0]?.normal.startsWith(normal) === true;
  if (isCompletedNext && (isCutOff || isRareTerm(getTerm(normal)))) {
    return 1;
  }
  const isWord =
    isStopWord(normal) ||
    (normal.length > 2 ? isKnownWord(normal) : SHORT_CONTENT_WORDS.has(normal));
  const isRestarted = nextWords.some(
    (nextWord) => nextWord.normal !== normal && nextWord.normal.startsWith(normal),
  );
  return !isWord && (isRestarted || (isCutOff && normal.length <= 3)) ? 1 : 0;
};

/** "[we need] we need to". "Twenty twenty" and "from door to door to sell" are meant. */
const countRepeatedWords: DisfluencyRule = (words, index, { normal }) => {
  for (let length = 1; length <= MAX_REPEAT_WORD_COUNT; length += 1) {
    if (words[index + length]?.normal === normal) {
      const phrase = words.slice(index, index + length);
      const isRepeated = phrase.every(
        (word, offset) => word.normal === words[index + length + offset]?.normal,
      );
      const isIdiom = /^from \S+ to$/.test(joinNormalForms(words.slice(index - 1, index + length)));
      if (isRepeated && !isIdiom && !phrase.every((word) => isNumber(word.normal))) {
        return length;
      }
    }
  }
  return 0;
};

function removeContraction(normal: string): string {
  return normal.replace(/'.*/, '');
}

/** "[we should] we could try", "[a] the plan", "[it's] we're late" */
const countFalseStartWords: DisfluencyRule = (words, index, word) => {
  const nextNormal = words[index + 1]?.normal ?? '';
  if (ARTICLE_PATTERN.test(word.normal) && word.text !== 'A,') {
    return /^(?:an?|the|our|my|your|their|this|these)$/.test(nextNormal) ? 1 : 0;
  }
  if (!SUBJECT_PATTERN.test(word.normal)) {
    return isStopWord(word.normal) &&
      !endsWithPause(word) &&
      nextNormal.startsWith(`${word.normal}'`)
      ? 1
      : 0;
  }
  if (SUBJECT_PATTERN.test(nextNormal)) {
    return 1;
  }
  const subject = removeContraction(word.normal);
  const followingWords = words.slice(index + 1, index + 5);
  const restartOffset = followingWords.findIndex(
    ({ normal }) => removeContraction(normal) === subject,
  );
  const isAbandoned = followingWords
    .slice(0, restartOffset)
    .every(
      ({ normal }) =>
        /^(?:[cw]ould|should|can|will|might|to|just|a|the)$/.test(normal) ||
        (followingWords[restartOffset - 1]?.text.endsWith('—') &&
          !isNegation(normal) &&
          !COORDINATOR_PATTERN.test(normal)),
    );
  const isSubordinate = /^(?:if|when|what|as|where|all)$/.test(words[index - 1]?.normal ?? '');
  return restartOffset >= 0 && isAbandoned && !isSubordinate ? restartOffset + 1 : 0;
};

/** In "the, um, plan" both commas belong to the filler; in "milk, um, eggs" the first is needed. */
function hasRedundantComma(
  { text, normal }: SpokenWord,
  nextWord: SpokenWord | undefined,
): boolean {
  const nextNormal = nextWord?.normal ?? '';
  const opensClause = SUBJECT_PATTERN.test(nextNormal) || /^(?:but|so|which)$/.test(nextNormal);
  const isMidPhrase = isStopWord(normal) || (isStopWord(nextNormal) && !opensClause);
  return text.endsWith(',') && normal !== 'no' && isMidPhrase;
}

function applyRule(words: SpokenWord[], countRemovedWords: DisfluencyRule): SpokenWord[] {
  const keptWords: SpokenWord[] = [];
  let nextIndex = 0;
  words.forEach((word, index) => {
    if (index < nextIndex) {
      return;
    }
    nextIndex = index + countRemovedWords(words, index, word);
    const previousWord = keptWords.at(-1);
    if (nextIndex === index) {
      keptWords.push(word);
    } else if (
      previousWord &&
      endsWithPause(words[nextIndex - 1]) &&
      hasRedundantComma(previousWord, words[nextIndex])
    ) {
      keptWords.splice(-1, 1, { ...previousWord, text: previousWord.text.slice(0, -1) });
    }
  });
  return keptWords;
}

const RULES_IN_ORDER = [
  countFillerWords,
  countCorrectedWords,
  countParentheticalWords,
  countFragmentWords,
  countRepeatedWords,
  countFalseStartWords,
  countRepeatedWords,
];

/** Returns `sentence` without fillers, stutters, false starts and values that the speaker corrected. */
export function removeDisfluencies(sentence: SpokenWord[]): SpokenWord[] {
  return RULES_IN_ORDER.reduce(applyRule, sentence);
}
