import { capitalizeText } from '../statements/note-text';
import type { Statement } from '../statements/statement';
import { findAnnouncedPhrase } from './announcements';
import { type KeyPhrase, rankKeyPhrases, selectDistinctPhrases } from './key-phrases';
import { computeTermWeights, sumTermWeights, type TermWeights } from './term-weights';
import { splitTopics } from './topic-boundaries';

const MAX_LABEL_LENGTH = 40;
/** A second phrase joins the label when its score is at least this share of the first's. */
const MIN_SECOND_PHRASE_SHARE = 0.6;
/** An announced subject becomes the label when its weight is at least this share of the top term's. */
const MIN_ANNOUNCED_WEIGHT_SHARE = 0.5;
const MAX_BRIEF_TOPIC_STATEMENT_COUNT = 30;

type LabelPhrase = Pick<KeyPhrase, 'text' | 'terms'>;

export interface Topic {
  label: string;
  statements: Statement[];
  /** Favours the terms that set this topic apart from the others. */
  termWeights: TermWeights;
  /** Best first, without those that share a term with the label. */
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

export function formatLabel(phrases: LabelPhrase[], language: string): string {
  return capitalizeText(
    new Intl.ListFormat([language, 'en']).format(phrases.map(({ text }) => text)),
  );
}

/** Returns the announced subject, unless a long discussion then hardly mentions it. */
export function findAnnouncedLabel(
  statements: Statement[],
  termWeights: TermWeights,
): LabelPhrase | undefined {
  const phrase = findAnnouncedPhrase(statements);
  const topWeight = [...termWeights.values()].reduce((left, right) => Math.max(left, right), 0);
  const isDiscussed =
    sumTermWeights(phrase?.terms ?? [], termWeights) >= topWeight * MIN_ANNOUNCED_WEIGHT_SHARE;
  const isPlausible = isDiscussed || statements.length <= MAX_BRIEF_TOPIC_STATEMENT_COUNT;
  return phrase && isPlausible && phrase.text.length <= MAX_LABEL_LENGTH ? phrase : undefined;
}

/** A phrase that occurs once, in a question, was not taken up by the reply. */
function isDiscussedPhrase({ count, firstStatement }: KeyPhrase): boolean {
  return count > 1 || !firstStatement.isQuestion;
}

/** Returns the labelled topics in spoken order. A passage with no noun joins the topic before it. */
export function findTopics(
  statements: Statement[],
  transcriptWeights: TermWeights,
  language: string,
): Topic[] {
  const topics: Topic[] = [];
  const usedPhraseKeys = new Set<string>();
  const isUnused = ({ terms }: LabelPhrase) => !usedPhraseKeys.has(terms.join(' '));
  for (const topicStatements of splitTopics(statements)) {
    const termWeights = computeTopicWeights(topicStatements, transcriptWeights);
    const phrases = rankKeyPhrases(topicStatements, termWeights)
      .filter(isUnused)
      .filter(isDiscussedPhrase);
    const announcedPhrase = findAnnouncedLabel(topicStatements, termWeights);
    const labelPhrases =
      announcedPhrase && isUnused(announcedPhrase)
        ? [announcedPhrase]
        : selectLabelPhrases(phrases);
    const labelTerms = labelPhrases.flatMap(({ terms }) => terms);
    labelPhrases.forEach(({ terms }) => usedPhraseKeys.add(terms.join(' ')));

    if (labelPhrases.length > 0) {
      topics.push({
        label: formatLabel(labelPhrases, language),
        statements: [...topicStatements],
        termWeights,
        keyPhrases: phrases.filter(({ terms }) => !terms.some((term) => labelTerms.includes(term))),
      });
    } else {
      topics.at(-1)?.statements.push(...topicStatements);
    }
  }
  return topics;
}
