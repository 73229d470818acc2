import { expect, test } from 'vitest';

import { listTranslationPairs } from './translation-pairs';

const ENGLISH_TO_SPANISH = { src: 'en', dst: 'es' };
const GERMAN_TO_ENGLISH = { src: 'de', dst: 'en' };

test('offers a pair without English when both of its steps are installed', () => {
  const pairs = listTranslationPairs(['en', 'de', 'es'], [ENGLISH_TO_SPANISH, GERMAN_TO_ENGLISH]);

  expect(pairs).toEqual([ENGLISH_TO_SPANISH, { src: 'de', dst: 'es' }, GERMAN_TO_ENGLISH]);
});

test('omits a source language that cannot be recognised', () => {
  expect(listTranslationPairs(['en'], [ENGLISH_TO_SPANISH, GERMAN_TO_ENGLISH])).toEqual([
    ENGLISH_TO_SPANISH,
  ]);
});
