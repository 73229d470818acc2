import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ModelDownloadError } from '@earmark/server/ai/models/download-file';
import { installModels } from '@earmark/server/ai/models/install-models';
import { createProgressBar } from '@earmark/server/ai/models/progress-bar';
import { listExpectedPackages } from '@earmark/server/ai/models/verify-models';

import { DATA_DIRECTORY, SHARED_MODEL_DIRECTORY } from '../paths';

/** Returns a directory with the models, downloading them if needed, or undefined if that fails. */
export async function prepareModelDirectory(): Promise<string | undefined> {
  if (!process.env.MODEL_DIRECTORY && existsSync(SHARED_MODEL_DIRECTORY)) {
    return SHARED_MODEL_DIRECTORY;
  }
  const modelDirectory = process.env.MODEL_DIRECTORY || join(DATA_DIRECTORY, 'models');
  try {
    await installModels(modelDirectory, listExpectedPackages(modelDirectory), createProgressBar());
    return modelDirectory;
  } catch (error) {
    if (!(error instanceof ModelDownloadError)) {
      throw error;
    }
    console.warn(error.message);
    console.warn(
      'Using stand-in speech: transcripts are canned text. Restart online to download the models.',
    );
    return undefined;
  }
}
