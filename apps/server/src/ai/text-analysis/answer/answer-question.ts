import type { AskRequest, AskResponse } from '@earmark/contract/answers';
import { MAX_ASK_SEGMENT_COUNT } from '@earmark/contract/limits';
import { parseQuestion, type Query } from '@earmark/contract/retrieval-query';
import { getTerm, splitSearchWords } from '@earmark/contract/retrieval-terms';

import { findTasks, formatTask } from '../actions/action-items';
import { analyzeTranscript, type TranscriptAnalysis } from '../analysis/analyze-transcript';
import { selectNotes } from '../analysis/select-notes';
import { getStopWords, guessLanguage } from '../statements/stop-words';
import { findDecisions } from '../analysis/decisions';
import { answerByKeywords } from './answer-by-keywords';
import { type AnswerLine, renderAnswer } from './render-answer';

const MAX_LIST_LINE_COUNT = 6;
const OVERVIEW_LINE_COUNT = 3;

/** Answers a question that has no subject, such as "What are the action items?". */
function answerByIntent(
  { intent, speakerLabels }: Query,
  analysis: TranscriptAnalysis,
  segmentCount: number,
): AnswerLine[] {
  const isNamed = (name = '') => speakerLabels.length === 0 || speakerLabels.includes(name);
  if (intent === 'actions') {
    // A full request holds excerpts of something longer, however few words it has.
    return findTasks({ ...analysis, isShort: segmentCount < MAX_ASK_SEGMENT_COUNT })
      .filter(({ assigneeName }) => isNamed(assigneeName))
      .slice(-MAX_LIST_LINE_COUNT)
      .map((task) => ({ text: formatTask(task), segments: task.segments }));
  }
  if (intent === 'decisions') {
    return selectNotes(findDecisions(analysis), analysis.termWeights, MAX_LIST_LINE_COUNT);
  }
  if (intent === 'overview') {
    const notes = analysis.notes.filter(({ statement }) => isNamed(statement.speakerLabel));
    return selectNotes(notes, analysis.termWeights, OVERVIEW_LINE_COUNT);
  }
  return [];
}

/** The query parser removes English function words only. */
function removeForeignStopWords(query: Query, language: string): Query {
  const stopTerms = new Set(Array.from(getStopWords(language), getTerm));
  return { ...query, keywords: query.keywords.filter(({ term }) => !stopTerms.has(term)) };
}

export function answerQuestion(request: AskRequest): AskResponse {
  const { question, segments } = request;
  // The request has no language, because its segments can come from several recordings.
  const language = guessLanguage(
    [question, ...segments.map(({ text }) => text)].flatMap(splitSearchWords),
  );
  const analysis = analyzeTranscript({ language, segments }, { isExcerpt: true });
  const parsedQuery = parseQuestion(question, analysis.speakerLabels);
  const query = language === 'en' ? parsedQuery : removeForeignStopWords(parsedQuery, language);
  return renderAnswer(
    query.keywords.length > 0
      ? answerByKeywords(request, query, analysis)
      : answerByIntent(query, analysis, segments.length),
  );
}
