import type { TranscriptionResult } from '@earmark/contract/transcripts';

import { decodeAudioFile } from '../audio/decode-audio-file';
import { convertSampleCountToMs, decodePcm } from '../audio/pcm';
import { createTemporaryPcmFile } from '../audio/pcm-file';
import { probeAudioFile } from '../audio/probe-audio-file';
import type { TimeRange } from '../audio/time-range';
import { createWaveformCollector } from '../audio/waveform';
import { createSpeechChunker } from './speech-chunker';
import type { TranscriptionOptions, TranscriptionRequest } from './speech-engine';
import type { ModelSession } from './speech-models';
import { joinWords } from './word';
import { createWordFormatter } from './word-formatter';

export async function transcribeFile(
  models: ModelSession,
  request: TranscriptionRequest,
  options: TranscriptionOptions,
): Promise<TranscriptionResult> {
  await probeAudioFile(request.audioPath);
  const formatWords = createWordFormatter(request.language, request.vocabularyTerms);
  const detector = models.createVoiceDetector();
  const chunker = createSpeechChunker();
  const waveform = createWaveformCollector();
  const ranges: TimeRange[] = [];
  const pcmFile = await createTemporaryPcmFile();
  let sampleCount = 0;
  try {
    for await (const bytes of decodeAudioFile(request.audioPath)) {
      options.signal.throwIfAborted();
      await pcmFile.appendBytes(bytes);
      const samples = decodePcm(bytes);
      sampleCount += samples.length;
      waveform.addSamples(samples);
      ranges.push(
        ...chunker.addFrames(detector.detectSpeechFrames(samples)).flatMap((chunk) => chunk.ranges),
      );
    }
    ranges.push(...chunker.flushChunks().flatMap((chunk) => chunk.ranges));
    let finishedCount = 0;
    const segments = await Promise.all(
      ranges.map(async (range) => {
        const words = await models.recognizeWords(request.language, () =>
          pcmFile.readRanges([range]),
        );
        finishedCount += 1;
        options.onProgress(Math.floor((99 * finishedCount) / ranges.length));
        return {
          ...range,
          speakerLabel: 'Speaker 1',
          voiceprintId: null,
          text: joinWords(formatWords(words)),
        };
      }),
    );
    return {
      segments: segments.filter((segment) => segment.text !== ''),
      durationMs: convertSampleCountToMs(sampleCount),
      waveformPeaks: waveform.getPeaks(),
      speakerSamples: [],
    };
  } finally {
    await pcmFile.close();
  }
}
