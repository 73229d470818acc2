import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSegments } from '../test/transcripts';
import { extractEnglishStatements } from './english-statements';

const MAX_PAUSE_MS = 5000;

function extractStatements(...lines: string[]) {
  return extractEnglishStatements(createSegments(lines), MAX_PAUSE_MS);
}

function extractTexts(...lines: string[]): string[] {
  return extractStatements(...lines).map(({ text }) => text);
}

describe('cleaning', () => {
  test.each([
    ['fillers', 'Um, the, uh, budget is approved.', 'The budget is approved.'],
    ['a repeated word', 'The the budget is approved.', 'The budget is approved.'],
    ['a repeated phrase', 'We need to, we need to hire a tester.', 'We need to hire a tester.'],
    ['a cut-off word', 'The pre- presentation is ready.', 'The presentation is ready.'],
    ['a word fragment', 'The p project is late.', 'The project is late.'],
    ['a false start', 'We should we could rent a van.', 'We could rent a van.'],
    ['a parenthetical', 'The app is, you know, kind of slow.', 'The app is slow.'],
    ['a lead-in', 'Okay, so I think the price is fair.', 'The price is fair.'],
    ['a tag question', 'We ship on Friday, right?', 'We ship on Friday.'],
    ['a vague ending', 'We could rent a van or something.', 'We could rent a van.'],
    ['a corrected day', 'We meet on Tuesday, no, sorry, Wednesday.', 'We meet on Wednesday.'],
    ['a corrected number', 'The fee is 15, I mean 50 euros.', 'The fee is 50 euros.'],
    ['an annotation', 'The demo [laughter] crashed.', 'The demo crashed.'],
    ['spaces before punctuation', "It 's an open - source tool .", "It's an open-source tool."],
  ])('removes %s', (_description, spokenText, expectedText) => {
    expect(extractTexts(spokenText)).toEqual([expectedText]);
  });

  test.each([
    ['a negated opinion', "I don't think the price is fair."],
    ['a repeated number word', 'The lease ends in twenty twenty.'],
    ['millimetres', 'The gap is 5 mm wide.'],
    ['an acronym that looks like a filler', 'The ER was full.'],
    ['"kind of" as a noun', 'This kind of valve leaks.'],
    ['"you know" as a verb', 'Do you know the address?'],
    ['an idiom with a repeated word', 'We went from door to door to sell tickets.'],
    ['an abbreviation', 'Dr. Patel arrives at 2 p.m.'],
    ['a lower-case brand name', 'iPhone sales fell.'],
  ])('keeps %s', (_description, text) => {
    expect(extractTexts(text)).toEqual([text]);
  });

  test('keeps the negation and number wherever fillers fall', () => {
    const words = 'We will not pay 1,250 euros for the license.'.split(' ');
    const fillerLists = fc.array(fc.constantFrom('', '', 'um ', 'uh, ', 'you know, '), {
      minLength: words.length,
      maxLength: words.length,
    });

    fc.assert(
      fc.property(fillerLists, (fillers) => {
        const spokenText = words.map((word, index) => `${fillers[index]}${word}`).join(' ');
        expect(extractTexts(spokenText)).toEqual([words.join(' ')]);
      }),
      { seed: 5 },
    );
  });
});

describe('sentence boundaries', () => {
  test("joins a sentence across a listener's interjection", () => {
    const [statement] = extractStatements(
      'Ana: The new office has',
      'Ben: Mm-hmm.',
      'Ana: forty desks.',
    );

    expect(statement.text).toBe('The new office has forty desks.');
    expect(statement.segments.map(({ startMs }) => startMs)).toEqual([0, 10_000]);
  });

  test('does not join across a pause longer than maxPauseMs', () => {
    const [first, , third] = createSegments(['We have', 'not yet', 'signed the lease.']);

    expect(extractEnglishStatements([first, third], 700)).toHaveLength(2);
  });

  test('separates an abandoned clause from a whole one', () => {
    expect(extractTexts('The pump is broken and we were going to')[0]).toBe('The pump is broken.');
  });

  test('keeps both consequences with their condition', () => {
    const text =
      'If the storm reaches the coast before the weekend, we cancel the outdoor concert in the harbour and we refund every ticket that was sold through the website.';

    expect(extractTexts(text)).toEqual([text]);
  });
});

describe('classification', () => {
  test.each([
    'The cost of the',
    'A remote that glows.',
    'If the supplier agrees.',
    'Which is too expensive.',
    'We looked at the we need a plan.',
  ])('marks "%s" as ill-formed', (text) => {
    expect(extractStatements(text)[0].isWellFormed).toBe(false);
  });

  test.each([
    'Buy milk.',
    'If it snows we postpone the move.',
    'One glucose molecule yields 36 ATP.',
  ])('marks "%s" as well-formed', (text) => {
    expect(extractStatements(text)[0].isWellFormed).toBe(true);
  });

  test.each([
    ['They raised the price.', true],
    ["That's too expensive.", true],
    ['We should replace it.', true],
    ['The pump leaks when it runs.', false],
    ["It's important to test the backup.", false],
    ['This quarter was profitable.', false],
  ])('marks "%s" as dependent: %s', (text, isDependent) => {
    expect(extractStatements(text)[0].isDependent).toBe(isDependent);
  });
});
