import type { AudioFileInfo } from './probe-audio-file';

/** Maps a file extension to the codecs that a platform's player decodes in that container. */
type CodecPatterns = Partial<Record<string, RegExp>>;

/** AVPlayer. */
const IOS_CODECS: CodecPatterns = {
  '3gp': /AAC|AMR(?!.WB)/i,
  aac: /AAC/i,
  aiff: /./,
  amr: /AMR(?!.WB)/i,
  caf: /./,
  flac: /FLAC/i,
  m4a: /AAC|ALAC|FLAC|AC-3|MP3|Layer 3/i,
  mov: /AAC|ALAC|PCM/i,
  mp3: /Layer/i,
  wav: /PCM|FLOAT|LAW/i,
};

/** Media3 ExoPlayer with the decoders that every Android device has. */
const ANDROID_CODECS: CodecPatterns = {
  '3gp': /AAC|AMR/i,
  aac: /AAC/i,
  amr: /AMR/i,
  flac: /FLAC/i,
  m4a: /AAC|AMR|FLAC|Opus|MP3|Layer 3/i,
  mov: /AAC|PCM/i,
  mp3: /Layer 3/i,
  ogg: /Vorbis|Opus|FLAC/i,
  wav: /^PCM|FLOAT|LAW|DVI_ADPCM/i,
  webm: /Vorbis|Opus|AAC|FLAC|PCM/i,
};

/** Returns whether the player of `platform`, a value of `Platform.OS`, can decode the file. */
export function isPlayableOn(
  platform: string,
  { extension, codec }: Pick<AudioFileInfo, 'extension' | 'codec'>,
): boolean {
  const codecPatterns = platform === 'ios' ? IOS_CODECS : ANDROID_CODECS;
  return codecPatterns[extension]?.test(codec) ?? false;
}
