import sherpaOnnx from 'sherpa-onnx-node';

import { convertSampleCountToMs, SAMPLE_RATE_HZ } from '../audio/pcm';
import type { Word } from './word';

/** One encoder frame. The model drops the final punctuation mark unless the input is whole frames. */
const FRAME_SAMPLE_COUNT = 1_280;
const FEATURE_COUNT = 80;
/** The model emits a token about one frame after its sound begins. */
const TOKEN_DELAY_MS = 80;
/** The model reports no token end, so a word is taken to end this long after its last token starts. */
const LAST_TOKEN_DURATION_MS = 320;

export interface RecognizerFiles {
  modelPath: string;
  tokensPath: string;
}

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

export async function createRecognizer(
  files: RecognizerFiles,
  threadCount = 1,
): Promise<Recognizer> {
  const recognizer = await sherpaOnnx.OfflineRecognizer.createAsync({
    featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: FEATURE_COUNT },
    modelConfig: {
      nemoCtc: { model: files.modelPath },
      tokens: files.tokensPath,
      numThreads: threadCount,
    },
  });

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
      stream.acceptWaveform({ samples: paddedSamples, sampleRate: SAMPLE_RATE_HZ });
      const result = await recognizer.decodeAsync(stream);
      const tokens = result.tokens.map((text, index) => ({
        text: text.replace('<unk>', ''),
        startMs: Math.max(0, Math.round((result.timestamps[index] ?? 0) * 1000) - TOKEN_DELAY_MS),
      }));
      return groupTokensIntoWords(tokens, convertSampleCountToMs(samples.length));
    },
  };
}
