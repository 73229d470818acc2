import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_WAVEFORM_PEAK } from '@earmark/contract/limits';

import { getWaveformPeaks } from '@/playback/playback-queries';
import type { Library } from '@/storage/library';
import { listAccountFileNames, openTestLibrary } from '@/test/test-library';

import { createFakeDocumentPicker } from '../../../../dev/mobile/fakes/fake-document-picker';
import { importDocument } from './import-document';
import { generateMedia, generateTone } from './test/audio-files';

const FORMAT_DIRECTORY = join(__dirname, '../../../../../shared/corpus/formats');
const MAX_ENCODER_PADDING_SEC = 0.1;
const testWithCorpus = process.env.CI || existsSync(FORMAT_DIRECTORY) ? test : test.skip;

async function importBytes(library: Library, name: string, bytes: Uint8Array, options = {}) {
  const picker = createFakeDocumentPicker(library.fileStore);
  picker.setNextSelection([{ name, bytes }]);
  const [document] = await picker.pickDocuments();
  return importDocument(library, document, { folderId: null, platform: 'ios', ...options });
}

/** Imports each corpus file under its name in upper case. */
async function importCorpus(platform: string) {
  const library = await openTestLibrary();
  const manifest = readFileSync(join(FORMAT_DIRECTORY, 'manifest.jsonl'), 'utf8');
  const entries = manifest
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return Promise.all(
    entries.map(async (entry) => {
      const bytes = readFileSync(join(FORMAT_DIRECTORY, entry.audio));
      return {
        entry,
        recording: await importBytes(library, entry.audio.toUpperCase(), bytes, { platform }),
      };
    }),
  );
}

testWithCorpus('imports every corpus format with its declared or decoded duration', async () => {
  const imports = await importCorpus('ios');

  const mismatches = imports.filter(({ entry, recording }) =>
    [entry.durationSeconds, entry.decodedDurationSeconds].every(
      (expectedSec) => Math.abs(recording.durationSec - expectedSec) > MAX_ENCODER_PADDING_SEC,
    ),
  );

  expect(imports).not.toHaveLength(0);
  expect(mismatches).toEqual([]);
});

testWithCorpus.each([
  ['ios', ['ogg-vorbis-stereo', 'opus-mono', 'webm-chrome-no-duration', 'wma-mono']],
  ['android', ['caf-aac', 'm4a-alac', 'wma-mono']],
])('marks the corpus formats that %s cannot play', async (platform, expectedIds) => {
  const imports = await importCorpus(platform);

  const unplayableImports = imports.filter(({ recording }) => !recording.isPlayable);

  expect(unplayableImports.map(({ entry }) => entry.id).sort()).toEqual(expectedIds);
});

test('stores the bytes unchanged', async () => {
  const library = await openTestLibrary();
  const bytes = generateTone('mp3');

  const recording = await importBytes(library, 'Talk.mp3', bytes);

  expect(readFileSync(library.fileStore.getUri(recording.filePath)).equals(bytes)).toBe(true);
});

test('remuxes ADTS to M4A, in which Android can seek', async () => {
  const library = await openTestLibrary();

  const { id } = await importBytes(library, 'Talk.aac', generateTone('adts'));

  expect(listAccountFileNames(library)).toEqual([`${id}.m4a`]);
});

test('keeps ADTS unchanged when a remux would drop its frames of a second format', async () => {
  const library = await openTestLibrary();
  const stereoBytes = generateMedia('sine=duration=2', ['-ac', '2', '-f', 'adts']);
  const bytes = Buffer.concat([generateTone('adts'), stereoBytes]);

  const recording = await importBytes(library, 'Talk.aac', bytes);

  expect(readFileSync(library.fileStore.getUri(recording.filePath)).equals(bytes)).toBe(true);
});

test('gives a WAV file a waveform', async () => {
  const library = await openTestLibrary();

  const { id } = await importBytes(library, 'Talk.wav', generateTone('wav'));

  expect(await getWaveformPeaks(library.database, id)).toContain(MAX_WAVEFORM_PEAK);
});

test('names the stored file by its content, not by the document name', async () => {
  const library = await openTestLibrary();

  const recording = await importBytes(library, '../Talk.wav', generateTone('mp3'));

  expect(recording.filePath).toBe(`${library.audioDirectory}/${recording.id}.mp3`);
});

test('refuses a file that is not audio and keeps no copy', async () => {
  const library = await openTestLibrary();

  await expect(importBytes(library, 'notes.mp3', Buffer.from('Agenda'))).rejects.toThrow(
    "isn't an audio file",
  );

  expect(listAccountFileNames(library)).toEqual([]);
});

test('keeps no copy when the row cannot be inserted', async () => {
  const library = await openTestLibrary();
  await library.close();

  await expect(importBytes(library, 'Talk.mp3', generateTone('mp3'))).rejects.toThrow();

  expect(listAccountFileNames(library)).toEqual([]);
});

test('says how much storage is missing', async () => {
  const library = await openTestLibrary();
  library.fileStore.setFreeSpaceBytes(30e6);

  await expect(importBytes(library, 'Talk.mp3', generateTone('mp3'))).rejects.toThrow(
    'Free up 20 MB',
  );
});

test('imports into All when the folder no longer exists', async () => {
  const library = await openTestLibrary();

  const recording = await importBytes(library, 'Talk.mp3', generateTone('mp3'), {
    folderId: 'deleted',
  });

  expect(recording.folderId).toBeNull();
});
