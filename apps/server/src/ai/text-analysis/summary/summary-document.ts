import { escapeMarkdown } from '@earmark/contract/markdown';
import type { SourceSegment } from '@earmark/contract/segments';
import type {
  GeneratedActionItem,
  LineReference,
  SummaryResponse,
} from '@earmark/contract/summaries';

interface LineGroup {
  subheading?: string;
  lines: LineReference[];
}

interface SummarySection {
  heading: string;
  groups: LineGroup[];
}

/** A summary as either engine writes it, before it is rendered as Markdown. */
interface SummaryDocument {
  keyPoints: LineReference[];
  sections: SummarySection[];
  actionItems: GeneratedActionItem[];
}

export function createLineReference({
  text,
  segments,
}: {
  text: string;
  segments: SourceSegment[];
}): LineReference {
  return { text, segmentIds: segments.map(({ id }) => id) };
}

function renderGroup({ subheading, lines }: LineGroup): string {
  const list = lines.map(({ text }) => `- ${escapeMarkdown(text)}`).join('\n');
  return subheading ? `### ${escapeMarkdown(subheading)}\n\n${list}` : list;
}

/** Returns the reply of `POST /summaries`, omitting every group and section that has no line. */
export function renderSummary({
  keyPoints,
  sections,
  actionItems,
}: SummaryDocument): SummaryResponse {
  const visibleSections = [{ heading: 'Key points', groups: [{ lines: keyPoints }] }, ...sections]
    .map(({ heading, groups }) => ({
      heading,
      groups: groups.filter(({ lines }) => lines.length > 0),
    }))
    .filter(({ groups }) => groups.length > 0);

  return {
    body: visibleSections
      .flatMap(({ heading, groups }) => [`## ${heading}`, ...groups.map(renderGroup)])
      .join('\n\n'),
    keyPoints: keyPoints.map(({ text }) => text),
    actionItems,
    lineReferences: visibleSections
      .flatMap(({ groups }) => groups.flatMap(({ lines }) => lines))
      .map(({ text, segmentIds }) => ({ text, segmentIds })),
  };
}
