import { normalizeSingleLine } from '@earmark/contract/text-fields';
import fc from 'fast-check';

import { countMatches, createPhrasePattern, replaceInSegment } from './replace-phrase';

function replacePhrase(
  text: string,
  phrase: string,
  replacement: string,
  matchesWholeWords = true,
) {
  const pattern = createPhrasePattern(phrase, matchesWholeWords);
  return replaceInSegment({ id: 'id', text, translatedText: null }, pattern, replacement).text;
}

test.each([
  ['in any case', 'Anna met ANNA.', 'anna', 'Ana met Ana.'],
  ['but not inside a word', 'Hanna and Annabel met Anna.', 'Anna', 'Hanna and Annabel met Ana.'],
  ['but not before an accented letter', 'Ren met René.', 'Ren', 'Ana met René.'],
  ['before a possessive', "Anna's plan", 'Anna', "Ana's plan"],
  ['typed with a curly apostrophe', "Ask O'Neil.", 'O’Neil', 'Ask Ana.'],
  ['typed with extra spaces', 'Ask Ann A today.', ' ann  a ', 'Ask Ana today.'],
  ['with pattern characters', 'Use C++ or Cxx.', 'C++', 'Use Ana or Cxx.'],
  ['in a script without spaces', '我和安娜开会', '安娜', '我和Ana开会'],
])('replaces a phrase %s', (_, text, phrase, expectedText) => {
  expect(replacePhrase(text, phrase, 'Ana')).toBe(expectedText);
});

test('replaces part of a word when whole-word matching is off', () => {
  expect(replacePhrase('colours', 'colour', 'color', false)).toBe('colors');
});

test('inserts a replacement with dollar signs literally', () => {
  expect(replacePhrase('It costs five.', 'five', '$$5 $&')).toBe('It costs $$5 $&.');
});

test('refuses a replacement that makes a line too long to summarise', () => {
  expect(() => replacePhrase('a '.repeat(100), 'a', 'b'.repeat(200))).toThrow('too long');
});

test('counts the matches in text and translation', () => {
  const segment = { id: 'id', text: 'Anna, Anna', translatedText: 'Hola Anna' };

  expect(countMatches([segment, segment], createPhrasePattern('anna', true))).toBe(6);
});

test('has no pattern for a blank phrase', () => {
  expect(createPhrasePattern(' \n', true)).toBeNull();
});

test('matches any phrase literally', () => {
  const phrases = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map(normalizeSingleLine);
  fc.assert(
    fc.property(phrases.filter(Boolean), (phrase) => replacePhrase(phrase, phrase, 'x') === 'x'),
    { seed: 1 },
  );
});
