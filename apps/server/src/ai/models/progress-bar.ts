import { basename } from 'node:path';

import { SingleBar } from 'cli-progress';

import type { DownloadProgress } from './download-file';

/** Returns a progress bar on standard error, which prints periodic lines when not on a terminal. */
export function createProgressBar(): DownloadProgress {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% of {totalMegabytes} MB  {fileName}',
    noTTYOutput: true,
  });
  return {
    start(url, totalBytes) {
      const totalMegabytes = (totalBytes / 1e6).toFixed(1);
      bar.start(totalBytes, 0, { fileName: basename(url), totalMegabytes });
    },
    advance: (byteCount) => bar.increment(byteCount),
    stop: () => bar.stop(),
  };
}
