import type { TranscriptionResult } from '@earmark/contract/transcripts';

import { createTemporaryPcmFile } from '../audio/pcm-file';
import { getWaveformPeaks } from '../audio/waveform';
import { diarizePhrases } from '../speakers/diarize-phrases';
import { labelSpeakers } from '../speakers/label-speakers';
import { createSpeakerSamples } from '../speakers/speaker-sample';
import { analyzeAudio } from './analyze-audio';
import { createSegments } from './segments';
import type { TranscriptionOptions, TranscriptionRequest } from './speech-engine';
import type { ModelSession } from './speech-models';
import { createWordFormatter } from './word-formatter';

export async function transcribeFile(
  models: ModelSession,
  request: TranscriptionRequest,
  options: TranscriptionOptions,
): Promise<TranscriptionResult> {
  const pcmFile = await createTemporaryPcmFile();
  try {
    const { words, phrases, waveform } = await analyzeAudio(models, pcmFile, request, options);
    const speakers = labelSpeakers(diarizePhrases(phrases), request.voiceprints);
    const turns = speakers
      .flatMap((speaker) => speaker.phrases.map(({ startMs }) => ({ startMs, speaker })))
      .sort((left, right) => left.startMs - right.startMs);
    const segments = createSegments(
      words,
      turns,
      createWordFormatter(request.language, request.vocabularyTerms),
    );

    return {
      segments: segments.map(({ speaker: { speakerLabel, voiceprintId }, ...segment }) => ({
        ...segment,
        speakerLabel,
        voiceprintId,
      })),
      durationMs: waveform.getDurationMs(),
      waveformPeaks: getWaveformPeaks(waveform),
      speakerSamples: await createSpeakerSamples(speakers, pcmFile),
    };
  } finally {
    await pcmFile.close();
  }
}
