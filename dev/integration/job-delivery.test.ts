import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SourceTranscript } from '@earmark/contract/segments';
import { startTestServer, type TestServer } from '@earmark/server/test/test-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { moveToRecycleBin } from '@/files/recycle-bin';
import { getRecording } from '@/storage/recording-rows';
import { serverResources } from '@/storage/schema/jobs';
import { saveVocabularyTerm } from '@/vocabulary/vocabulary-rows';
import { addVoiceprint, deleteVoiceprint, listVoiceprints } from '@/voiceprints/voiceprint-library';
import { requestVoiceprintSync, VOICEPRINT_SYNC_SUBJECT_ID } from '@/voiceprints/voiceprint-sync';

import { signIn } from '../server/sign-in';
import { STAND_IN_LINES } from '../server/stand-in-speech';
import { type HeadlessApp, startHeadlessApp } from './headless-app';
import { writeNoiseFile } from './noise-file';
import { type LinkOptions, startUnreliableProxy } from './unreliable-proxy';

const SMALL_SIZE_BYTES = 1_200_000;
const LARGE_SIZE_BYTES = 8_000_000;
const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
const { signal } = new AbortController();

let server: TestServer;
let audioDirectory: string;

function getAudioPath(name: 'small' | 'large' | 'invalid'): string {
  return join(audioDirectory, `${name}.wav`);
}

beforeAll(async () => {
  audioDirectory = await mkdtemp(join(tmpdir(), 'earmark-audio-'));
  await writeNoiseFile(getAudioPath('small'), SMALL_SIZE_BYTES);
  await writeNoiseFile(getAudioPath('large'), LARGE_SIZE_BYTES);
  server = await startTestServer();
});

afterAll(async () => {
  await server.close();
  await rm(audioDirectory, { recursive: true });
});

async function startApp(link: LinkOptions = {}, existingToken?: string) {
  const token = existingToken ?? (await signIn(server.url)).token;
  const proxy = await startUnreliableProxy(server.url, link);
  onTestFinished(proxy.close);
  const app = await startHeadlessApp(proxy.url, token);
  onTestFinished(app.close);
  return { app, token, statistics: proxy.statistics };
}

async function waitForRelease({ library }: HeadlessApp) {
  await expect.poll(async () => library.database.$count(serverResources), WAIT_OPTIONS).toBe(0);
}

describe('transcription', () => {
  test.each(['small', 'large'] as const)('stores the transcript of a %s file', async (name) => {
    const { app } = await startApp();
    await saveVocabularyTerm(app.library.database, 'Zoë "Z" O\'Neil');

    const segments = await app.waitForTranscript(await app.queueTranscription(getAudioPath(name)));

    expect(segments.map(({ text }) => text)).toEqual(STAND_IN_LINES);
  });

  test('erases the result from the server once it is stored', async () => {
    const { app } = await startApp();
    const submitTranscription = vi.spyOn(app.aiEngine, 'submitTranscription');

    await app.waitForTranscript(await app.queueTranscription(getAudioPath('small')));
    await waitForRelease(app);

    const { jobId } = await submitTranscription.mock.results[0].value;
    await expect(app.aiEngine.getJob(jobId, signal)).rejects.toThrow('not_found');
  });

  test('refuses a language that the server does not offer', async () => {
    const { app } = await startApp();

    const recordingId = await app.queueTranscription(getAudioPath('small'), 'ja');

    await expect(app.waitForTranscript(recordingId)).rejects.toThrow(
      "can't transcribe that language",
    );
  });

  test.each([
    ['an empty file', '', /no audio|empty/i],
    ['a file that is not audio', 'Shopping list', /audio/i],
  ])('fails with the reason for %s', async (_, content, expectedMessage) => {
    const { app } = await startApp();
    await writeFile(getAudioPath('invalid'), content);

    const recordingId = await app.queueTranscription(getAudioPath('invalid'));

    await expect(app.waitForTranscript(recordingId)).rejects.toThrow(expectedMessage);
  });
});

describe('uploads over a poor link', () => {
  test('resumes from the last byte after each dropped connection', async () => {
    const { app, statistics } = await startApp({ uploadBytesPerSec: 8e6, dropIntervalBytes: 1e6 });

    const recordingId = await app.queueTranscription(getAudioPath('large'));
    await app.waitForTranscript(recordingId);

    expect(statistics.dropCount).toBeGreaterThanOrEqual(8);
    expect(statistics.uploadedBytes).toBeLessThan(LARGE_SIZE_BYTES * 1.5);
    const recording = await getRecording(app.library.database, recordingId);
    expect(recording?.durationSec).toBeCloseTo(83.33, 1);
  });

  test('delivers a small file over a link that drops before one request can finish', async () => {
    const { app } = await startApp({ uploadBytesPerSec: 4e6, dropIntervalBytes: 500_000 });

    const segments = await app.waitForTranscript(
      await app.queueTranscription(getAudioPath('small')),
    );

    expect(segments).toHaveLength(STAND_IN_LINES.length);
  });

  test('resumes the same upload after the queue restarts', async () => {
    const { app, statistics } = await startApp({ uploadBytesPerSec: 6e6 });
    const recordingId = await app.queueTranscription(getAudioPath('large'));
    await vi.waitUntil(() => statistics.uploadedBytes > LARGE_SIZE_BYTES / 2, WAIT_OPTIONS);

    app.queue.stop();
    app.queue.start();
    await app.waitForTranscript(recordingId);

    expect(statistics.uploadedBytes).toBeLessThan(LARGE_SIZE_BYTES * 1.5);
  });

  test('erases the partial upload of a recording that is deleted', async () => {
    const { app, token, statistics } = await startApp({ uploadBytesPerSec: 1e6 });
    const recordingId = await app.queueTranscription(getAudioPath('large'));
    await vi.waitUntil(() => statistics.uploadedBytes > 100_000, WAIT_OPTIONS);
    const [upload] = await app.library.database.select().from(serverResources);

    await moveToRecycleBin(app.library.database, [recordingId], new Date());
    await waitForRelease(app);

    const headers = { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0' };
    const response = await fetch(`${server.url}/uploads/${upload.id}`, { method: 'HEAD', headers });
    expect(response.status).toBe(404);
  });
});

describe('voiceprints', () => {
  async function enrolSpeaker(app: HeadlessApp, name: string) {
    const samplePath = await app.importFile(getAudioPath('small'));
    return addVoiceprint(app.library, app.aiEngine, { name, samplePath, sampleSec: 12.5 });
  }

  test('lists the voiceprints of the account after a reinstall', async () => {
    const { app, token } = await startApp();
    const { id } = await enrolSpeaker(app, 'Zoë 王');
    const { app: reinstalledApp } = await startApp({}, token);

    await requestVoiceprintSync(reinstalledApp.library.database);
    await reinstalledApp.waitForJob('voiceprintSync', VOICEPRINT_SYNC_SUBJECT_ID);

    expect(await listVoiceprints(reinstalledApp.library.database)).toMatchObject([
      { id, name: 'Zoë 王', isEnrolled: true },
    ]);
  });

  test('deletes a voiceprint on the server', async () => {
    const { app } = await startApp();

    await deleteVoiceprint(app.library, await enrolSpeaker(app, 'Ana'));
    await app.waitForJob('voiceprintSync', VOICEPRINT_SYNC_SUBJECT_ID);

    expect(await app.aiEngine.listVoiceprints()).toEqual([]);
  });
});

describe('text generation', () => {
  let app: HeadlessApp;
  let transcript: SourceTranscript;

  beforeAll(async () => {
    app = await startHeadlessApp(server.url, (await signIn(server.url)).token);
    const segments = await app.waitForTranscript(
      await app.queueTranscription(getAudioPath('small')),
    );
    transcript = { language: 'en', segments };
    return app.close;
  });

  test("reports the server's languages", async () => {
    expect(await app.aiEngine.getCapabilities()).toMatchObject({ transcriptionLanguages: ['en'] });
  });

  test('returns a summary with its action item', async () => {
    const summary = await app.aiEngine.generateSummary(
      { ...transcript, template: 'meeting' },
      signal,
    );

    expect(summary).toHaveProperty(
      'actionItems',
      expect.arrayContaining([
        expect.objectContaining({ text: expect.stringContaining('revised launch plan') }),
      ]),
    );
  });

  test('returns a mind map under the title', async () => {
    const mindMap = await app.aiEngine.generateMindMap({ ...transcript, title: 'Launch' }, signal);

    expect(mindMap).toHaveProperty('nodes.0.label', 'Launch');
  });

  test('returns an outline', async () => {
    expect(await app.aiEngine.generateOutline(transcript, signal)).toHaveProperty('chapters');
  });

  test('returns an answer that cites a segment', async () => {
    const { segments } = transcript;
    const question = 'What did the beta testers like?';

    const answer = await app.aiEngine.answerQuestion({ question, segments }, signal);

    expect(answer).toHaveProperty('references.0.segmentId', segments[2].id);
  });
});
