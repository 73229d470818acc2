export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_SEC = 10 * 60;
export const SIGN_IN_CODE_RESEND_DELAY_SEC = 60;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_NICKNAME_LENGTH = 30;
export const MAX_FOLDER_NAME_LENGTH = 40;
export const MAX_RECORDING_TITLE_LENGTH = 80;
export const MAX_SPEAKER_NAME_LENGTH = 30;

export const MAX_RECORDING_DURATION_SEC = 5 * 60 * 60;
/** Exceeds the recorder's limit because imported and synced files can be longer. */
export const MAX_TRANSCRIPTION_DURATION_SEC = 8 * 60 * 60;
/** Five hours of 48 kHz, 24-bit stereo WAV take 5.2 GB. */
export const MAX_UPLOAD_SIZE_BYTES = 6 * 1024 ** 3;
/** The app sends larger audio through the resumable `/uploads` endpoint. */
export const RESUMABLE_UPLOAD_THRESHOLD_BYTES = 2 * 1024 ** 2;

export const MIN_VOICEPRINT_SAMPLE_SEC = 10;
export const MAX_VOICEPRINT_SAMPLE_SEC = 30;
export const MAX_VOICEPRINT_COUNT = 20;

export const MAX_VOCABULARY_TERM_COUNT = 200;
export const MAX_VOCABULARY_TERM_LENGTH = 50;

export const MAX_SEGMENT_COUNT = 20_000;
export const MAX_SEGMENT_TEXT_LENGTH = 10_000;
/** Eight hours of fast speech are about 600,000 characters. */
export const MAX_TRANSCRIPT_TEXT_LENGTH = 1_500_000;
export const MAX_BOOKMARK_COUNT = 1_000;
export const MAX_ASK_SEGMENT_COUNT = 20;
export const MAX_QUESTION_LENGTH = 500;

/** Full scale of a waveform peak. Peaks are evenly spaced over a recording's duration. */
export const MAX_WAVEFORM_PEAK = 100;
export const MAX_WAVEFORM_PEAK_COUNT = 600;

export const LIVE_SAMPLE_RATE_HZ = 16_000;
export const REQUEST_TIMEOUT_MS = 30_000;
