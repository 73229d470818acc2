import { LIVE_BYTES_PER_MS, type LiveLine, type LiveRequest } from '@earmark/contract/live';
import { setImmediate } from 'node:timers/promises';
import { vi } from 'vitest';

import { convertMsToSampleCount, convertSampleCountToMs } from '../../audio/pcm';
import { VOICE_FRAME_MS } from '../../speech/voice-detector';
import type { Word } from '../../speech/word';
import type { LiveModels } from '../live-models';
import { createLiveStream } from '../live-stream';

export const WORD_MS = 10 * VOICE_FRAME_MS;
const FRAME_SAMPLE_COUNT = convertMsToSampleCount(VOICE_FRAME_MS);

/** Returns the 16-bit value at the start of each voice frame. */
function listFrameValues(samples: Float32Array): number[] {
  const frameCount = Math.floor(convertSampleCountToMs(samples.length) / VOICE_FRAME_MS);
  return Array.from(
    { length: frameCount },
    (_, index) => samples[index * FRAME_SAMPLE_COUNT] * 2 ** 15,
  );
}

/** Like the real model, ends whatever it hears with a full stop, or a question mark after "Why". */
function decodeWords(samples: Float32Array, spokenWords: string[]): Word[] {
  const values = listFrameValues(samples);
  const wordNumbers = [...new Set(values)].filter((value) => value > 0);
  const isQuestion = wordNumbers.some((wordNumber) => spokenWords[wordNumber - 1] === 'Why');
  const endMark = isQuestion ? '?' : '.';
  return wordNumbers.map((wordNumber) => {
    const text = spokenWords[wordNumber - 1];
    return {
      text: wordNumber === wordNumbers.at(-1) ? text.replace(/(\w)$/, `$1${endMark}`) : text,
      startMs: values.indexOf(wordNumber) * VOICE_FRAME_MS,
      endMs: (values.lastIndexOf(wordNumber) + 1) * VOICE_FRAME_MS,
    };
  });
}

/** Returns a stream on exact stand-in models: the nth word is audio whose samples all equal n. */
export function createScriptedStream(request: LiveRequest = { mode: 'note', src: 'en' }) {
  const spokenWords: string[] = [];
  const lines: LiveLine[] = [];
  const models = {
    createVoiceDetector: () => ({
      detectSpeechFrames: (samples) => listFrameValues(samples).map((value) => value > 0),
    }),
    hasIdleCore: vi.fn(() => true),
    recognizeWords: vi.fn(async (_language: string, samples: Float32Array) =>
      decodeWords(samples, spokenWords),
    ),
    translateText: vi.fn(async ({ dst }, text) => `${dst}: ${text}`),
  } satisfies LiveModels;
  const stream = createLiveStream(models, request, (line) => lines.push(line));

  function encodeWords(text: string): Buffer {
    return Buffer.concat(
      text.split(' ').map((word) => {
        const samples = new Int16Array(convertMsToSampleCount(WORD_MS)).fill(
          spokenWords.push(word),
        );
        return Buffer.from(samples.buffer);
      }),
    );
  }

  function encodeSilence(durationMs: number): Buffer {
    return Buffer.alloc(
      Math.round(durationMs / VOICE_FRAME_MS) * VOICE_FRAME_MS * LIVE_BYTES_PER_MS,
    );
  }

  /** Lets recognition finish after each block of `frameCount` voice frames. */
  async function sendAudio(bytes: Buffer, frameCount = 1): Promise<void> {
    const blockSizeBytes = frameCount * VOICE_FRAME_MS * LIVE_BYTES_PER_MS;
    for (let offset = 0; offset < bytes.length; offset += blockSizeBytes) {
      await stream.writeInput({
        type: 'audio',
        pcmBytes: bytes.subarray(offset, offset + blockSizeBytes),
      });
      await setImmediate();
    }
  }

  const listLines = (type: LiveLine['type']) => lines.filter((line) => line.type === type);
  return {
    stream,
    models,
    encodeWords,
    encodeSilence,
    sendAudio,
    sendSpeech: (text: string) => sendAudio(encodeWords(text)),
    sendSilence: (durationMs: number) => sendAudio(encodeSilence(durationMs)),
    sendStop: () => stream.writeInput({ type: 'stop' }),
    listLines,
    listTexts: (type: LiveLine['type']) => listLines(type).map((line) => line.text),
  };
}
