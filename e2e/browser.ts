import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';

import { openPreview, signIn } from './preview-page';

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

/** Signs in to the preview in a Chromium whose microphone plays `microphoneAudioPath` in a loop. */
export async function openSignedInPreview(microphoneAudioPath: string): Promise<Page> {
  const apiUrl = inject('apiUrl');
  const page = await openPreview({ previewUrl: inject('previewUrl'), apiUrl }, [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${convertToWav(microphoneAudioPath)}`,
  ]);
  onTestFinished(() => page.context().close());
  await signIn(page, apiUrl);
  return page;
}
