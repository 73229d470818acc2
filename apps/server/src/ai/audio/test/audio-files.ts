import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

/** Returns a path in a new directory that is removed when the running test ends. */
async function createTestPath(fileName: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'earmark-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, fileName);
}

export async function writeTestFile(
  content: string | Buffer,
  fileName = 'upload',
): Promise<string> {
  const path = await createTestPath(fileName);
  await writeFile(path, content);
  return path;
}

/** Runs ffmpeg with `ffmpegArguments`, and returns the path of its output. */
export async function createAudioFile(
  ffmpegArguments: string[],
  fileName = 'audio.wav',
): Promise<string> {
  const path = await createTestPath(fileName);
  await promisify(execFile)('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments, path]);
  return path;
}

/** `source` is an ffmpeg source filter such as `sine=duration=1`. */
export function synthesizeAudioFile(source: string, fileName?: string): Promise<string> {
  return createAudioFile(['-f', 'lavfi', '-i', source], fileName);
}
