import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { expect, test } from 'vitest';

import { escapeMarkdown } from './markdown';

const MARKUP_FRAGMENTS = [
  ...'\\`*_[]()<>#|~&!-+=.:; a1',
  '&amp;',
  '<b>',
  '```',
  '---',
  '1. ',
  '](x)',
];

test('any text renders as itself inside a list item', () => {
  const parser = new MarkdownIt({ html: true });
  const anyMarkup = fc.string({ unit: fc.constantFrom(...MARKUP_FRAGMENTS), minLength: 1 });
  fc.assert(
    fc.property(anyMarkup, (text) => {
      const expectedHtml = parser.utils.escapeHtml(text.replace(/ +/g, ' ').trim());
      expect(parser.render(`- ${escapeMarkdown(text)}`)).toBe(
        `<ul>\n<li>${expectedHtml}</li>\n</ul>\n`,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
