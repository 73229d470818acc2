import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { MAX_TRANSCRIPTION_DURATION_SEC } from '@earmark/contract/limits';
import { z } from 'zod';

import {
  assertDurationWithinLimit,
  createEmptyAudioError,
  createUnsupportedAudioError,
} from './audio-errors';
import { getInputArguments } from './ffmpeg-input';

const PROBE_TIMEOUT_MS = 25_000;

const probeOutputSchema = z.object({
  streams: z.array(z.object({ nb_read_packets: z.coerce.number().default(0) })),
  format: z.object({ duration: z.coerce.number().optional() }),
});

const executeFile = promisify(execFile);

async function inspectFile(
  program: 'ffprobe' | 'ffmpeg',
  audioPath: string,
  outputArguments: string[],
): Promise<string> {
  try {
    const { stdout } = await executeFile(
      program,
      [...getInputArguments(audioPath), ...outputArguments],
      { timeout: PROBE_TIMEOUT_MS, killSignal: 'SIGKILL' },
    );
    return stdout;
  } catch (error) {
    // Only an exit code is a verdict on the file; a missing program or a timeout can be retried.
    const hasExitCode = error instanceof Error && 'code' in error && typeof error.code === 'number';
    throw hasExitCode ? createUnsupportedAudioError(error) : error;
  }
}

/** Reads packet timestamps without decoding, and stops just past the duration limit. */
async function measureDurationSec(audioPath: string): Promise<number> {
  const progressText = await inspectFile('ffmpeg', audioPath, [
    ...['-nostdin', '-map', '0:a:0', '-codec', 'copy'],
    ...['-t', String(MAX_TRANSCRIPTION_DURATION_SEC + 60)],
    ...['-progress', 'pipe:1', '-f', 'null', '-'],
  ]);
  const lastMatch = [...progressText.matchAll(/^out_time_us=(\d+)$/gm)].at(-1);
  return Number(lastMatch?.[1] ?? 0) / 1e6;
}

/**
 * Returns the approximate duration of a file without decoding it. Throws `AudioRejectedError` if
 * the file is empty, is not plain audio or video, or exceeds the duration limit.
 */
export async function probeAudioFile(audioPath: string): Promise<{ durationSec: number }> {
  if ((await stat(audioPath)).size === 0) {
    throw createEmptyAudioError();
  }
  const probeText = await inspectFile('ffprobe', audioPath, [
    ...['-select_streams', 'a:0', '-count_packets', '-read_intervals', '%+#1'],
    ...['-show_entries', 'stream=nb_read_packets:format=duration', '-print_format', 'json'],
  ]);
  const { streams, format } = probeOutputSchema.parse(JSON.parse(probeText));
  if (!streams[0]) {
    throw createUnsupportedAudioError();
  }
  if (streams[0].nb_read_packets === 0) {
    throw createEmptyAudioError();
  }
  if (format.duration !== undefined && format.duration <= MAX_TRANSCRIPTION_DURATION_SEC) {
    return { durationSec: format.duration };
  }

  // The duration of a headerless file (ADTS, some MP3) is extrapolated from its first frames and
  // can be several times too long, so it is not grounds for a refusal.
  const durationSec = await measureDurationSec(audioPath);
  assertDurationWithinLimit(durationSec);
  return { durationSec };
}
