import { MAX_VOICEPRINT_SAMPLE_SEC, MIN_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';

import { decodeAudioFile } from '../audio/decode-audio-file';
import {
  concatenateSamples,
  convertMsToSampleCount,
  convertSampleCountToMs,
  decodePcm,
  SAMPLE_RATE_HZ,
} from '../audio/pcm';
import { probeAudioFile } from '../audio/probe-audio-file';
import { padRanges } from '../audio/time-range';
import { AudioRejectedError, type VoiceSample } from '../speech/speech-engine';
import type { ModelSession } from '../speech/speech-models';
import { getFrameRange, VOICE_FRAME_MS } from '../speech/voice-detector';
import { averageVoices, normalizeEmbedding } from './embedding';

/** A recorder that is stopped at a limit writes a file that is slightly shorter or longer. */
const DURATION_TOLERANCE_SEC = 0.75;
const MIN_SPEECH_MS = 4_000;
const SPEECH_PADDING_MS = 100;
/** Matches the phrases from which a recording's speakers are embedded. */
const MAX_WINDOW_MS = 3_000;

async function decodeVoiceSample(audioPath: string): Promise<Float32Array> {
  const durationError = new AudioRejectedError(
    'invalid_sample_duration',
    `A voice sample must be ${MIN_VOICEPRINT_SAMPLE_SEC} to ${MAX_VOICEPRINT_SAMPLE_SEC} seconds long.`,
  );
  const blocks: Float32Array[] = [];
  let durationSec = 0;
  for await (const bytes of decodeAudioFile(audioPath)) {
    const samples = decodePcm(bytes);
    blocks.push(samples);
    durationSec += samples.length / SAMPLE_RATE_HZ;
    if (durationSec > MAX_VOICEPRINT_SAMPLE_SEC + DURATION_TOLERANCE_SEC) {
      throw durationError;
    }
  }
  if (durationSec < MIN_VOICEPRINT_SAMPLE_SEC - DURATION_TOLERANCE_SEC) {
    throw durationError;
  }
  return concatenateSamples(blocks);
}

/** Any two stretches of noise have nearly the same embedding, so only speech may be enrolled. */
function extractSpeech(models: ModelSession, samples: Float32Array): Float32Array {
  const speechFrames = models
    .createVoiceDetector()
    .detectSpeechFrames(samples)
    .flatMap((isSpeech, frameIndex) => (isSpeech ? getFrameRange(frameIndex) : []));
  if (speechFrames.length * VOICE_FRAME_MS < MIN_SPEECH_MS) {
    throw new AudioRejectedError(
      'insufficient_speech',
      'There is too little speech in this sample. Move somewhere quiet, hold the phone closer and keep talking.',
    );
  }
  const bounds = { startMs: 0, endMs: convertSampleCountToMs(samples.length) };
  return concatenateSamples(
    padRanges(speechFrames, SPEECH_PADDING_MS, bounds).map(({ startMs, endMs }) =>
      samples.subarray(convertMsToSampleCount(startMs), convertMsToSampleCount(endMs)),
    ),
  );
}

export async function embedVoiceSample(
  models: ModelSession,
  audioPath: string,
): Promise<VoiceSample> {
  await probeAudioFile(audioPath);
  const samples = await decodeVoiceSample(audioPath);
  const speech = extractSpeech(models, samples);

  const windowCount = Math.ceil(speech.length / convertMsToSampleCount(MAX_WINDOW_MS));
  const windowSampleCount = Math.floor(speech.length / windowCount);
  const voices = await Promise.all(
    Array.from({ length: windowCount }, async (_, index) => {
      const embedding = await models.computeEmbedding(async () =>
        speech.slice(index * windowSampleCount, (index + 1) * windowSampleCount),
      );
      return {
        embedding: normalizeEmbedding(embedding),
        speechMs: convertSampleCountToMs(windowSampleCount),
      };
    }),
  );
  return {
    embedding: [...averageVoices(voices).embedding],
    sampleSec: samples.length / SAMPLE_RATE_HZ,
  };
}
