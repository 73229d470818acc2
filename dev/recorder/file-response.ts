import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

import parseRange from 'range-parser';

import type { StandInFile } from './stand-in-device';

const CHUNK_SIZE_BYTES = 256 * 1024;

function* generateChunks(file: StandInFile, startOffset: number, endOffset: number) {
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    yield file.readRange(offset, Math.min(CHUNK_SIZE_BYTES, endOffset - offset));
  }
}

export function sendFile(
  response: ServerResponse,
  file: StandInFile | undefined,
  rangeHeader?: string,
): void {
  if (!file) {
    response.writeHead(404).end();
    return;
  }
  const ranges = parseRange(file.sizeBytes, rangeHeader ?? 'bytes=0-');
  const range = typeof ranges === 'number' ? undefined : ranges[0];
  if (!range) {
    response.writeHead(416).end();
    return;
  }
  if (rangeHeader !== undefined) {
    response.statusCode = 206;
    response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  response.setHeader('Content-Type', 'application/octet-stream');
  response.setHeader('Content-Length', range.end + 1 - range.start);
  Readable.from(generateChunks(file, range.start, range.end + 1)).pipe(response);
}
