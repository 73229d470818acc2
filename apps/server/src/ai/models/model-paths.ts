import { existsSync } from 'node:fs';
import { join } from 'node:path';

import {
  type ModelPackage,
  RECOGNITION_MODEL_FILE_NAME,
  RECOGNITION_PACKAGES,
  RECOGNITION_TOKENS_FILE_NAME,
  SPEAKER_FILE_NAME,
  SPEAKER_PACKAGE,
  TRANSLATION_PACKAGES,
  VOICE_ACTIVITY_FILE_NAME,
  VOICE_ACTIVITY_PACKAGE,
} from './catalog';

export interface RecognitionModel {
  name: string;
  languages: string[];
  modelPath: string;
  tokensPath: string;
}

export interface TranslationModel {
  src: string;
  dst: string;
  modelPath: string;
  shortlistPath: string;
  vocabularyPath: string;
}

function isPackageInstalled(modelDirectory: string, { name, files }: ModelPackage): boolean {
  return files.every((file) => existsSync(join(modelDirectory, name, file.name)));
}

export function getVoiceActivityModelPath(modelDirectory: string): string {
  return join(modelDirectory, VOICE_ACTIVITY_PACKAGE.name, VOICE_ACTIVITY_FILE_NAME);
}

export function getSpeakerModelPath(modelDirectory: string): string {
  return join(modelDirectory, SPEAKER_PACKAGE.name, SPEAKER_FILE_NAME);
}

/** Returns the installed recognition models. No two of them share a language. */
export function listRecognitionModels(modelDirectory: string): RecognitionModel[] {
  return RECOGNITION_PACKAGES.filter((modelPackage) =>
    isPackageInstalled(modelDirectory, modelPackage),
  ).map(({ name, languages }) => ({
    name,
    languages,
    modelPath: join(modelDirectory, name, RECOGNITION_MODEL_FILE_NAME),
    tokensPath: join(modelDirectory, name, RECOGNITION_TOKENS_FILE_NAME),
  }));
}

/** Returns the installed translation models. Each translates either to or from English. */
export function listTranslationModels(modelDirectory: string): TranslationModel[] {
  return TRANSLATION_PACKAGES.filter((modelPackage) =>
    isPackageInstalled(modelDirectory, modelPackage),
  ).map(({ name, direction }) => ({
    src: direction.src,
    dst: direction.dst,
    modelPath: join(modelDirectory, name, direction.model.name),
    shortlistPath: join(modelDirectory, name, direction.shortlist.name),
    vocabularyPath: join(modelDirectory, name, direction.vocabulary.name),
  }));
}
