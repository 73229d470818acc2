import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';
import { LIVE_BYTES_PER_SAMPLE } from '@earmark/contract/live';

export const WAV_HEADER_SIZE_BYTES = 44;

/** Returns the header of a WAV file of mono PCM at the sample rate of a live stream. */
export function createWavHeader(
  dataSizeBytes: number,
  bytesPerSample = LIVE_BYTES_PER_SAMPLE,
): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_SIZE_BYTES - 8 + dataSizeBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, LIVE_SAMPLE_RATE_HZ, true);
  view.setUint32(28, LIVE_SAMPLE_RATE_HZ * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bytesPerSample * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataSizeBytes, true);
  return header;
}
