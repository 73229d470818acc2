import { like } from 'drizzle-orm';

import { getRecording } from '@/storage/recording-rows';
import { segments } from '@/storage/schema/transcripts';
import { addTestRecording, openTestLibrary } from '@/test/test-library';

import { FAKE_SEGMENTS } from '../../../../dev/mobile/fakes/fake-ai-engine-results';
import { saveTranscript } from './save-transcript';
import { listSegments } from './segment-rows';
import { editSegment, renameSpeaker, saveSegmentTexts } from './transcript-edits';

async function addTranscript(library, newSegments = FAKE_SEGMENTS) {
  const { database } = library;
  const { id: recordingId } = await addTestRecording(library);
  await saveTranscript(database, recordingId, { language: 'en', segments: newSegments });
  const loadSegments = () => listSegments(database, recordingId);
  const [firstSegment] = await loadSegments();
  return {
    database,
    recordingId,
    firstSegment,
    loadSegments,
    loadLabels: async () => (await loadSegments()).map(({ speakerLabel }) => speakerLabel),
    loadVersion: async () => (await getRecording(database, recordingId)).transcriptVersion,
  };
}

async function setUpTranscript(newSegments = FAKE_SEGMENTS) {
  return addTranscript(await openTestLibrary(), newSegments);
}

test('numbers the segments of a new transcript in spoken order', async () => {
  const { loadSegments } = await setUpTranscript([FAKE_SEGMENTS[1], FAKE_SEGMENTS[0]]);

  expect(await loadSegments()).toMatchObject([
    { position: 0, startMs: 0 },
    { position: 1, startMs: 15_000 },
  ]);
});

describe('editing a segment', () => {
  test('changes that segment only', async () => {
    const { database, firstSegment, loadSegments } = await setUpTranscript();

    await editSegment(database, firstSegment, {
      ...firstSegment,
      text: 'Hello.',
      speakerLabel: 'Ana',
    });

    expect(await loadSegments()).toMatchObject([
      { text: 'Hello.', speakerLabel: 'Ana', edited: true },
      ...FAKE_SEGMENTS.slice(1).map((segment) => ({ ...segment, edited: false })),
    ]);
  });

  test('raises the transcript version', async () => {
    const { database, firstSegment, loadVersion } = await setUpTranscript();

    await editSegment(database, firstSegment, { ...firstSegment, text: 'Hello.' });

    expect(await loadVersion()).toBe(2);
  });

  test('keeps the version when nothing changed', async () => {
    const { database, firstSegment, loadVersion } = await setUpTranscript();

    await editSegment(database, firstSegment, firstSegment);

    expect(await loadVersion()).toBe(1);
  });

  test('makes the new text and translation searchable', async () => {
    const { database, firstSegment } = await setUpTranscript();

    await editSegment(database, firstSegment, {
      ...firstSegment,
      text: 'Zoë',
      translatedText: 'Café',
    });

    expect(await database.$count(segments, like(segments.searchText, '%zoe%cafe%'))).toBe(1);
  });

  test.each(['"); drop table segments; --', '{"a": [1]}', '007', 'null', 'C:\\new 😀 王'])(
    'stores %s as text',
    async (text) => {
      const { database, recordingId, firstSegment, loadSegments } = await setUpTranscript();

      await saveSegmentTexts(database, recordingId, [{ ...firstSegment, text }]);

      expect((await loadSegments())[0].text).toBe(text);
    },
  );
});

describe('renaming a speaker', () => {
  test('changes every segment of that speaker as one edit', async () => {
    const { database, recordingId, loadLabels, loadVersion } = await setUpTranscript();

    await renameSpeaker(database, recordingId, 'Speaker 1', 'Ana');

    expect(await loadLabels()).toEqual(['Ana', 'Speaker 2', 'Ana', 'Speaker 2']);
    expect(await loadVersion()).toBe(2);
  });

  test('leaves other recordings unchanged', async () => {
    const library = await openTestLibrary();
    const { recordingId } = await addTranscript(library);
    const otherTranscript = await addTranscript(library);

    await renameSpeaker(library.database, recordingId, 'Speaker 1', 'Ana');

    expect(await otherTranscript.loadLabels()).not.toContain('Ana');
  });

  test("to another speaker's name, in any case, merges the two", async () => {
    const { database, recordingId, loadLabels } = await setUpTranscript();
    await renameSpeaker(database, recordingId, 'Speaker 1', 'Émile');

    await renameSpeaker(database, recordingId, 'Speaker 2', 'émile');

    expect(new Set(await loadLabels())).toEqual(new Set(['Émile']));
  });

  test('can correct the case of the name', async () => {
    const { database, recordingId, loadLabels } = await setUpTranscript();
    await renameSpeaker(database, recordingId, 'Speaker 1', 'ana');

    await renameSpeaker(database, recordingId, 'ana', 'Ana');

    expect(await loadLabels()).toContain('Ana');
  });

  test('removes the link to the voiceprint that gave the old name', async () => {
    const { database, recordingId, loadSegments } = await setUpTranscript([
      { ...FAKE_SEGMENTS[0], speakerLabel: 'Ana', voiceprintId: 'voiceprint-of-ana' },
    ]);

    await renameSpeaker(database, recordingId, 'Ana', 'Bea');

    expect(await loadSegments()).toMatchObject([{ speakerLabel: 'Bea', voiceprintId: null }]);
  });
});
