import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { SAMPLE_RATE_HZ } from './pcm';
import { openUnlinkedFile } from './unlinked-file';

const BIT_RATE = 32_000;

/** Returns `samples` as AAC in an M4A file. */
export async function encodeM4a(samples: Float32Array): Promise<Buffer> {
  // ffmpeg seeks while it writes an M4A file, so its standard output cannot be a pipe.
  const outputFile = await openUnlinkedFile();
  try {
    const ffmpeg = spawn(
      'ffmpeg',
      [
        ...['-loglevel', 'error'],
        ...['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-i', 'pipe:0'],
        ...['-codec:a', 'aac', '-aac_coder', 'fast', '-b:a', String(BIT_RATE)],
        ...['-f', 'ipod', '-y', '/dev/stdout'],
      ],
      { stdio: ['pipe', outputFile.fd, 'inherit'] },
    );
    const inputBytes = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
    await Promise.all([
      once(ffmpeg, 'close'),
      ffmpeg.stdin && pipeline([inputBytes], ffmpeg.stdin),
    ]);
    if (ffmpeg.exitCode !== 0) {
      throw new Error(`ffmpeg exited with ${String(ffmpeg.signalCode ?? ffmpeg.exitCode)}`);
    }
    return await buffer(outputFile.createReadStream({ start: 0 }));
  } finally {
    await outputFile.close();
  }
}
