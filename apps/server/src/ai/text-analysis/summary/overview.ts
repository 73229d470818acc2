import type { LineReference, SummaryTemplate } from '@earmark/contract/summaries';

import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { type KeyPhrase, rankKeyPhrases, selectDistinctPhrases } from '../analysis/key-phrases';
import { createLineReference } from './summary-document';

/** A shorter recording is covered by its other key points. */
const MIN_WORD_COUNT = 400;
const MAX_SUBJECT_COUNT = 6;
const MIN_MENTION_COUNT = 2;

const WORDINGS: Record<SummaryTemplate, [main: string, other: string]> = {
  meeting: ['The meeting was about', 'The group also discussed'],
  class: ['The class was about', 'It also covered'],
  speech: ['The speech was about', 'It also addressed'],
  brainstorm: ['The session was about', 'The group also discussed'],
  interview: ['The interview was about', 'It also covered'],
  general: ['The recording is about', 'It also covers'],
};

const listFormat = new Intl.ListFormat('en');

function formatSubject({ text, takesArticle }: KeyPhrase): string {
  return takesArticle ? `the ${text}` : text;
}

/** Returns an English line that names the recording's main subjects, citing where each first comes up. */
export function writeOverview(
  { language, statements, termWeights, wordCount }: TranscriptAnalysis,
  template: SummaryTemplate,
): LineReference[] {
  if (language !== 'en' || wordCount < MIN_WORD_COUNT) {
    return [];
  }
  const phrases = rankKeyPhrases(statements, termWeights).filter(
    ({ count }) => count >= MIN_MENTION_COUNT,
  );
  const subjects = selectDistinctPhrases(phrases, MAX_SUBJECT_COUNT);
  const [mainSubject, ...otherSubjects] = subjects.map(formatSubject);
  if (!mainSubject || otherSubjects.length === 0) {
    return [];
  }
  const [mainWording, otherWording] = WORDINGS[template];
  return [
    createLineReference({
      text: `${mainWording} ${mainSubject}. ${otherWording} ${listFormat.format(otherSubjects)}.`,
      segments: [...new Set(subjects.flatMap(({ firstStatement }) => firstStatement.segments))],
    }),
  ];
}
