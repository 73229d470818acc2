import { escapeMarkdown } from '@earmark/contract/markdown';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import type { BlockKind, DocumentBlock } from './summary-document';

type LinePrefixes = Partial<Record<BlockKind, string>>;

const MARKDOWN_PREFIXES: LinePrefixes = {
  title: '# ',
  heading: '## ',
  subheading: '### ',
  item: '- ',
  openTask: '- [ ] ',
  doneTask: '- [x] ',
};
const PLAIN_TEXT_PREFIXES: LinePrefixes = { item: '• ', openTask: '[ ] ', doneTask: '[x] ' };

function isListItem(block: DocumentBlock | undefined): boolean {
  return block?.kind === 'item' || block?.kind === 'openTask' || block?.kind === 'doneTask';
}

function formatLines(
  blocks: DocumentBlock[],
  prefixes: LinePrefixes,
  escapeText: (text: string) => string,
): string {
  const lines = blocks.map((block, index) => {
    const { kind, text, details } = block;
    const continuesList = isListItem(block) && isListItem(blocks[index - 1]);
    const separator = index === 0 || continuesList ? '' : '\n';
    const content = details.length > 0 ? `${text} (${details.join(', ')})` : text;
    return `${separator}${prefixes[kind] ?? ''}${escapeText(content)}\n`;
  });
  return lines.join('');
}

export function formatSummaryMarkdown(blocks: DocumentBlock[]): string {
  return formatLines(blocks, MARKDOWN_PREFIXES, escapeMarkdown);
}

export function formatSummaryText(blocks: DocumentBlock[]): string {
  return formatLines(blocks, PLAIN_TEXT_PREFIXES, normalizeSingleLine);
}
