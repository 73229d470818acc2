import { createWordSet } from '@earmark/contract/retrieval-terms';

import { endsWithPause, hasTag, isNoun, type Statement, type Word } from '../statements/statement';
import { DAY_WORDS, isNumber, MONTH_WORDS } from '../statements/vocabulary';
import { sumTermWeights, type TermWeights } from './term-weights';

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_PHRASE_LENGTH = 40;
const MULTI_WORD_FACTOR = 1.6;
const PLURAL_PREFERENCE = 3;
const MIN_ARTICLE_SHARE = 0.4;
/** Nouns of time, measure, address and meeting procedure, which say nothing about the subject. */
const NON_SUBJECT_WORDS = createWordSet(`
  afternoon agenda answer chair day days discussion dr end evening final first hon hour hours instance issue
  item kinds last madam meeting meetings minute minutes month months morning mr mrs ms next previous
  second seconds side sir slide slides start third topic week weeks year years percent quarter
  dollar dollars euro euros pound pounds
`);
/** Adjectives that judge a thing and do not name it. */
const EVALUATIVE_WORDS = createWordSet(`
  actual bad best better big current huge important main new old possible real specific
`);

export interface KeyPhrase {
  /** As it would appear in the middle of a sentence. */
  text: string;
  terms: string[];
  score: number;
  count: number;
  /** Whether speakers usually put "the" or another determiner before it. */
  takesArticle: boolean;
  firstStatement: Statement;
}

interface Occurrence {
  words: Word[];
  previousWord: Word | undefined;
  statement: Statement;
}

function isPhraseWord(word: Word): boolean {
  const { normal, term } = word;
  return (
    term !== undefined &&
    !word.isDoubtful &&
    (normal.length > 2 || !/^[a-z]/.test(word.text)) &&
    (isNoun(word) || hasTag(word, 'ADJ')) &&
    /^[\p{L}\p{M}\p{N}&'-]+$/u.test(normal) &&
    !/'(?:s|ll|re|ve|d)$/.test(normal) &&
    !isNumber(normal) &&
    !(EVALUATIVE_WORDS.has(normal) && !hasTag(word, 'PROPN')) &&
    ![NON_SUBJECT_WORDS, DAY_WORDS, MONTH_WORDS].some((words) => words.has(normal))
  );
}

/** Returns each run of adjectives and nouns in `words` that ends in a noun. */
export function findNounPhrases(words: Word[]): Word[][] {
  const runs: Word[][] = [];
  words.forEach((word, index) => {
    if (!isPhraseWord(word)) {
      return;
    }
    const previousWord = words[index - 1];
    const run = runs.at(-1);
    const isBreak = endsWithPause(previousWord) || (isNoun(previousWord) && !isNoun(word));
    if (run && run.at(-1) === previousWord && !isBreak) {
      run.push(word);
    } else {
      runs.push([word]);
    }
  });
  return runs.filter((run) => isNoun(run.at(-1))).map((run) => run.slice(-MAX_PHRASE_WORD_COUNT));
}

function formatOccurrence({ words, previousWord }: Occurrence): string {
  const text = words
    .map((word) => word.text.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .join(' ')
    .replace(/(?<=[\u0E00-\u0E7F\u3040-\u9FFF]) /g, '');
  const hasSentenceCapital = !previousWord && !hasTag(words[0], 'PROPN');
  return hasSentenceCapital ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

function collectOccurrences(statements: Statement[]): Map<string, [Occurrence, ...Occurrence[]]> {
  const occurrencesByKey = new Map<string, [Occurrence, ...Occurrence[]]>();
  for (const statement of statements) {
    for (const words of findNounPhrases(statement.words)) {
      const key = words.map(({ term }) => term).join(' ');
      const startIndex = statement.words.findIndex((word) => word === words[0]);
      const occurrence = { words, previousWord: statement.words[startIndex - 1], statement };
      const occurrences = occurrencesByKey.get(key);
      if (occurrences) {
        occurrences.push(occurrence);
      } else {
        occurrencesByKey.set(key, [occurrence]);
      }
    }
  }
  return occurrencesByKey;
}

/** Returns the occurrences in the phrase's most frequent spelling, favouring a noun's plural. */
function selectCommonForm(occurrences: Occurrence[]): { text: string; uses: Occurrence[] } {
  const usesByText = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    const text = formatOccurrence(occurrence);
    const uses = usesByText.get(text) ?? [];
    uses.push(occurrence);
    usesByText.set(text, uses);
  }
  return Array.from(usesByText, ([text, uses]) => ({
    text,
    uses,
    preference: uses.length * (/^[a-z]+s$/.test(text) ? PLURAL_PREFERENCE : 1),
  })).reduce((left, right) => (right.preference > left.preference ? right : left));
}

/** Returns the noun phrases of `statements`, most characteristic first. */
export function rankKeyPhrases(statements: Statement[], termWeights: TermWeights): KeyPhrase[] {
  return Array.from(collectOccurrences(statements), ([key, occurrences]) => {
    const terms = key.split(' ');
    const count = occurrences.length;
    const lengthFactor = (terms.length > 1 ? MULTI_WORD_FACTOR : 1) / Math.sqrt(terms.length);
    const { text, uses } = selectCommonForm(occurrences);
    const articleCount = uses.filter(({ previousWord }) =>
      /^(?:the|an?|our|your|my|this|new)$/.test(previousWord?.normal ?? ''),
    ).length;
    return {
      text,
      terms,
      score: lengthFactor * Math.log(0.5 + count) * sumTermWeights(terms, termWeights),
      count,
      takesArticle: articleCount >= uses.length * MIN_ARTICLE_SHARE,
      firstStatement: occurrences[0].statement,
    };
  })
    .filter(({ text, score }) => score > 0 && text.length <= MAX_PHRASE_LENGTH)
    .sort((left, right) => right.score - left.score);
}

/** Returns the first `count` of `phrases` that share no term with an earlier one. */
export function selectDistinctPhrases(phrases: KeyPhrase[], count: number): KeyPhrase[] {
  const selectedPhrases: KeyPhrase[] = [];
  for (const phrase of phrases) {
    const usedTerms = selectedPhrases.flatMap(({ terms }) => terms);
    if (!phrase.terms.some((term) => usedTerms.includes(term))) {
      selectedPhrases.push(phrase);
    }
    if (selectedPhrases.length === count) {
      break;
    }
  }
  return selectedPhrases;
}
