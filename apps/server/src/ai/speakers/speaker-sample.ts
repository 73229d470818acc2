import { MIN_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';
import type { SpeakerSample } from '@earmark/contract/transcripts';

import { encodeM4a } from '../audio/encode-m4a';
import { concatenateSamples, convertMsToSampleCount, SAMPLE_RATE_HZ } from '../audio/pcm';
import type { PcmFile } from '../audio/pcm-file';
import { getTotalDurationMs, type TimeRange } from '../audio/time-range';
import { estimateSimilarity } from './cluster-voices';
import type { LabeledSpeaker } from './label-speakers';

const TARGET_SAMPLE_MS = 18_000;
const PHRASE_GAP_MS = 200;
/** A phrase that is less like its speaker may hold a second voice. */
const MIN_PHRASE_SIMILARITY = 0.65;

function getSampleMs(ranges: TimeRange[]): number {
  return getTotalDurationMs(ranges) + ranges.length * PHRASE_GAP_MS;
}

/** Returns the phrases that are most typical of `speaker`, in the order in which they were spoken. */
function selectSampleRanges({ phrases, voice: speakerVoice }: LabeledSpeaker): TimeRange[] {
  const candidates = phrases
    .map((phrase) => ({
      ...phrase,
      similarity: phrase.voice && speakerVoice ? estimateSimilarity(phrase.voice, speakerVoice) : 0,
    }))
    .filter((phrase) => phrase.similarity >= MIN_PHRASE_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity);

  const ranges: TimeRange[] = [];
  for (const candidate of candidates) {
    if (getSampleMs(ranges) < TARGET_SAMPLE_MS) {
      ranges.push(candidate);
    }
  }
  return ranges.sort((left, right) => left.startMs - right.startMs);
}

/** Returns a clip to enrol `speaker` from, or `undefined` if they said too little on their own. */
export async function createSpeakerSample(
  speaker: LabeledSpeaker,
  pcmFile: PcmFile,
): Promise<SpeakerSample | undefined> {
  const ranges = selectSampleRanges(speaker);
  if (getSampleMs(ranges) < MIN_VOICEPRINT_SAMPLE_SEC * 1000) {
    return undefined;
  }
  const gap = new Float32Array(convertMsToSampleCount(PHRASE_GAP_MS));
  const phraseSamples = await Promise.all(ranges.map((range) => pcmFile.readRanges([range])));
  const samples = concatenateSamples(phraseSamples.flatMap((block) => [block, gap]));
  return {
    speakerLabel: speaker.speakerLabel,
    sampleSec: samples.length / SAMPLE_RATE_HZ,
    audioBase64: (await encodeM4a(samples)).toString('base64'),
  };
}
