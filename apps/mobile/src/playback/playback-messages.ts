export const UNPLAYABLE_FORMAT_MESSAGE =
  "This phone can't play this audio format. You can still transcribe the recording.";
export const PLAYBACK_FAILED_MESSAGE = "This recording can't be played on this phone.";
