import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Page } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';

import { findChromiumPath } from '../dev/prerequisites';

const PHONE_VIEWPORT = { width: 393, height: 852 };
const STEP_TIMEOUT_MS = 120_000;

function convertToWav(audioPath: string): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'earmark-e2e-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  const wavPath = join(outputDirectory, 'microphone.wav');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    audioPath,
    '-af',
    'adelay=1000,apad=pad_dur=2',
    wavPath,
  ]);
  return wavPath;
}

/** Opens the preview in a Chromium whose microphone plays `microphoneAudioPath` in a loop. */
export async function openPreview(microphoneAudioPath: string): Promise<Page> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${convertToWav(microphoneAudioPath)}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, permissions: ['microphone'] });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(inject('previewUrl'));
  return page;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Signs in to a new account with the code that the server mailed. */
export async function signIn(page: Page): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();

  const response = await fetch(`${inject('apiUrl')}/dev/inbox?${new URLSearchParams({ email })}`);
  await codeInput.fill((await response.json()).code);
  await page.getByText('No recordings yet').waitFor();
}
