import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LIVE_BYTES_PER_MS } from '@earmark/contract/live';

import { probeAudioFile } from '@/files/probe-audio-file';
import { createTestStorage, writeTestFile } from '@/test/test-library';

import { convertLiveCapture, getJournalPath } from './live-audio-files';

const AAC_PATH = 'capture/audio.m4a';
const OUTPUT_STEM = 'audio/output';

async function createCapture({ aacDurationSec = 3, journalDurationSec = 3 } = {}) {
  const storage = createTestStorage();
  const journalBytes = Buffer.alloc(journalDurationSec * 1000 * LIVE_BYTES_PER_MS, 'journal');
  await writeTestFile(storage, getJournalPath('capture'), journalBytes);
  const aacUri = storage.fileStore.getUri(AAC_PATH);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    `sine=duration=${aacDurationSec}`,
    aacUri,
  ]);

  /** A killed encoder has written neither the size of its `mdat` box nor the `moov` box. */
  async function truncateAacFile(): Promise<void> {
    const bytes = readFileSync(aacUri);
    bytes.writeUInt32BE(0, bytes.indexOf('mdat') - 4);
    await writeTestFile(storage, AAC_PATH, bytes.subarray(0, bytes.indexOf('moov') - 4));
  }

  return { ...storage, journalBytes, truncateAacFile };
}

test('saves the AAC file when it is complete', async () => {
  const { fileStore } = await createCapture();

  const { path, durationSec } = await convertLiveCapture(fileStore, 'capture', OUTPUT_STEM);

  expect(durationSec).toBeCloseTo(3, 0);
  expect(await probeAudioFile(fileStore, path)).toMatchObject({ extension: 'm4a' });
});

test('saves every sample of the journal as WAV after a kill', async () => {
  const { fileStore, journalBytes, truncateAacFile } = await createCapture();
  await truncateAacFile();

  const { path } = await convertLiveCapture(fileStore, 'capture', OUTPUT_STEM);

  const decodeArguments = [
    '-v',
    'error',
    '-i',
    fileStore.getUri(path),
    '-ar',
    '16000',
    '-ac',
    '1',
    '-f',
    's16le',
    '-',
  ];
  expect(execFileSync('ffmpeg', decodeArguments).equals(journalBytes)).toBe(true);
});

test('saves the journal when the AAC file ends early', async () => {
  const { fileStore } = await createCapture({ aacDurationSec: 1, journalDurationSec: 40 });

  const { path } = await convertLiveCapture(fileStore, 'capture', OUTPUT_STEM);

  expect(await probeAudioFile(fileStore, path)).toMatchObject({
    extension: 'wav',
    durationSec: 40,
  });
});

test('refuses to fill the disk with the WAV file', async () => {
  const { fileStore, truncateAacFile } = await createCapture();
  await truncateAacFile();
  fileStore.setFreeSpaceBytes(50e6);

  await expect(convertLiveCapture(fileStore, 'capture', OUTPUT_STEM)).rejects.toThrow(
    'Not enough storage',
  );
});

test('reports no audio for a missing directory', async () => {
  expect(
    await convertLiveCapture(createTestStorage().fileStore, 'missing', OUTPUT_STEM),
  ).toBeNull();
});

test('leaves one output file when it is repeated', async () => {
  const { fileStore } = await createCapture();
  await convertLiveCapture(fileStore, 'capture', OUTPUT_STEM);

  const { path } = await convertLiveCapture(fileStore, 'capture', OUTPUT_STEM);

  expect(await fileStore.listFiles('audio')).toEqual([path]);
});
