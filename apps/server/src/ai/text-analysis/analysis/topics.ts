import { capitalizeText } from '../statements/note-text';
import { listTerms, type Statement } from '../statements/statement';
import { type KeyPhrase, rankKeyPhrases, selectDistinctPhrases } from './key-phrases';
import { computeTermWeights, type TermWeights } from './term-weights';
import { splitTopics, TOPIC_CUE_PATTERN } from './topic-boundaries';

const MAX_LABEL_LENGTH = 40;
/** A second phrase joins the label when its score is at least this share of the first's. */
const MIN_SECOND_PHRASE_SHARE = 0.6;
const ANNOUNCED_PHRASE_FACTOR = 2.5;
const OPENING_STATEMENT_COUNT = 3;

export interface Topic {
  label: string;
  statements: Statement[];
  /** Favours the terms that set this topic apart from the others. */
  termWeights: TermWeights;
  /** Best first, starting with the phrases of the label. */
  keyPhrases: KeyPhrase[];
}

function computeTopicWeights(statements: Statement[], transcriptWeights: TermWeights): TermWeights {
  const weights = computeTermWeights(statements.flatMap(({ words }) => words));
  return new Map(
    Array.from(weights, ([term, weight]) => {
      const transcriptWeight = transcriptWeights.get(term) ?? 0;
      const concentration = transcriptWeight > 0 ? Math.min(1, weight / transcriptWeight) : 0;
      return [term, weight * concentration];
    }),
  );
}

/** Raises the phrases of an opening such as "Let's talk about the budget". */
export function favourAnnouncedPhrases(phrases: KeyPhrase[], statements: Statement[]): KeyPhrase[] {
  const announcement = statements
    .slice(0, OPENING_STATEMENT_COUNT)
    .find(({ cueText }) => TOPIC_CUE_PATTERN.test(cueText));
  return phrases
    .map((phrase) =>
      phrase.firstStatement === announcement
        ? { ...phrase, score: phrase.score * ANNOUNCED_PHRASE_FACTOR }
        : phrase,
    )
    .sort((left, right) => right.score - left.score);
}

/** Returns the best phrase, with the next one if it is nearly as good and both fit a label. */
export function selectLabelPhrases(phrases: KeyPhrase[]): KeyPhrase[] {
  const [first, second] = selectDistinctPhrases(phrases, 2);
  if (!first) {
    return [];
  }
  const isPair =
    second !== undefined &&
    second.score >= first.score * MIN_SECOND_PHRASE_SHARE &&
    `${first.text} and ${second.text}`.length <= MAX_LABEL_LENGTH;
  return isPair ? [first, second] : [first];
}

export function formatLabel(phrases: KeyPhrase[], language: string): string {
  return capitalizeText(
    new Intl.ListFormat([language, 'en']).format(phrases.map(({ text }) => text)),
  );
}

/** Returns the labelled topics in spoken order. A passage with no noun joins the topic before it. */
export function findTopics(
  statements: Statement[],
  transcriptWeights: TermWeights,
  language: string,
): Topic[] {
  const topics: Topic[] = [];
  const usedPhraseKeys = new Set<string>();
  for (const topicStatements of splitTopics(statements)) {
    const termWeights = computeTopicWeights(topicStatements, transcriptWeights);
    const phrases = favourAnnouncedPhrases(
      rankKeyPhrases(topicStatements, termWeights),
      topicStatements,
    );
    const unusedPhrases = phrases.filter(({ terms }) => !usedPhraseKeys.has(terms.join(' ')));
    const keyPhrases = unusedPhrases.length > 0 ? unusedPhrases : phrases;
    const labelPhrases = selectLabelPhrases(keyPhrases);
    labelPhrases.forEach(({ terms }) => usedPhraseKeys.add(terms.join(' ')));

    if (labelPhrases.length > 0) {
      const label = formatLabel(labelPhrases, language);
      topics.push({ label, statements: [...topicStatements], termWeights, keyPhrases });
    } else {
      topics.at(-1)?.statements.push(...topicStatements);
    }
  }
  return topics;
}
