import escapeHtml from 'escape-html';

import { PDF_PAGE_MARGIN_PT } from '@/platform/pdf-renderer';

import type { BlockKind, DocumentBlock } from './summary-document';

const HEADING_TAGS: Partial<Record<BlockKind, string>> = {
  title: 'h1',
  heading: 'h2',
  subheading: 'h3',
};

const STYLE_SHEET = `
@page { margin: ${PDF_PAGE_MARGIN_PT}pt; }
body { margin: 0; font: 11pt/1.45 -apple-system, Roboto, sans-serif; overflow-wrap: break-word; }
h1, h2, h3 { break-after: avoid; }
h1 { margin: 0 0 4pt; font-size: 22pt; line-height: 1.2; }
h2 { margin: 20pt 0 8pt; padding-bottom: 3pt; font-size: 14pt; border-bottom: 0.5pt solid #c6c6c8; }
h3 { margin: 12pt 0 4pt; font-size: 11pt; }
p { margin: 0 0 5pt; break-inside: avoid; }
small, .caption { color: #6c6c70; font-size: 9.5pt; }
small { margin-inline-start: 4pt; }
.item, .openTask, .doneTask { padding-inline-start: 16pt; }
p::before { display: inline-block; width: 16pt; margin-inline-start: -16pt; color: #007aff; }
.item::before { content: '•'; }
.openTask::before { content: '○'; }
.doneTask::before { content: '✓'; }
`;

function formatBlock({ kind, text, details }: DocumentBlock): string {
  const tag = HEADING_TAGS[kind] ?? 'p';
  const detailsHtml =
    details.length > 0 ? ` <small>${escapeHtml(details.join(' · '))}</small>` : '';
  return `<${tag} class="${kind}" dir="auto">${escapeHtml(text)}${detailsHtml}</${tag}>`;
}

/** Returns the page from which the PDF is rendered. */
export function formatSummaryHtml(title: string, blocks: DocumentBlock[]): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${blocks.map(formatBlock).join('\n')}
</body>
</html>
`;
}
