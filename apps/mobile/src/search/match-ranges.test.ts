import fc from 'fast-check';

import { findMatchRanges } from './match-ranges';
import { createSnippet } from './snippet';

function findMatchedTexts(text: string, query: string): string[] {
  return findMatchRanges(text, query).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}

test('returns the original spelling of a match after characters that fold to two', () => {
  expect(findMatchedTexts('Große Straße, Café', 'cafe strasse')).toEqual(['Straße', 'Café']);
});

test('joins overlapping matches', () => {
  expect(findMatchedTexts('budgeting', 'budget getting geting')).toEqual(['budgeting']);
});

test('finds a word between any two texts', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      expect(findMatchedTexts(`${before} Résumé ${after}`, 'resume')).toContain('Résumé');
    }),
    { seed: 1 },
  );
});

test('starts a snippet at a word shortly before a late match', () => {
  const snippet = createSnippet(`${'filler '.repeat(50)}the budget`, 'budget');

  expect(snippet).toMatch(/^…(filler ){1,6}the budget$/);
});
