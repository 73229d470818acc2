import { expect, test } from 'vitest';

import { createTranslator, MAX_LOADED_DIRECTION_COUNT } from './translator';

function createTestTranslator() {
  const loadedTargets: string[] = [];
  const unloadedTargets: string[] = [];
  const translateText = createTranslator(({ src, dst }) => {
    loadedTargets.push(dst);
    return {
      translateText: async (text) => `${text} ${src}>${dst}`,
      unload: async () => void unloadedTargets.push(dst),
    };
  });
  return { translateText, loadedTargets, unloadedTargets };
}

test('translates a pair with English in one step', async () => {
  const { translateText } = createTestTranslator();

  expect(await translateText({ src: 'de', dst: 'en' }, 'Hallo.')).toBe('Hallo. de>en');
});

test('pivots a pair without English through English', async () => {
  const { translateText } = createTestTranslator();

  expect(await translateText({ src: 'de', dst: 'es' }, 'Hallo.')).toBe('Hallo. de>en en>es');
});

test('keeps a direction loaded between sentences', async () => {
  const { translateText, loadedTargets, unloadedTargets } = createTestTranslator();

  await translateText({ src: 'en', dst: 'es' }, 'One.');
  await translateText({ src: 'en', dst: 'es' }, 'Two.');

  expect({ loadedTargets, unloadedTargets }).toEqual({
    loadedTargets: ['es'],
    unloadedTargets: [],
  });
});

test('unloads the least recently used direction beyond the limit', async () => {
  const { translateText, unloadedTargets } = createTestTranslator();
  const otherTargets = Array.from(
    { length: MAX_LOADED_DIRECTION_COUNT - 1 },
    (_, index) => `x${index}`,
  );

  for (const dst of ['es', 'de', 'es', ...otherTargets]) {
    await translateText({ src: 'en', dst }, 'Hello.');
  }

  expect(unloadedTargets).toEqual(['de']);
});
