import fc from 'fast-check';

import { findCorrectedTerm } from './corrected-term';

test.each([
  ['Ask Shivon about it.', 'Ask Siobhán about it.', 'Siobhán'],
  ['We run cooper netties.', 'We run Kubernetes.', 'Kubernetes'],
  ['Call and a smith today.', 'Call Ana Smyth today.', 'Ana Smyth'],
  ["That is Anna's plan.", 'That is Ana’s plan.', 'Ana'],
  ['We met the acme team.', 'We met the Acme team.', 'Acme'],
  ['Put it their for Jon.', 'Put it there for Juan.', 'Juan'],
  ['It is in see plus plus.', 'It is in C++.', 'C++'],
])('finds the correction of "%s" to "%s"', (originalText, correctedText, expectedTerm) => {
  expect(findCorrectedTerm(originalText, correctedText)).toBe(expectedTerm);
});

test.each([
  ['punctuation', 'Yes we can', 'Yes, we can!'],
  ['a split sentence', 'It works we ship.', 'It works. We ship.'],
  ['joined sentences', 'It works. We ship.', 'It works, we ship.'],
  ['an added word', 'We ship.', 'We ship tomorrow.'],
  ['a removed word', 'We um ship.', 'We ship.'],
  ['a number', 'It costs 15.', 'It costs 50.'],
  ['a rewritten line', 'Mumble.', 'Let us meet again next week.'],
])('offers nothing for %s', (_, originalText, correctedText) => {
  expect(findCorrectedTerm(originalText, correctedText)).toBeNull();
});

test('offers nothing for any unchanged text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => findCorrectedTerm(text, text) === null),
    { seed: 1 },
  );
});
