import { randomUUID } from 'node:crypto';

import type { JobState } from '@earmark/contract/jobs';
import { expect, vi } from 'vitest';

import type { TestAccount, TestServer } from './test-server';

const WAV_HEADER_BYTES = 44;
export const WAIT_OPTIONS = { timeout: 30_000, interval: 50 };

/** Returns a silent 8-bit mono WAV file. A low `sampleRateHz` keeps hours of audio small. */
export function createWavFile(durationSec = 1, sampleRateHz = 8_000): Buffer<ArrayBuffer> {
  const sampleCount = durationSec * sampleRateHz;
  const file = Buffer.alloc(WAV_HEADER_BYTES + sampleCount, 128);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz, 28);
  file.writeUInt16LE(1, 32);
  file.writeUInt16LE(8, 34);
  file.write('data', 36);
  file.writeUInt32LE(sampleCount, 40);
  return file;
}

export function createAudioForm(fields: Record<string, string>, audio = createWavFile()): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  form.append('audio', new Blob([audio]), 'recording.m4a');
  return form;
}

export function postTranscript(
  account: TestAccount,
  fields: Record<string, string> = {},
  audio = createWavFile(),
) {
  const form = createAudioForm({ recordingId: randomUUID(), language: 'en', ...fields }, audio);
  return account.request('POST', '/transcripts', form);
}

export async function submitJob(...parameters: Parameters<typeof postTranscript>): Promise<string> {
  const response = await postTranscript(...parameters);
  expect(response.statusCode, response.body).toBe(202);
  return response.json().jobId;
}

export function postVoiceprint(account: TestAccount, fields: Record<string, string> = {}) {
  const form = createAudioForm({ name: 'Ana', ...fields }, createWavFile(12));
  return account.request('POST', '/voiceprints', form);
}

export function waitForJobStatus(
  account: TestAccount,
  jobId: string,
  expectedStatus: JobState['status'],
): Promise<JobState> {
  return vi.waitFor(async () => {
    const job = (await account.request('GET', `/jobs/${jobId}`)).json();
    expect(job.status).toBe(expectedStatus);
    return job;
  }, WAIT_OPTIONS);
}

/** Returns a client of the tus endpoints, which need a real socket. */
export function createTusClient({ url }: TestServer, { token }: TestAccount) {
  const headers = { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0' };

  function postUpload(sizeBytes: number, extraHeaders: Record<string, string> = {}) {
    return fetch(`${url}/uploads`, {
      method: 'POST',
      headers: { ...headers, 'upload-length': String(sizeBytes), ...extraHeaders },
    });
  }

  async function createUpload(sizeBytes: number): Promise<string> {
    const response = await postUpload(sizeBytes);
    expect(response.status).toBe(201);
    return String(response.headers.get('location')).replace('/uploads/', '');
  }

  function getPatchHeaders(offset: number) {
    const contentType = 'application/offset+octet-stream';
    return { ...headers, 'content-type': contentType, 'upload-offset': String(offset) };
  }

  function appendBytes(uploadId: string, offset: number, body: Buffer<ArrayBuffer>) {
    const options = { method: 'PATCH', headers: getPatchHeaders(offset), body };
    return fetch(`${url}/uploads/${uploadId}`, options);
  }

  async function getOffset(uploadId: string): Promise<number> {
    const response = await fetch(`${url}/uploads/${uploadId}`, { method: 'HEAD', headers });
    expect(response.status).toBe(200);
    return Number(response.headers.get('upload-offset'));
  }

  async function uploadFile(file = createWavFile()): Promise<string> {
    const uploadId = await createUpload(file.length);
    expect((await appendBytes(uploadId, 0, file)).status).toBe(204);
    return uploadId;
  }

  return { postUpload, createUpload, getPatchHeaders, appendBytes, getOffset, uploadFile };
}
