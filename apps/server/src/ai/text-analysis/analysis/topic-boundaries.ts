import { listTerms, type Statement } from '../statements/statement';
import { isAnnouncement } from './announcements';

/** The Dirichlet prior of a topic's term distribution. */
const TERM_PRIOR = 0.3;
/** Log-likelihood bonuses for a boundary where the conversation signals one. */
const TOPIC_CUE_BONUS = 8;
const QUESTION_BONUS = 1;
const MID_SEGMENT_PENALTY = 3;
const MIN_SPLIT_GAIN = 3;
const MIN_TOPIC_TERM_COUNT = 20;
/** An announced topic may be this share of the usual minimum size. */
const ANNOUNCED_SIZE_SHARE = 0.4;

interface Split {
  topic: Statement[];
  index: number;
  gain: number;
}

/** Returns the log-likelihood of each prefix of `termLists` as one topic, from the empty prefix on. */
function computePrefixLikelihoods(termLists: string[][], vocabularySize: number): number[] {
  const counts = new Map<string, number>();
  const likelihoods = [0];
  let likelihood = 0;
  let totalCount = 0;
  for (const terms of termLists) {
    for (const term of terms) {
      const count = counts.get(term) ?? 0;
      likelihood += Math.log((count + TERM_PRIOR) / (totalCount + TERM_PRIOR * vocabularySize));
      counts.set(term, count + 1);
      totalCount += 1;
    }
    likelihoods.push(likelihood);
  }
  return likelihoods;
}

function getBoundaryBonus(statement: Statement, previousStatement: Statement | undefined): number {
  if (isAnnouncement(statement)) {
    return TOPIC_CUE_BONUS;
  }
  const isMidSegment = previousStatement?.segments.at(-1) === statement.segments[0];
  if (isMidSegment || previousStatement?.isQuestion || statement.isDependent) {
    return -MID_SEGMENT_PENALTY;
  }
  return statement.isQuestion ? QUESTION_BONUS : 0;
}

function findBestSplit(topic: Statement[], minTermCount: number): Split {
  const termLists = topic.map(({ words }) => listTerms(words));
  const allTerms = termLists.flat();
  const vocabularySize = new Set(allTerms).size;
  const prefixLikelihoods = computePrefixLikelihoods(termLists, vocabularySize);
  const suffixLikelihoods = computePrefixLikelihoods(
    termLists.toReversed(),
    vocabularySize,
  ).reverse();
  const wholeLikelihood = suffixLikelihoods[0] ?? 0;

  let bestSplit = { topic, index: 0, gain: -Infinity };
  let leadingTermCount = 0;
  topic.forEach((statement, index) => {
    const bonus = getBoundaryBonus(statement, topic[index - 1]);
    const minSize = minTermCount * (bonus === TOPIC_CUE_BONUS ? ANNOUNCED_SIZE_SHARE : 1);
    if (Math.min(leadingTermCount, allTerms.length - leadingTermCount) >= minSize) {
      const likelihood = (prefixLikelihoods[index] ?? 0) + (suffixLikelihoods[index] ?? 0);
      const gain = likelihood - wholeLikelihood + bonus;
      bestSplit = gain >= bestSplit.gain ? { topic, index, gain } : bestSplit;
    }
    leadingTermCount += termLists[index]?.length ?? 0;
  });
  return bestSplit;
}

/**
 * Splits `statements` into consecutive topics, cutting each time where two vocabularies fit the
 * words best compared with one. The topic limit grows with the square root of the length.
 */
export function splitTopics(statements: Statement[]): Statement[][] {
  const termCount = statements.reduce((total, { words }) => total + listTerms(words).length, 0);
  const maxTopicCount = Math.round(3 + Math.sqrt(termCount) / 10);
  const minTermCount = Math.max(MIN_TOPIC_TERM_COUNT, termCount / (3 * maxTopicCount));

  const splits = [findBestSplit(statements, minTermCount)];
  while (splits.length < maxTopicCount) {
    const best = splits.reduce((left, right) => (right.gain > left.gain ? right : left));
    if (best.gain < MIN_SPLIT_GAIN) {
      break;
    }
    splits.splice(
      splits.indexOf(best),
      1,
      findBestSplit(best.topic.slice(0, best.index), minTermCount),
      findBestSplit(best.topic.slice(best.index), minTermCount),
    );
  }
  return splits.map(({ topic }) => topic).filter((topic) => topic.length > 0);
}
