import { resolve } from 'node:path';

/** Self-contained containers only: a playlist or script (hls, concat, dash) could name other files. */
const ALLOWED_DEMUXERS =
  'aac,ac3,aiff,amr,ape,asf,au,avi,caf,dss,eac3,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,w64,wav,wv';

/** Returns the ffmpeg and ffprobe arguments that open `audioPath` and no other file or URL. */
export function getInputArguments(audioPath: string): string[] {
  return [
    ...['-loglevel', 'error'],
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', ALLOWED_DEMUXERS],
    ...['-i', `file:${resolve(audioPath)}`],
  ];
}
