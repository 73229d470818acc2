import { MAX_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';
import { probeAudioFile } from '@earmark/server/ai/audio/probe-audio-file';
import type { SpeechEngine } from '@earmark/server/ai/speech/speech-engine';

export const STAND_IN_LINES = [
  'This is a stand-in transcript, because the speech models are not installed.',
  'Today we need to agree on the launch date and the marketing budget.',
  'The beta testers liked the new onboarding, but the export screen still confuses them.',
  'We decided to move the launch to 12 March so that the export screen can be redesigned.',
  'The marketing budget for the launch is $40,000.',
  'I will send the revised launch plan to the team by Friday.',
];
const STAND_IN_SPEAKER_COUNT = 2;

/** Returns an engine that needs no models: it spreads fixed lines over the file's duration. */
export function createStandInSpeechEngine(): SpeechEngine {
  return {
    languages: ['en'],

    async transcribeFile({ audioPath, voiceprints }) {
      const durationMs = Math.round((await probeAudioFile(audioPath)).durationSec * 1000);
      const lineDurationMs = Math.floor(durationMs / STAND_IN_LINES.length);
      const segments = STAND_IN_LINES.map((text, index) => {
        const speakerIndex = index % STAND_IN_SPEAKER_COUNT;
        const voiceprint = voiceprints[speakerIndex];
        return {
          startMs: index * lineDurationMs,
          endMs: (index + 1) * lineDurationMs,
          speakerLabel: voiceprint?.name ?? `Speaker ${speakerIndex + 1 - voiceprints.length}`,
          voiceprintId: voiceprint?.id ?? null,
          text,
        };
      });
      return { segments, durationMs, waveformPeaks: [], speakerSamples: [] };
    },

    async embedVoiceSample(audioPath) {
      const { durationSec } = await probeAudioFile(audioPath);
      return { embedding: [], sampleSec: Math.min(durationSec, MAX_VOICEPRINT_SAMPLE_SEC) };
    },

    async close() {},
  };
}
