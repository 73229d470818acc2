import fc from 'fast-check';

import { buildFileName } from './file-name';

test.each([
  ['Recording 8 Jan 2027 14:05', 'Recording 8 Jan 2027 14.05.txt'],
  ['Q3/Q4: "plans" <draft>?', 'Q3-Q4 plans draft.txt'],
  ['../../secret', '-..-secret.txt'],
  ['[Draft] x^2', '(Draft) x2.txt'],
  ['50% #1 会議 👩‍👩‍👧', '50% #1 会議 👩‍👩‍👧.txt'],
  ['.hidden', 'hidden.txt'],
  ['To be continued...', 'To be continued.txt'],
  ['photo\u202Egnp', 'photognp.txt'],
  ['Cut \ud83d', 'Cut.txt'],
  ['Con Edison', 'Con Edison.txt'],
  ['CON', 'Recording.txt'],
  ['?nul', 'Recording.txt'],
  ['lpt1 .', 'Recording.txt'],
  ['???', 'Recording.txt'],
])('names %j as %j', (title, expectedName) => {
  expect(buildFileName(title, '.txt')).toBe(expectedName);
});

test('shortens a long name between characters and keeps its extension', () => {
  expect(buildFileName(`a${'🎙'.repeat(80)}`, '.txt')).toBe(`a${'🎙'.repeat(49)}.txt`);
});

test('any title makes a valid file name', () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    fc.constantFrom('CON', 'aux', 'COM1', ' ', '.'),
    fc.constantFrom(...'<>:"/\\|?*[]^\0\n\ud83d'),
  );

  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 5 }), (titleFragments) => {
      const fileName = buildFileName(titleFragments.join(''), '.srt');

      expect(fileName).toMatch(/^[^<>:"/\\|?*[\]^\p{Cc}\p{Cs}]+\.srt$/u);
      expect(fileName).not.toMatch(/^(con|prn|aux|nul|com\d|lpt\d)? *\./i);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 8, numRuns: 2000 },
  );
});
