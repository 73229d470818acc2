import { MAX_TRANSCRIPTION_DURATION_SEC } from '@earmark/contract/limits';

import { AudioRejectedError } from '../speech/speech-engine';

export function createEmptyAudioError(): AudioRejectedError {
  return new AudioRejectedError('empty_audio', 'This recording is empty.');
}

export function createUnsupportedAudioError(cause?: unknown): AudioRejectedError {
  return new AudioRejectedError(
    'unsupported_audio',
    "This file has no audio that Earmark can read. It may be damaged, or it isn't a recording.",
    { cause },
  );
}

export function assertDurationWithinLimit(durationSec: number): void {
  if (durationSec > MAX_TRANSCRIPTION_DURATION_SEC) {
    throw new AudioRejectedError(
      'audio_too_long',
      `This recording is longer than ${MAX_TRANSCRIPTION_DURATION_SEC / 3600} hours. Split it into shorter parts.`,
    );
  }
}
