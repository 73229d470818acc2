import type { OutlineResponse } from '@earmark/contract/outlines';
import type { SourceTranscript } from '@earmark/contract/segments';

import { analyzeTranscript } from '../analysis/analyze-transcript';
import { rankKeyPhrases } from '../analysis/key-phrases';
import { favourAnnouncedPhrases, formatLabel, selectLabelPhrases } from '../analysis/topics';

export function generateOutline(transcript: SourceTranscript): OutlineResponse {
  const { language, statements, termWeights, topics } = analyzeTranscript(transcript);
  const phrases = favourAnnouncedPhrases(rankKeyPhrases(statements, termWeights), statements);
  const titlePhrases = selectLabelPhrases(phrases);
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
