import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../apps/server/src/test/shared-data';
import { CORPUS_DIRECTORY } from '../dev/paths';
import { openSignedInPreview } from './browser';
import { pressButton } from './preview-page';

const MIN_RECOGNISED_WORD_FRACTION = 0.6;

function findSpokenClip() {
  return readFileSync(join(CORPUS_DIRECTORY, 'asr/manifest.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .find((clip) => clip.set === 'librispeech' && clip.durationSeconds > 6);
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

test.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)(
  'speech recorded after sign-in becomes a transcript that survives a reload',
  async () => {
    const clip = findSpokenClip();
    const page = await openSignedInPreview(join(CORPUS_DIRECTORY, 'asr', clip.audio));

    await pressButton(page, 'Record');
    await page.getByRole('button', { name: 'Pause recording', disabled: false }).waitFor();
    await page.waitForTimeout((clip.durationSeconds + 2) * 1000);
    await pressButton(page, 'Stop recording');
    await pressButton(page, 'Transcribe');
    const segments = page.getByRole('button', { name: /^Speaker 1, \d/ });
    await segments.first().waitFor();
    await page.reload();
    await segments.first().waitFor();

    const displayedWords = new Set(splitWords((await segments.allInnerTexts()).join(' ')));
    const expectedWords = splitWords(clip.text);
    const recognisedWords = expectedWords.filter((word) => displayedWords.has(word));
    expect(recognisedWords.length / expectedWords.length).toBeGreaterThan(
      MIN_RECOGNISED_WORD_FRACTION,
    );
  },
);
