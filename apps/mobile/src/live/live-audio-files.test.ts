import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LIVE_BYTES_PER_MS } from '@earmark/contract/live';

import { probeAudioFile } from '@/files/probe-audio-file';
import { createTestStorage, writeTestFile } from '@/test/test-library';

import { finishLiveAudio, getJournalPath } from './live-audio-files';

const AAC_PATH = 'capture/audio.m4a';
const OUTPUT_PATH = 'output';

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

  const durationSec = await finishLiveAudio(fileStore, 'capture', OUTPUT_PATH);

  expect(durationSec).toBeCloseTo(3, 0);
  expect(await probeAudioFile(fileStore, OUTPUT_PATH)).toMatchObject({ extension: 'm4a' });
});

test('saves every sample of the journal as WAV after a kill', async () => {
  const { fileStore, journalBytes, truncateAacFile } = await createCapture();
  await truncateAacFile();

  await finishLiveAudio(fileStore, 'capture', OUTPUT_PATH);

  const decodeArguments = [
    '-v',
    'error',
    '-i',
    fileStore.getUri(OUTPUT_PATH),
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

  await finishLiveAudio(fileStore, 'capture', OUTPUT_PATH);

  expect(await probeAudioFile(fileStore, OUTPUT_PATH)).toMatchObject({
    extension: 'wav',
    durationSec: 40,
  });
});

test('refuses to fill the disk with the WAV file', async () => {
  const { fileStore, truncateAacFile } = await createCapture();
  await truncateAacFile();
  fileStore.setFreeSpaceBytes(50e6);

  await expect(finishLiveAudio(fileStore, 'capture', OUTPUT_PATH)).rejects.toThrow('free space');
});

test('reports no audio for a missing directory', async () => {
  expect(await finishLiveAudio(createTestStorage().fileStore, 'missing', OUTPUT_PATH)).toBe(0);
});
