import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { isFileValid } from './verify-models';

/** Reports a failed or corrupt download; its message names the URL and the cause. */
export class ModelDownloadError extends Error {}

export interface DownloadProgress {
  /** `totalBytes` is 0 if the server does not state the size. */
  start(url: string, totalBytes: number): void;
  advance(byteCount: number): void;
  stop(): void;
}

interface Download {
  url: string;
  outputPath: string;
  sha256?: string;
}

async function saveResponse({ url, outputPath }: Download, progress: DownloadProgress) {
  const response = await fetch(url);
  if (!response.ok || !response.body) {
    throw new Error(`HTTP status ${response.status}`);
  }
  async function* reportProgress(chunks: AsyncIterable<Uint8Array>) {
    for await (const chunk of chunks) {
      progress.advance(chunk.length);
      yield chunk;
    }
  }
  progress.start(url, Number(response.headers.get('content-length')));
  try {
    await pipeline(reportProgress(response.body), createWriteStream(outputPath));
  } finally {
    progress.stop();
  }
}

export async function downloadFile(download: Download, progress: DownloadProgress): Promise<void> {
  const { url, outputPath, sha256 } = download;
  try {
    await saveResponse(download, progress);
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the reason as its cause.
    const reason = error instanceof Error ? (error.cause ?? error) : error;
    throw new ModelDownloadError(`Cannot download ${url}: ${String(reason)}`, { cause: error });
  }
  if (!(await isFileValid(outputPath, sha256))) {
    throw new ModelDownloadError(`The SHA-256 checksum of ${url} is not the expected one`);
  }
}
