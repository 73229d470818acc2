import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '..');
/** Holds downloaded models and development uploads; ignored by git. */
export const DATA_DIRECTORY = resolve(PROJECT_DIRECTORY, '.data');
export const SHARED_MODEL_DIRECTORY = resolve(PROJECT_DIRECTORY, '../shared/models');
export const CORPUS_DIRECTORY = resolve(PROJECT_DIRECTORY, '../shared/corpus');
