import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { listRecognitionModels, listTranslationModels } from './model-paths';
import { findInvalidModelFiles } from './verify-models';

let modelDirectory: string;

beforeEach(async () => {
  modelDirectory = await mkdtemp(join(tmpdir(), 'earmark-models-'));
  return () => rm(modelDirectory, { recursive: true });
});

async function createPackage(name: string, fileNames: string[]): Promise<void> {
  await mkdir(join(modelDirectory, name));
  for (const fileName of fileNames) {
    await writeFile(join(modelDirectory, name, fileName), '');
  }
}

test('offers German, Spanish and French once the optional model is installed', async () => {
  await createPackage('fastconformer-multilingual', ['model.int8.onnx', 'tokens.txt']);

  expect(listRecognitionModels(modelDirectory)).toMatchObject([{ languages: ['de', 'es', 'fr'] }]);
});

test('lists only the translation directions that have all their files', async () => {
  const fileNames = ['model.deen.intgemm.alphas.bin', 'lex.50.50.deen.s2t.bin', 'vocab.deen.spm'];
  await createPackage('bergamot-de-en', fileNames);
  await createPackage('bergamot-en-de', ['vocab.deen.spm']);

  expect(listTranslationModels(modelDirectory)).toMatchObject([{ src: 'de', dst: 'en' }]);
});

test('reports a file with the wrong checksum as invalid', async () => {
  await createPackage('silero-vad', ['silero_vad.onnx']);

  expect(await findInvalidModelFiles(modelDirectory)).toContain(
    join('silero-vad', 'silero_vad.onnx'),
  );
});
