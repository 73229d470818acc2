import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  assertDurationWithinLimit,
  createEmptyAudioError,
  createUnsupportedAudioError,
} from './audio-errors';
import { getInputArguments } from './ffmpeg-input';
import { PCM_BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from './pcm';

const MAX_ERROR_TEXT_LENGTH = 2_000;

/**
 * Yields the first audio stream of a file as blocks of mono 16-bit PCM at `SAMPLE_RATE_HZ`.
 * Leaving the loop early stops ffmpeg.
 */
export async function* decodeAudioFile(audioPath: string): AsyncGenerator<Buffer> {
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...getInputArguments(audioPath),
      ...['-map', '0:a:0', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)],
      ...['-flush_packets', '0', '-f', 's16le', 'pipe:1'],
    ],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  await once(ffmpeg, 'spawn');
  const closed = once(ffmpeg, 'close');
  let errorText = '';
  ffmpeg.stderr.setEncoding('utf8').on('data', (text: string) => {
    errorText = (errorText + text).slice(-MAX_ERROR_TEXT_LENGTH);
  });

  const outputBlocks: AsyncIterable<Buffer> = ffmpeg.stdout;
  let sampleCount = 0;
  let partialSample = Buffer.alloc(0);
  try {
    for await (const outputBlock of outputBlocks) {
      const bytes = Buffer.concat([partialSample, outputBlock]);
      const blockSampleCount = Math.floor(bytes.length / PCM_BYTES_PER_SAMPLE);
      partialSample = bytes.subarray(blockSampleCount * PCM_BYTES_PER_SAMPLE);
      sampleCount += blockSampleCount;
      assertDurationWithinLimit(Math.floor(sampleCount / SAMPLE_RATE_HZ));
      yield bytes.subarray(0, blockSampleCount * PCM_BYTES_PER_SAMPLE);
    }
    await closed;
  } finally {
    ffmpeg.kill('SIGKILL');
  }

  if (ffmpeg.exitCode !== 0) {
    const error = new Error(
      `ffmpeg exited with ${String(ffmpeg.signalCode ?? ffmpeg.exitCode)}: ${errorText}`,
    );
    // ffmpeg exits with 255 after it handles a termination signal.
    const wasTerminated = ffmpeg.exitCode === null || ffmpeg.exitCode === 255;
    throw wasTerminated ? error : createUnsupportedAudioError(error);
  }
  if (sampleCount === 0) {
    throw createEmptyAudioError();
  }
}
