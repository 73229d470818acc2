import { join } from 'node:path';

import { expect, test } from 'vitest';

import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../apps/server/src/test/shared-data';
import { CORPUS_DIRECTORY } from '../dev/paths';
import { openSignedInPreview } from './browser';
import { pressButton } from './preview-page';

/** "Strong passwords don't have to be hard to remember." */
const CLIP_PATH = join(CORPUS_DIRECTORY, 'asr/common-voice/en_178693.opus');
const ENGLISH_PATTERN = /passwords don't have to be hard to remember\./;
const SPANISH_PATTERN = /contraseñas .*recordar\./;

test.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)(
  'real speech becomes English and Spanish lines, which Stop saves as the transcript',
  async () => {
    const page = await openSignedInPreview(CLIP_PATH);
    const findText = (pattern: RegExp) => page.getByText(pattern).filter({ visible: true }).first();

    await pressButton(page, 'New live translation');
    await findText(ENGLISH_PATTERN).waitFor();
    await findText(SPANISH_PATTERN).waitFor();
    await pressButton(page, 'Stop recording');
    await page.getByRole('tab', { name: 'Transcript' }).waitFor();

    expect(await findText(ENGLISH_PATTERN).innerText()).toMatch(/^Strong passwords/);
    expect(await findText(SPANISH_PATTERN).innerText()).toMatch(/^Las contraseñas/);
  },
);
