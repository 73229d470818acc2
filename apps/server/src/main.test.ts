import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../../bench/server/api-client';
import { loadEnglishClips } from '../../../bench/speech/corpus';
import { getWordErrorRatePercent } from '../../../bench/speech/word-error-rate';
import { SHARED_MODEL_DIRECTORY } from '../../../dev/paths';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { type MailInbox, startMailInbox } from '../../../dev/server/mail-inbox';
import { startProductionProcess } from '../../../dev/server/production-process';
import { postJson } from '../../../dev/server/sign-in';
import { SHOULD_SKIP_SHARED_DATA_TESTS } from './test/shared-data';

const LISTENING_PREFIX = 'Server listening at ';

let inbox: MailInbox;
let emptyDirectory: string;
let environment: Record<string, string>;

beforeAll(async () => {
  const database = await createTemporaryDatabase();
  inbox = await startMailInbox();
  emptyDirectory = await mkdtemp(join(tmpdir(), 'earmark-main-'));
  environment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    AUTH_SECRET: 's'.repeat(32),
    MODEL_DIRECTORY: SHARED_MODEL_DIRECTORY,
    UPLOAD_DIRECTORY: join(emptyDirectory, 'uploads'),
    PORT: '0',
  };
  return () =>
    Promise.all([database.drop(), inbox.close(), rm(emptyDirectory, { recursive: true })]);
});

function startProcess(entryName: 'main' | 'worker', overrides: Record<string, string> = {}) {
  const productionProcess = startProductionProcess(entryName, { ...environment, ...overrides });
  onTestFinished(() => void productionProcess.child.kill('SIGKILL'));
  return productionProcess;
}

async function signInByMail(serverUrl: string, email = 'ana@example.com') {
  await postJson(`${serverUrl}/auth/code`, { email });
  const code = inbox.getLatestCode(email);
  const { token } = await (await postJson(`${serverUrl}/auth/verify`, { email, code })).json();
  return createApiClient(serverUrl, token);
}

test('refuses to start without the models, in one line', async () => {
  const server = startProcess('main', { MODEL_DIRECTORY: emptyDirectory });

  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^Run "npm run models:download".*\n$/),
  });
});

describe.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)('with the models', () => {
  test('an API and a separate worker migrate, transcribe real speech and shut down', async () => {
    const server = startProcess('main', { RUN_WORKER: 'false' });
    const worker = startProcess('worker');
    const listeningMessage = await server.waitForLogMessage(LISTENING_PREFIX);
    const client = await signInByMail(listeningMessage.slice(LISTENING_PREFIX.length));
    const clip = loadEnglishClips().find(({ set }) => set === 'librispeech');
    expect.assert(clip);

    const { segments } = await client.transcribeFile(clip.audioPath);
    server.child.kill('SIGTERM');
    worker.child.kill('SIGTERM');

    const hypothesis = segments.map((segment) => segment.text).join(' ');
    expect(getWordErrorRatePercent([{ reference: clip.text, hypothesis }])).toBeLessThan(30);
    expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
    expect(await worker.waitForExit()).toMatchObject({ exitCode: 0 });
  });
});
