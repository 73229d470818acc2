import { createWordSet } from '@earmark/contract/retrieval-terms';

import { endsWithPause, hasTag, isNoun, type Word } from './statement';
import { isNumber } from './vocabulary';

const CONTRACTED_VERB_PATTERN = /'(?:re|ve|ll|d|m)$|^(?:it|that|there|here|he|she|what|who|let)'s$/;
const SUBJECT_PRONOUN_PATTERN = /^(?:i|we|they|he|she)(?:'\w+)?$|^(?:you|it|that|there)'\w+$/;
const ARTICLES = createWordSet('a an the our my your their its');
const CONDITION_OPENERS = createWordSet('if when unless although though while since once whereas');
const FRAGMENT_OPENERS = createWordSet(`
  which who whose where whether like of than such not just especially including even rather
`);
const UNFINISHED_ENDINGS = createWordSet(`
  a an the our my your their its and or but if because than of to with for from at as into about
  i we they he she is are was were be been am have has had will would could should can might must
  very more just quite which where when how what whether like some any not going really maybe
  probably get want need even
`);
const QUESTION_OPENER_PATTERN =
  /^(?:wh(?:at|o|en|ere|y|ich)|how|(?:is|are|was|were|do|does|did|has|have|[cw]ould|should)(?:n't)?|can|will|shall)\b/;

export function isSubjectPronoun(word: Word | undefined): boolean {
  return word !== undefined && SUBJECT_PRONOUN_PATTERN.test(word.normal);
}

export function opensQuestion(words: Word[]): boolean {
  return QUESTION_OPENER_PATTERN.test(words[0]?.normal ?? '');
}

export function isFiniteVerb(word: Word, index: number, words: Word[]): boolean {
  if (CONTRACTED_VERB_PATTERN.test(word.normal)) {
    return true;
  }
  const isNonFinite =
    /...ing$|^be(?:en|ing)?$/.test(word.normal) || words[index - 1]?.normal === 'to';
  return hasTag(word, 'VERB', 'AUX') && !isNonFinite;
}

/** Whether `words` open with a subject and its verb, as in "we ship" or "the new price is". */
export function opensClause(words: Word[]): boolean {
  const verbIndex = words.slice(0, 6).findIndex(isFiniteVerb);
  const subject = words.slice(0, Math.max(0, verbIndex));
  return (
    isSubjectPronoun(words[0]) ||
    words[0]?.normal === "let's" ||
    (subject.some((word) => hasTag(word, 'NOUN', 'PROPN', 'PRON')) &&
      subject.every(
        (word) =>
          hasTag(word, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON', 'ADV') && !endsWithPause(word),
      ) &&
      !subject.slice(1).some(({ normal }) => /^(?:that|which|who|we|you|i|they)$/.test(normal)))
  );
}

/** Whether `word` has no ending of the third person, past tense or a participle. */
export function isUninflected({ normal }: Word): boolean {
  return !/[^su]s$|[^e]ed$|...ing$/.test(normal);
}

export function isImperative([firstWord, secondWord]: Word[]): boolean {
  if (!firstWord || !isUninflected(firstWord) || endsWithPause(firstWord)) {
    return false;
  }
  // A capitalized verb is often tagged as a name, but a name is not followed by an article.
  return (
    /^(?:please|don't)$/.test(firstWord.normal) ||
    (hasTag(firstWord, 'VERB') && !hasTag(secondWord, 'AUX') && !isSubjectPronoun(secondWord)) ||
    (isNoun(firstWord) && ARTICLES.has(secondWord?.normal ?? ''))
  );
}

/** Whether the clause that a condition applies to starts at `index`. */
function opensMainClause(words: Word[], index: number): boolean {
  const previousWord = words[index - 1];
  const remainingWords = words.slice(index);
  if (endsWithPause(previousWord) || previousWord?.normal === 'then') {
    // The tagger takes the verb of "If it hurts, call 911" for a noun.
    const isMistaggedCommand =
      hasTag(words[index], 'NOUN') && hasTag(words[index + 1], 'NUM', 'PROPN');
    return opensClause(remainingWords) || isImperative(remainingWords) || isMistaggedCommand;
  }
  const isPronoun =
    isSubjectPronoun(words[index]) || /^(?:you|it)$/.test(words[index]?.normal ?? '');
  return (
    isPronoun &&
    !hasTag(previousWord, 'CCONJ', 'SCONJ') &&
    previousWord?.normal !== 'that' &&
    opensClause(remainingWords)
  );
}

function hasMainClause(words: Word[]): boolean {
  const opener = words[0]?.normal ?? '';
  const verbIndex = words.findIndex(isFiniteVerb);
  if (verbIndex < 0 || FRAGMENT_OPENERS.has(opener) || hasTag(words[0], 'AUX')) {
    return false;
  }
  const subject = words.slice(0, verbIndex + 1);

  if (subject.some(({ normal }) => CONDITION_OPENERS.has(normal))) {
    return words.some((_, index) => index > verbIndex && opensMainClause(words, index));
  }
  // In "a remote that glows", the only verb belongs to the relative clause.
  const isRelative = subject
    .slice(1)
    .some(({ normal }) => /^(?:that|which|who|where)\b/.test(normal));
  if (isRelative || /^(?:what|how|why)\b/.test(opener)) {
    return words.slice(verbIndex + 2).some(isFiniteVerb);
  }
  return (
    opener === "let's" ||
    (verbIndex === 1 && opener.endsWith('ing')) ||
    subject.some((word) => hasTag(word, 'NOUN', 'PROPN', 'PRON', 'NUM', 'DET'))
  );
}

/** Whether `word` cannot follow `previousWord` in a fluent sentence. */
function isBrokenPair(previousWord: Word, word: Word, isQuestion: boolean): boolean {
  if (
    ARTICLES.has(previousWord.normal) &&
    !/^A\W?$/.test(previousWord.text) &&
    word.text !== 'IT'
  ) {
    return (
      endsWithPause(previousWord) ||
      isSubjectPronoun(word) ||
      /^(?:you|it|that|to|of|in|on|for|with|as|and|or|but|so|if|is|are|was|what|how)$/.test(
        word.normal,
      )
    );
  }
  if (/^(?:of|to|with|from|at|into)$/i.test(previousWord.text)) {
    return (
      isSubjectPronoun(word) || /^(?:of|to|with|for|in|but|so|if|is|because)$/.test(word.normal)
    );
  }
  if (/^(?:in|on|for)$/.test(previousWord.text) && isSubjectPronoun(word)) {
    return true;
  }
  if (/^(?:i|we|they|he|she)$/.test(previousWord.normal)) {
    return (
      ARTICLES.has(word.normal) || /^(?:you|it|that|this|if|so|but|in|of|what)$/.test(word.normal)
    );
  }
  if (/^(?:[cw]ould|should|can|will|must|might|\w+'ll)$/.test(previousWord.text)) {
    return !isQuestion && (ARTICLES.has(word.normal) || isSubjectPronoun(word));
  }
  return previousWord.term === undefined && /[—…]$/.test(previousWord.text);
}

function isStrayWord(word: Word, index: number, words: Word[]): boolean {
  const isStrayLetter =
    /^(?:[b-hj-w]|th|wh|sh|st|pr|re|de|co)\W?$/.test(word.text) &&
    !isNumber(words[index - 1]?.normal ?? '');
  return (
    isStrayLetter ||
    /^(?:yeah|yep)$/.test(word.normal) ||
    (/^(?:ok|okay|sure)$/.test(word.normal) && isNoun(words[index - 1]))
  );
}

export function isFluent(words: Word[]): boolean {
  const lastWord = words.at(-1);
  const isQuestion = lastWord?.text.endsWith('?') === true || opensQuestion(words);
  return (
    lastWord !== undefined &&
    !CONTRACTED_VERB_PATTERN.test(lastWord.normal) &&
    !words.some(isStrayWord) &&
    words.every((word, index) => {
      const previousWord = words[index - 1];
      return !previousWord || !isBrokenPair(previousWord, word, isQuestion);
    })
  );
}

export function endsMidPhrase(words: Word[]): boolean {
  const lastWord = words.at(-1);
  const isLabel = /^[A-Z]{1,2}\W?$/.test(lastWord?.text ?? '') && lastWord?.normal !== 'i';
  const isClockTime = lastWord?.normal === 'am' && isNumber(words.at(-2)?.normal ?? '');
  const isVerb =
    lastWord?.normal === 'like' && /(?:'d|would|n't)$/.test(words.at(-2)?.normal ?? '');
  return !isLabel && !isClockTime && !isVerb && UNFINISHED_ENDINGS.has(lastWord?.normal ?? '');
}

export function isWellFormedClause(words: Word[], isQuestion: boolean): boolean {
  if (isQuestion && opensQuestion(words)) {
    return isFluent(words) && !ARTICLES.has(words.at(-1)?.normal ?? '');
  }
  return isFluent(words) && !endsMidPhrase(words) && (hasMainClause(words) || isImperative(words));
}
