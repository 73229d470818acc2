import type { Library } from '@/storage/library';
import { addTestRecording, openTestLibrary } from '@/test/test-library';
import { addTestTranscript } from '@/test/test-transcript';
import { saveTranscript } from '@/transcript/save-transcript';

import { searchLibrary } from './search-library';

const FIRST_PAGE = { recordingLimit: 20, expandedIds: [] };

async function findTexts({ database }: Library, query: string, options = FIRST_PAGE) {
  const { groups } = await searchLibrary(database, query, options);
  return groups.flatMap((group) => group.matches.map((match) => match.text));
}

test.each([
  ['CAFE', 'Meet at the café.'],
  ['école', 'ECOLE primaire'],
  ['strasse', 'Die Straße'],
  ['МОСКВА', 'в москва'],
  ['οδος', 'Η ΟΔΌΣ μας'],
  ['istanbul', 'İSTANBUL'],
  ['会议', '今天的会议很长'],
  ['don’t', "I don't know."],
])('finds "%s" in "%s"', async (query, text) => {
  const library = await openTestLibrary();
  await addTestTranscript(library, [text, 'Unrelated.']);

  expect(await findTexts(library, query)).toEqual([text]);
});

test.each(['%', '_', '\\', "'"])('treats %s as an ordinary character', async (character) => {
  const library = await openTestLibrary();
  await addTestTranscript(library, [`a${character}b`, 'axb']);

  expect(await findTexts(library, `a${character}`)).toEqual([`a${character}b`]);
});

test('matches the words of a query in any order', async () => {
  const library = await openTestLibrary();
  await addTestTranscript(library, ['The launch has a budget.', 'Only a budget.']);

  expect(await findTexts(library, '  budget   launch ')).toEqual(['The launch has a budget.']);
});

test('finds a recording by its title', async () => {
  const library = await openTestLibrary();
  await addTestRecording(library, { title: 'Réunion' });

  const { groups } = await searchLibrary(library.database, 'reunion', FIRST_PAGE);

  expect(groups).toMatchObject([{ recording: { title: 'Réunion' }, matches: [] }]);
});

test('shows the translation when only it matches', async () => {
  const library = await openTestLibrary();
  const { id } = await addTestRecording(library);
  const segment = {
    startMs: 0,
    endMs: 1,
    speakerLabel: 'Ana',
    text: 'Hello.',
    translatedText: 'Hola.',
  };
  await saveTranscript(library.database, id, { language: 'en', segments: [segment] });

  expect(await findTexts(library, 'hola')).toEqual(['Hola.']);
});

test('returns every match only for an expanded recording', async () => {
  const library = await openTestLibrary();
  const { id } = await addTestTranscript(library, new Array(10).fill('budget'));

  expect(await findTexts(library, 'budget')).toHaveLength(3);
  expect(await findTexts(library, 'budget', { ...FIRST_PAGE, expandedIds: [id] })).toHaveLength(10);
});

test('finds nothing for a blank query', async () => {
  const library = await openTestLibrary();
  await addTestTranscript(library, ['Some words.']);

  expect(await findTexts(library, '  ')).toEqual([]);
});
