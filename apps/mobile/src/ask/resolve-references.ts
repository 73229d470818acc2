import { ANSWER_NOT_FOUND_TEXT, type AskResponse } from '@earmark/contract/answers';
import type { SourceSegment } from '@earmark/contract/segments';

/** Drops the references to segments that were not sent, and renumbers the text's markers to match. */
export function resolveReferences(
  { text, references }: AskResponse,
  sentSegments: SourceSegment[],
): { text: string; citedSegments: SourceSegment[] } {
  const referencedSegments = references.map(({ segmentId }) =>
    sentSegments.find((segment) => segment.id === segmentId),
  );
  const citedSegments = [...new Set(referencedSegments)].filter((segment) => segment !== undefined);
  if (citedSegments.length === 0) {
    return { text: ANSWER_NOT_FOUND_TEXT, citedSegments };
  }
  const renumberedText = text.replace(
    /( ?)\[(\d+)\]/g,
    (_marker, space: string, number: string) => {
      const segment = referencedSegments[Number(number) - 1];
      return segment ? `${space}[${citedSegments.indexOf(segment) + 1}]` : '';
    },
  );
  return { text: renumberedText, citedSegments };
}
