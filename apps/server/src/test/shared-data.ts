import { existsSync } from 'node:fs';

import { CORPUS_DIRECTORY, SHARED_MODEL_DIRECTORY } from '../../../../dev/paths';

/** Tests that need the models or the corpus are skipped without them, and required in CI. */
export const SHOULD_SKIP_SHARED_DATA_TESTS =
  !process.env.CI && !(existsSync(SHARED_MODEL_DIRECTORY) && existsSync(CORPUS_DIRECTORY));
