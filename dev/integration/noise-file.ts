import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The data rate of ffmpeg's default WAV: 48 kHz, 16-bit mono. */
const WAV_BYTES_PER_SEC = 96_000;

/** Writes a WAV file of white noise with about `sizeBytes` to `outputPath`. */
export async function writeNoiseFile(outputPath: string, sizeBytes: number): Promise<void> {
  const source = `anoisesrc=duration=${sizeBytes / WAV_BYTES_PER_SEC}:seed=1`;
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, outputPath]);
}
