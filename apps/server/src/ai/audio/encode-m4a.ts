import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { SAMPLE_RATE_HZ } from './pcm';
import { runInTemporaryDirectory } from './temporary-directory';

const BIT_RATE = 32_000;

const executeFile = promisify(execFile);

/** Returns `samples` as AAC in an M4A file. ffmpeg needs a seekable output to write one. */
export function encodeM4a(samples: Float32Array): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const inputPath = join(directory, 'input.pcm');
    const outputPath = join(directory, 'output.m4a');
    await writeFile(inputPath, samples);
    await executeFile('ffmpeg', [
      ...['-loglevel', 'error', '-nostdin'],
      ...['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-i', inputPath],
      ...['-codec:a', 'aac', '-aac_coder', 'fast', '-b:a', String(BIT_RATE), outputPath],
    ]);
    return readFile(outputPath);
  });
}
