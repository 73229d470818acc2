import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';

import { analyzeTranscript, listTopicNotes } from '../analysis/analyze-transcript';
import { selectDistinctPhrases } from '../analysis/key-phrases';
import type { Note } from '../analysis/notes';
import { selectNotes } from '../analysis/select-notes';
import type { Topic } from '../analysis/topics';
import { capitalizeText, truncateText } from '../statements/note-text';
import type { Statement } from '../statements/statement';
import { findIdeaQuestions } from '../summary/questions';
import { flattenMindMap, type MindMapBranch } from './mind-map-nodes';

const MAX_DETAIL_LENGTH = 80;
const MAX_FALLBACK_DETAIL_LENGTH = 100;
const MAX_SENTENCE_DETAIL_COUNT = 3;
const MAX_DETAIL_COUNT = 4;
const MIN_DETAIL_QUALITY = 0.75;
const MIN_DETAIL_TERM_COUNT = 3;
const MIN_PHRASE_MENTION_COUNT = 2;

interface Detail {
  text: string;
  statement: Statement;
}

function createLeaf({ text, statement }: Detail): MindMapBranch {
  return {
    label: truncateText(
      capitalizeText(text.replace(/(?<!\.\w)[.。]$/, '')),
      MAX_FALLBACK_DETAIL_LENGTH,
    ),
    segmentId: statement.segments[0]?.id,
  };
}

/** Returns the topic's best short sentences, then key phrases that they and `topicLabels` leave out. */
function selectDetails(topic: Topic, notes: Note[], topicLabels: string[]): Detail[] {
  const topicNotes = listTopicNotes(notes, topic);
  const shortNotes = topicNotes.filter(
    ({ text, quality, terms }) =>
      text.length <= MAX_DETAIL_LENGTH &&
      quality >= MIN_DETAIL_QUALITY &&
      terms.length >= MIN_DETAIL_TERM_COUNT,
  );
  const sentences =
    shortNotes.length > 0
      ? selectNotes(shortNotes, topic.termWeights, MAX_SENTENCE_DETAIL_COUNT)
      : selectNotes(
          topicNotes.filter(({ text }) => text.length <= MAX_FALLBACK_DETAIL_LENGTH),
          topic.termWeights,
          1,
        );
  const usedTerms = new Set(sentences.flatMap(({ terms }) => terms));
  const phrases = selectDistinctPhrases(
    topic.keyPhrases.filter(
      ({ text, terms, count, firstStatement }) =>
        !topicLabels.includes(capitalizeText(text)) &&
        terms.length > 1 &&
        count >= MIN_PHRASE_MENTION_COUNT &&
        firstStatement.isWellFormed &&
        !terms.some((term) => usedTerms.has(term)),
    ),
    MAX_DETAIL_COUNT - sentences.length,
  );
  return [
    ...sentences,
    ...phrases.map(({ text, firstStatement }) => ({ text, statement: firstStatement })),
  ].sort(
    (left, right) =>
      topic.statements.indexOf(left.statement) - topic.statements.indexOf(right.statement),
  );
}

export function generateMindMap(request: MindMapRequest): MindMapResponse {
  const { topics, notes, statements } = analyzeTranscript(request);
  const candidates = [...notes, ...findIdeaQuestions(statements)];
  const topicLabels = topics.map(({ label }) => label);
  const branches = topics.map((topic) => ({
    label: topic.label,
    segmentId: topic.statements[0]?.segments[0]?.id,
    children: selectDetails(topic, candidates, topicLabels).map(createLeaf),
  }));
  // A recording without a noun has no topic, so its opening words stand under the root.
  const openingLeaves = statements
    .slice(0, 1)
    .map((statement) => createLeaf({ text: statement.text, statement }));
  return {
    nodes: flattenMindMap({
      label: request.title,
      children: branches.length > 0 ? branches : openingLeaves,
    }),
  };
}
