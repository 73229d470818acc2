import fc from 'fast-check';
import { toCardinal } from 'n2words/en-US';
import { expect, test } from 'vitest';

import { formatNumbers } from './format-numbers';
import { createWords, WORD_MS } from './test/words';
import { joinWords } from './word';

function formatText(text: string): string {
  return joinWords(formatNumbers(createWords(text)));
}

test.each([
  ['in twenty twenty,', 'in 2020,'],
  ['since nineteen eighty four', 'since 1984'],
  ['nineteen oh five', '1905'],
  ['two thousand and nineteen', '2019'],
  ['twenty twenty one and twenty twenty two', '2021 and 2022'],
  ['the nineteen eighties', 'the 1980s'],
  ['Thirty four point five percent.', '34.5%.'],
  ['five to ten percent', '5 to 10%'],
  ['a hundred percent', '100%'],
  ['twelve thousand dollars', '$12,000'],
  ['one point two billion euros', '€1.2 billion'],
  ['five dollars and five cents', '$5.05'],
  ['a hundred and twenty people', '120 people'],
  ['between two hundred and three hundred', 'between 200 and 300'],
  ['at ten thirty', 'at 10:30'],
  ['March twenty second', 'March 22nd'],
  ['on september twenty eighth', 'on September 28th'],
  ['Q three twenty nineteen', 'Q3 2019'],
  ['twenty, thirty', '20, 30'],
])('writes "%s" as "%s"', (spokenText, expectedText) => {
  expect(formatText(spokenText)).toBe(expectedText);
});

test.each([
  'one of them',
  'no one came',
  'we may march',
  'fifty fifty',
  'twenty four seven',
  'fifteen twenty minutes',
  'a million thanks',
  'at one point we stopped',
  'five five zero eight',
])('leaves "%s" as words', (text) => {
  expect(formatText(text)).toBe(text);
});

test('reads "thirty second" before a noun as a duration', () => {
  expect(formatText('a thirty second clip')).toBe('a 30 second clip');
});

test('drops the fragment of "dollars" that the model emits after a scale word', () => {
  expect(formatText('five million do in cash')).toBe('5 million in cash');
});

test('keeps the verb "do" after a scale word', () => {
  expect(formatText('five million do not vote')).toBe('5 million do not vote');
});

test('gives a number the time range of all its words', () => {
  expect(formatNumbers(createWords('forty two percent'))).toEqual([
    { text: '42%', startMs: 0, endMs: 3 * WORD_MS },
  ]);
});

test('recovers any amount that an independent library spells out', () => {
  const amounts = fc.integer({ min: 0, max: 2_000_000_000 }).filter((amount) => amount % 1e6 !== 0);
  fc.assert(
    fc.property(amounts, (amount) => {
      const spokenText = `${toCardinal(amount).replaceAll('-', ' ')} dollars`;
      expect(formatText(spokenText)).toBe(`$${amount.toLocaleString('en-US')}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('writes no invalid number for any sequence of number words', () => {
  const words = fc.constantFrom(
    ...'a and point oh zero two twenty nineteen hundred million first percent dollars cents'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(words, { minLength: 1 }), (spokenWords) => {
      expect(formatText(spokenWords.join(' '))).not.toMatch(/NaN|undefined|false|^$/);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
