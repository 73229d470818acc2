import { readFileSync } from 'node:fs';

import type { TranslationModel } from '../models/model-paths';
import { type BergamotRuntime, loadBergamotRuntime } from './bergamot-runtime';

const MODEL_ALIGNMENT_BYTES = 256;
const TABLE_ALIGNMENT_BYTES = 64;

/** Mozilla's settings, with a batch and a workspace (in MB) sized for one sentence. */
const MODEL_CONFIGURATION_YAML = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
quiet: true
quiet-translation: true
max-length-break: 128
max-length-factor: 2.0
mini-batch-words: 256
workspace: 24
`;

function readAlignedFile(runtime: BergamotRuntime, path: string, alignmentBytes: number) {
  const bytes = readFileSync(path);
  const memory = new runtime.AlignedMemory(bytes.byteLength, alignmentBytes);
  memory.getByteArrayView().set(bytes);
  return memory;
}

/**
 * Loads `model` for the lifetime of the process, and returns its translation function. A call
 * blocks the thread for about 30 ms a sentence.
 */
export async function loadBergamotModel(
  model: TranslationModel,
): Promise<(text: string) => string> {
  const runtime = await loadBergamotRuntime();
  const vocabularies = new runtime.AlignedMemoryList();
  vocabularies.push_back(readAlignedFile(runtime, model.vocabularyPath, TABLE_ALIGNMENT_BYTES));
  const loadedModel = new runtime.TranslationModel(
    MODEL_CONFIGURATION_YAML,
    readAlignedFile(runtime, model.modelPath, MODEL_ALIGNMENT_BYTES),
    readAlignedFile(runtime, model.shortlistPath, TABLE_ALIGNMENT_BYTES),
    vocabularies,
    null,
  );
  const service = new runtime.BlockingService({ cacheSize: 0 });
  const options = new runtime.VectorResponseOptions();
  options.push_back({ alignment: false, html: false, qualityScores: false });

  return (text) => {
    const texts = new runtime.VectorString();
    texts.push_back(text);
    const responses = service.translate(loadedModel, texts, options);
    const response = responses.get(0);
    const translatedText = response.getTranslatedText();
    for (const heapObject of [texts, responses, response]) {
      heapObject.delete();
    }
    return translatedText;
  };
}
