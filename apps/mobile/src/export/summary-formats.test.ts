import MarkdownIt from 'markdown-it';

import { formatSummaryMarkdown } from './summary-formats';
import { formatSummaryHtml } from './summary-html';

const markdownParser = new MarkdownIt({ html: true });

test.each([
  '<img src=x onerror=alert(1)>',
  '![image](https://example.com/a.png)',
  '**bold** _italic_ `code` ~~struck~~ &amp; \\',
  '# heading',
  '1. numbered',
  '---',
  '[x] ticked',
])('Markdown keeps %j as text', (text) => {
  const markdown = formatSummaryMarkdown([{ kind: 'item', text, details: [] }]);

  expect(markdownParser.render(markdown)).toBe(
    `<ul>\n<li>${markdownParser.utils.escapeHtml(text)}</li>\n</ul>\n`,
  );
});

test('HTML keeps a title, a line and its details as text', () => {
  const text = '<script>';

  const html = formatSummaryHtml(text, [{ kind: 'openTask', text, details: [text] }]);

  expect(html).not.toContain(text);
  expect(html.match(/&lt;script&gt;/g)).toHaveLength(3);
});
