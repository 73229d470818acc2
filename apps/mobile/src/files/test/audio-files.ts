import { execFileSync } from 'node:child_process';

/** Returns the output of ffmpeg for a lavfi `source`, such as `sine=duration=2`. */
export function generateMedia(source: string, outputArguments: string[]): Buffer {
  return execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    source,
    ...outputArguments,
    '-',
  ]);
}

/** Returns a two-second tone in the ffmpeg format `formatName`. */
export function generateTone(formatName: string): Buffer {
  return generateMedia('sine=duration=2', ['-f', formatName]);
}
