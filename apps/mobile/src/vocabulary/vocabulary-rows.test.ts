import { MAX_VOCABULARY_TERM_COUNT } from '@earmark/contract/limits';

import { openTestLibrary } from '@/test/test-library';

import { listVocabularyTerms, saveVocabularyTerm } from './vocabulary-rows';

const FULL_VOCABULARY = Array.from(
  { length: MAX_VOCABULARY_TERM_COUNT },
  (_, index) => `Term ${index}`,
);

async function openVocabulary(terms: string[]) {
  const { database } = await openTestLibrary();
  for (const term of terms) {
    await saveVocabularyTerm(database, term);
  }
  return database;
}

test('lists terms alphabetically, whatever their case or accents', async () => {
  const database = await openVocabulary(['Zoe', 'Émile', 'acme']);

  expect(await listVocabularyTerms(database)).toEqual(['acme', 'Émile', 'Zoe']);
});

test('keeps the latest spelling of terms that differ only in case', async () => {
  const database = await openVocabulary(['émile', 'Émile']);

  expect(await listVocabularyTerms(database)).toEqual(['Émile']);
});

test('refuses a term beyond the limit', async () => {
  const database = await openVocabulary(FULL_VOCABULARY);

  await expect(saveVocabularyTerm(database, 'Acme')).rejects.toThrow('up to 200 terms');
});

test('edits a term in a full vocabulary', async () => {
  const database = await openVocabulary(FULL_VOCABULARY);

  await saveVocabularyTerm(database, 'Acme', 'Term 0');

  expect((await listVocabularyTerms(database)).slice(0, 2)).toEqual(['Acme', 'Term 1']);
});
