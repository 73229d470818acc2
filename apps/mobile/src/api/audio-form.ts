import type { AxiosInstance, AxiosResponse } from 'axios';

import { concatBytes } from '@/platform/bytes';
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
  const body = concatBytes(
    encoder.encode(fieldParts.join('') + audioPartHeader),
    await audio.readRange(0, audio.sizeBytes),
    encoder.encode(`\r\n--${boundary}--\r\n`),
  );
  return client.post(path, body.buffer, {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  });
}
