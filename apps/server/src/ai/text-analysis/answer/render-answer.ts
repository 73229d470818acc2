import { ANSWER_NOT_FOUND_TEXT, type AskResponse } from '@earmark/contract/answers';
import type { SourceSegment } from '@earmark/contract/segments';

export interface AnswerLine {
  text: string;
  segments: SourceSegment[];
}

/** Returns the reply of `POST /ask`, numbering the cited segments in order of first use. */
export function renderAnswer(lines: AnswerLine[]): AskResponse {
  const citedLines = lines.filter(({ segments }) => segments.length > 0);
  if (citedLines.length === 0) {
    return { text: ANSWER_NOT_FOUND_TEXT, references: [] };
  }

  const citedSegments = [...new Set(citedLines.flatMap(({ segments }) => segments))];
  const renderedLines = citedLines.map(({ text, segments }) => {
    const markers = segments.map((segment) => `[${citedSegments.indexOf(segment) + 1}]`);
    // The app would read a bracketed number inside the text as a reference.
    return `${text.replace(/\[(\d+)\]/g, '($1)')} ${markers.join('')}`;
  });
  return {
    text: renderedLines.join('\n'),
    references: citedSegments.map(({ recordingId, id, startMs }) => ({
      recordingId,
      segmentId: id,
      startMs,
    })),
  };
}
