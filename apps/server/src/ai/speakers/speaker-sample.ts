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
const MIN_PHRASE_SIMILARITY = 0.7;

function getSampleMs(ranges: TimeRange[]): number {
  return getTotalDurationMs(ranges) + ranges.length * PHRASE_GAP_MS;
}

/** Returns the phrases that are most typical of `speaker`, in the order in which they were spoken. */
function selectSampleRanges({ phrases, voice: speakerVoice }: LabeledSpeaker): TimeRange[] {
  if (!speakerVoice) {
    return [];
  }
  const candidates = phrases
    .map((phrase) => ({
      ...phrase,
      // A phrase without a voice lies between two phrases of this speaker, and is the last choice.
      similarity: phrase.voice
        ? estimateSimilarity(phrase.voice, speakerVoice)
        : MIN_PHRASE_SIMILARITY,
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
async function createSpeakerSample(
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

/** Returns the samples of the unnamed speakers. They are optional, so a failure only omits them. */
export async function createSpeakerSamples(
  speakers: LabeledSpeaker[],
  pcmFile: PcmFile,
): Promise<SpeakerSample[]> {
  const unnamedSpeakers = speakers.filter((speaker) => speaker.voiceprintId === null);
  try {
    const samples = await Promise.all(
      unnamedSpeakers.map((speaker) => createSpeakerSample(speaker, pcmFile)),
    );
    return samples.filter((sample) => sample !== undefined);
  } catch (error) {
    console.error('Encoding speaker samples failed; keeping the transcript', error);
    return [];
  }
}
