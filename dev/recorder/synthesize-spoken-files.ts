// Regenerates audio/. The files are committed because not every ffmpeg build has the `flite` filter.
import { execFileSync } from 'node:child_process';

import { getSpokenFilePath, SPOKEN_FILES, type SpokenLine } from './spoken-files';

const PAUSE_SEC = 1.5;

function buildFilterGraph(lines: SpokenLine[]): string {
  const sources = lines.map(
    ({ voice, text }, index) =>
      `flite=voice=${voice}:text='${text}',apad=pad_dur=${PAUSE_SEC}[line${index}]`,
  );
  const labels = lines.map((_, index) => `[line${index}]`).join('');
  return [...sources, `${labels}concat=n=${lines.length}:v=0:a=1`].join(';');
}

for (const { name, lines } of SPOKEN_FILES) {
  const inputArguments = ['-y', '-v', 'error', '-filter_complex', buildFilterGraph(lines)];
  const outputArguments = ['-b:a', '32k', '-bitexact', '-f', 'mp3', getSpokenFilePath(name)];
  execFileSync('ffmpeg', [...inputArguments, ...outputArguments], { stdio: 'inherit' });
}
