import MarkdownIt from 'markdown-it';

import type { Summary } from '@/storage/schema/summaries';

/** Parses headings and lists only, so no body can produce a link, an image or HTML. */
export const summaryParser = new MarkdownIt('zero').enable(['heading', 'list', 'escape']);

export interface BodyBlock {
  kind: 'heading' | 'subheading' | 'item';
  markdown: string;
  /** The block without its markup and escapes. */
  text: string;
  startMs: number | null;
}

function getBlockKind(markdown: string): BodyBlock['kind'] {
  if (markdown.startsWith('### ')) {
    return 'subheading';
  }
  return markdown.startsWith('#') ? 'heading' : 'item';
}

function getPlainText(markdown: string): string {
  return summaryParser
    .parse(markdown, {})
    .flatMap((token) => token.children ?? [])
    .map((token) => token.content)
    .join('');
}

/** Splits a summary's body into its headings and list items, and gives each item its time. */
export function parseSummaryBody({
  body,
  itemStartTimesMs,
}: Pick<Summary, 'body' | 'itemStartTimesMs'>): BodyBlock[] {
  const remainingTimesMs = [...itemStartTimesMs];
  return body
    .split('\n')
    .filter((markdown) => markdown.trim() !== '')
    .map((markdown) => {
      const kind = getBlockKind(markdown);
      const startMs = kind === 'item' ? (remainingTimesMs.shift() ?? null) : null;
      return { kind, markdown, text: getPlainText(markdown), startMs };
    });
}
