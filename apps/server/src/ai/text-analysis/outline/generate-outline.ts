import type { OutlineResponse } from '@earmark/contract/outlines';
import type { SourceTranscript } from '@earmark/contract/segments';

import { analyzeTranscript } from '../analysis/analyze-transcript';
import { rankKeyPhrases } from '../analysis/key-phrases';
import { findAnnouncedLabel, formatLabel, selectLabelPhrases } from '../analysis/topics';

export function generateOutline(transcript: SourceTranscript): OutlineResponse {
  const { language, statements, termWeights, topics } = analyzeTranscript(transcript);
  // In "Let's start with the budget", the subject is the first topic's and not the recording's.
  const announcedPhrase = findAnnouncedLabel(
    statements.filter(({ cueText }) => !/\b(?:start|first|next|mov(?:e|ing) on)\b/.test(cueText)),
    termWeights,
  );
  const titlePhrases = announcedPhrase
    ? [announcedPhrase]
    : selectLabelPhrases(rankKeyPhrases(statements, termWeights));
  return {
    suggestedTitle: titlePhrases.length > 0 ? formatLabel(titlePhrases, language) : null,
    chapters: topics
      .flatMap(({ label, statements: [firstStatement] }) => {
        const segment = firstStatement?.segments[0];
        return segment ? { title: label, segmentId: segment.id, startMs: segment.startMs } : [];
      })
      // The player cannot seek to a second topic inside one segment.
      .filter(({ startMs }, index, chapters) => startMs !== chapters[index - 1]?.startMs),
  };
}
