import { readFile, writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { probeAudioFile } from './probe-audio-file';
import { createAudioFile, synthesizeAudioFile, writeTestFile } from './test/audio-files';

test('takes the format from the bytes when the extension is wrong', async () => {
  const flacBytes = await readFile(await synthesizeAudioFile('sine=duration=2', 'audio.flac'));

  expect(await probeAudioFile(await writeTestFile(flacBytes, '-a b:c%d.wav'))).toEqual({
    durationSec: 2,
  });
});

test('measures a file that declares no duration', async () => {
  const path = await createAudioFile(
    ['-f', 'lavfi', '-i', 'sine=duration=3', '-live', '1'],
    'live.webm',
  );

  expect((await probeAudioFile(path)).durationSec).toBeCloseTo(3, 0);
});

test('rejects a file of zero bytes', async () => {
  await expect(probeAudioFile(await writeTestFile(''))).rejects.toMatchObject({
    code: 'empty_audio',
  });
});

test('rejects a header without samples', async () => {
  const path = await createAudioFile(['-f', 'lavfi', '-i', 'sine', '-frames:a', '0']);

  await expect(probeAudioFile(path)).rejects.toMatchObject({ code: 'empty_audio' });
});

test('rejects text', async () => {
  const path = await writeTestFile('Meeting notes\n'.repeat(100));

  await expect(probeAudioFile(path)).rejects.toMatchObject({ code: 'unsupported_audio' });
});

test('rejects a video without sound', async () => {
  const path = await synthesizeAudioFile('color=size=16x16:duration=1', 'video.avi');

  await expect(probeAudioFile(path)).rejects.toMatchObject({ code: 'unsupported_audio' });
});

test.each([
  ['concat script', 'ffconcat version 1.0\nfile other.mp3\n'],
  ['HLS playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp3\n#EXT-X-ENDLIST\n'],
])('rejects a %s that names another file', async (_, playlist) => {
  const otherPath = await synthesizeAudioFile('sine=duration=1', 'other.mp3');
  const playlistPath = `${otherPath}.m3u8`;
  await writeFile(playlistPath, playlist);

  await expect(probeAudioFile(playlistPath)).rejects.toMatchObject({ code: 'unsupported_audio' });
});

test('rejects nine hours of audio', async () => {
  const path = await synthesizeAudioFile(`anullsrc=sample_rate=10:duration=${9 * 3600}`);

  await expect(probeAudioFile(path)).rejects.toMatchObject({ code: 'audio_too_long' });
});
