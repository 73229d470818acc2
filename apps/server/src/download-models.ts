import { parseArgs } from 'node:util';

import { MODEL_PACKAGES, type ModelPackage } from './ai/models/catalog';
import { ModelDownloadError } from './ai/models/download-file';
import { installModels } from './ai/models/install-models';
import { createProgressBar } from './ai/models/progress-bar';
import { listExpectedPackages } from './ai/models/verify-models';
import { ConfigurationError, readModelDirectory } from './configuration';
import { runEntryPoint } from './lifecycle/run-entry-point';

function findLanguagePackages(language: string): ModelPackage[] {
  const modelPackages = MODEL_PACKAGES.filter(({ languages }) => languages.includes(language));
  if (modelPackages.length === 0) {
    const knownLanguages = new Set(MODEL_PACKAGES.flatMap(({ languages }) => languages).toSorted());
    throw new ConfigurationError(
      `--languages: no model exists for "${language}"; expected any of ${[...knownLanguages].join(', ')}`,
    );
  }
  return modelPackages;
}

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { languages: { type: 'string', default: '' } } });
  const languages = values.languages.toLowerCase().match(/[^\s,]+/g) ?? [];
  const modelDirectory = readModelDirectory(process.env);
  const modelPackages = new Set([
    ...listExpectedPackages(modelDirectory),
    ...languages.flatMap(findLanguagePackages),
  ]);

  try {
    await installModels(modelDirectory, [...modelPackages], createProgressBar());
  } catch (error) {
    throw error instanceof ModelDownloadError ? new ConfigurationError(error.message) : error;
  }
  console.log(`${modelPackages.size} models are installed and verified in ${modelDirectory}`);
});
