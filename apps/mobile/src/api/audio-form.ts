import type { AxiosInstance, AxiosResponse } from 'axios';

import type { FileReader } from '@/platform/file-store';
import { createId } from '@/storage/create-id';

/**
 * Posts `fields`, then all of `audio`, as multipart/form-data. The body is encoded here because
 * React Native's `FormData` accepts no bytes.
 */
export async function postAudioForm(
  client: AxiosInstance,
  path: string,
  fields: Record<string, string>,
  audio: FileReader,
): Promise<AxiosResponse<unknown>> {
  const boundary = createId();
  const partPrefix = `--${boundary}\r\nContent-Disposition: form-data;`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partPrefix} name="${name}"\r\n\r\n${value}\r\n`,
  );
  const audioPartHeader = `${partPrefix} name="audio"; filename="audio"\r\nContent-Type: application/octet-stream\r\n\r\n`;

  const encoder = new TextEncoder();
  const headerBytes = encoder.encode(fieldParts.join('') + audioPartHeader);
  const audioBytes = await audio.readRange(0, audio.sizeBytes);
  const trailerBytes = encoder.encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(headerBytes.length + audioBytes.length + trailerBytes.length);
  body.set(headerBytes);
  body.set(audioBytes, headerBytes.length);
  body.set(trailerBytes, headerBytes.length + audioBytes.length);
  return client.post(path, body.buffer, {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  });
}
