import { decodeAudioFile } from '../audio/decode-audio-file';
import { decodePcm } from '../audio/pcm';
import type { PcmFile } from '../audio/pcm-file';
import { probeAudioFile } from '../audio/probe-audio-file';
import { createWaveform, type Waveform } from '../audio/waveform';
import { embedPhrases, type Phrase, splitIntoPhrases } from '../speakers/phrases';
import { joinRecognizedChunks, recognizeChunk, type RecognizedChunk } from './recognize-chunk';
import { createSpeechChunker, type SpeechChunk } from './speech-chunker';
import type { TranscriptionOptions, TranscriptionRequest } from './speech-engine';
import type { ModelSession } from './speech-models';
import type { Word } from './word';

/** 100 is left for the caller to report once the result is stored. */
const MAX_PROGRESS_PERCENT = 99;

interface AnalyzedChunk extends RecognizedChunk {
  phrases: Phrase[];
}

interface AudioAnalysis {
  words: Word[];
  phrases: Phrase[];
  waveform: Waveform;
}

/**
 * Runs the models over a file while it is decoded into `pcmFile`. Each chunk of speech is queued as
 * soon as it is found, so decoding, voice detection, recognition and embedding overlap.
 */
export async function analyzeAudio(
  models: ModelSession,
  pcmFile: PcmFile,
  { audioPath, language }: TranscriptionRequest,
  { signal, onProgress }: TranscriptionOptions,
): Promise<AudioAnalysis> {
  const { durationSec } = await probeAudioFile(audioPath);
  const voiceDetector = models.createVoiceDetector();
  const waveform = createWaveform();
  const chunker = createSpeechChunker(waveform.getLevel);
  const chunkPromises: Promise<AnalyzedChunk>[] = [];
  const failureController = new AbortController();
  let reportedPercent = 0;

  function reportProgress(positionMs: number): void {
    const totalMs = Math.max(durationSec * 1000, waveform.getDurationMs());
    const progressPercent = Math.floor((MAX_PROGRESS_PERCENT * positionMs) / totalMs);
    if (progressPercent > reportedPercent) {
      reportedPercent = progressPercent;
      onProgress(progressPercent);
    }
  }

  /** A transcript without speakers is better than none, so a failure leaves phrases without voices. */
  async function tryEmbedPhrases(phrases: Phrase[]): Promise<Phrase[]> {
    try {
      return await embedPhrases(phrases, (range) =>
        models.computeEmbedding(() => pcmFile.readRanges([range])),
      );
    } catch (error) {
      signal.throwIfAborted();
      console.error('Speaker embedding failed; keeping the text', error);
      return phrases;
    }
  }

  async function analyzeChunk(chunk: SpeechChunk): Promise<AnalyzedChunk> {
    const recognizedChunk = await recognizeChunk(chunk, (ranges) =>
      models.recognizeWords(language, () => pcmFile.readRanges(ranges)),
    );
    const phrases = await tryEmbedPhrases(splitIntoPhrases(recognizedChunk.words));
    reportProgress(recognizedChunk.endMs);
    return { ...recognizedChunk, phrases };
  }

  function queueChunk(chunk: SpeechChunk): void {
    const chunkPromise = analyzeChunk(chunk);
    chunkPromise.catch((error: unknown) => failureController.abort(error));
    chunkPromises.push(chunkPromise);
  }

  for await (const bytes of decodeAudioFile(audioPath)) {
    signal.throwIfAborted();
    failureController.signal.throwIfAborted();
    await pcmFile.appendBytes(bytes);
    const samples = decodePcm(bytes);
    waveform.addSamples(samples);
    chunker.addFrames(voiceDetector.detectSpeechFrames(samples)).forEach(queueChunk);
  }
  chunker.flushChunks().forEach(queueChunk);

  const chunks = await Promise.all(chunkPromises);
  return {
    words: joinRecognizedChunks(chunks),
    phrases: chunks.flatMap((chunk) => chunk.phrases),
    waveform,
  };
}
