import { MAX_VOICEPRINT_SAMPLE_SEC, MIN_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';

import { decodeAudioFile } from '../audio/decode-audio-file';
import { concatenateSamples, decodePcm, SAMPLE_RATE_HZ } from '../audio/pcm';
import { AudioRejectedError, type VoiceSample } from '../speech/speech-engine';
import type { ModelSession } from '../speech/speech-models';

export async function embedVoiceSample(
  models: ModelSession,
  audioPath: string,
): Promise<VoiceSample> {
  const blocks: Float32Array[] = [];
  let sampleSec = 0;
  for await (const bytes of decodeAudioFile(audioPath)) {
    const samples = decodePcm(bytes);
    blocks.push(samples);
    sampleSec += samples.length / SAMPLE_RATE_HZ;
    if (sampleSec > MAX_VOICEPRINT_SAMPLE_SEC + 1) {
      break;
    }
  }
  if (sampleSec < MIN_VOICEPRINT_SAMPLE_SEC - 1 || sampleSec > MAX_VOICEPRINT_SAMPLE_SEC + 1) {
    throw new AudioRejectedError('invalid_sample_duration', 'Record between 10 and 30 seconds.');
  }
  return {
    sampleSec,
    embedding: [...(await models.computeEmbedding(async () => concatenateSamples(blocks)))],
  };
}
