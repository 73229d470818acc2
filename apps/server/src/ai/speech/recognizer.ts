import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sherpaOnnx from 'sherpa-onnx-node';

import { conditionSpeech } from '../audio/condition-speech';
import { convertSampleCountToMs, SAMPLE_RATE_HZ } from '../audio/pcm';
import { runInTemporaryDirectory } from '../audio/temporary-directory';
import { listRecognitionModels, type RecognitionModel } from '../models/model-paths';
import { BLANK_TOKEN, createDecodingGraph } from './decoding-graph';
import { serializeFst } from './fst';
import type { Word } from './word';

/** One encoder frame. The model drops the final punctuation mark unless the input is whole frames. */
const FRAME_SAMPLE_COUNT = 1_280;
const FEATURE_COUNT = 80;
/** One call on each core is about twice as fast as splitting every call across the cores. */
const INTRA_OP_THREAD_COUNT = 1;
/** The model emits a token about one frame after its sound begins. */
const TOKEN_DELAY_MS = 80;
/** The model reports no token end, so a word is taken to end this long after its last token starts. */
const LAST_TOKEN_DURATION_MS = 320;
/** The number of paths through the decoding graph that are kept at each frame. */
const MAX_ACTIVE_PATH_COUNT = 50;
const NON_TEXT_TOKENS = [BLANK_TOKEN, '<unk>'];

export interface Recognizer {
  /**
   * Returns the words in `samples`, timed from its first sample. Runs on one libuv pool thread, so
   * concurrent calls use several cores. Memory grows quadratically: pass at most about 30 s.
   */
  recognizeWords(samples: Float32Array): Promise<Word[]>;
}

interface Token {
  text: string;
  startMs: number;
}

function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** A token that starts a word has a leading space. */
function groupTokensIntoWords(tokens: Token[], durationMs: number): Word[] {
  const words: Word[] = [];
  for (const { text, startMs } of tokens) {
    const endMs = Math.min(startMs + LAST_TOKEN_DURATION_MS, durationMs);
    const currentWord = words.at(-1);
    if (currentWord && !text.startsWith(' ')) {
      currentWord.text += text;
      currentWord.endMs = hasLetterOrDigit(text) ? endMs : currentWord.endMs;
    } else {
      words.push({ text: text.trim(), startMs, endMs });
    }
  }
  return words
    .filter((word) => hasLetterOrDigit(word.text))
    .map((word, index, spokenWords) => ({
      ...word,
      endMs: Math.min(word.endMs, spokenWords[index + 1]?.startMs ?? durationMs),
    }));
}

/** Without `graphPath`, the recognizer takes the most probable token of each frame. */
export function loadNativeRecognizer(model: RecognitionModel, threadCount: number, graphPath = '') {
  return sherpaOnnx.OfflineRecognizer.createAsync({
    featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: FEATURE_COUNT },
    modelConfig: {
      nemoCtc: { model: model.modelPath },
      tokens: model.tokensPath,
      numThreads: threadCount,
    },
    ctcFstDecoderConfig: { graph: graphPath, maxActive: MAX_ACTIVE_PATH_COUNT },
  });
}

async function loadEnglishRecognizer(model: RecognitionModel) {
  const tokenLines = (await readFile(model.tokensPath, 'utf8')).trim().split('\n');
  const graphBytes = serializeFst(
    createDecodingGraph(tokenLines.map((line) => line.replace(/ \d+$/, ''))),
  );
  // The library reads a graph only from a file.
  return runInTemporaryDirectory(async (directory) => {
    const graphPath = join(directory, 'english.fst');
    await writeFile(graphPath, graphBytes);
    return loadNativeRecognizer(model, INTRA_OP_THREAD_COUNT, graphPath);
  });
}

async function createRecognizer(model: RecognitionModel): Promise<Recognizer> {
  const recognizer = model.languages.includes('en')
    ? await loadEnglishRecognizer(model)
    : await loadNativeRecognizer(model, INTRA_OP_THREAD_COUNT);

  return {
    async recognizeWords(samples) {
      // Decoding empty audio aborts the process.
      if (samples.length === 0) {
        return [];
      }
      const frameCount = Math.ceil(samples.length / FRAME_SAMPLE_COUNT);
      const paddedSamples = new Float32Array(frameCount * FRAME_SAMPLE_COUNT);
      paddedSamples.set(samples);

      const stream = recognizer.createStream();
      stream.acceptWaveform({
        samples: conditionSpeech(paddedSamples),
        sampleRate: SAMPLE_RATE_HZ,
      });
      const result = await recognizer.decodeAsync(stream);
      const tokens = result.tokens
        .map((text, index) => ({
          text,
          startMs: Math.max(0, Math.round((result.timestamps[index] ?? 0) * 1000) - TOKEN_DELAY_MS),
        }))
        .filter((token) => !NON_TEXT_TOKENS.includes(token.text));
      return groupTokensIntoWords(tokens, convertSampleCountToMs(samples.length));
    },
  };
}

/** Loads every installed recognition model, and returns a function that selects one by language. */
export async function loadRecognizers(
  modelDirectory: string,
): Promise<(language: string) => Recognizer> {
  const recognizers = new Map<string, Recognizer>();
  for (const model of listRecognitionModels(modelDirectory)) {
    const recognizer = await createRecognizer(model);
    model.languages.forEach((language) => recognizers.set(language, recognizer));
  }
  return (language) => {
    const recognizer = recognizers.get(language);
    if (!recognizer) {
      throw new RangeError(`No recognition model is installed for language "${language}"`);
    }
    return recognizer;
  };
}
