import { execFileSync } from 'node:child_process';

import { generateMedia } from '@/files/test/audio-files';
import { createId } from '@/storage/create-id';
import type { Library } from '@/storage/library';
import { writeTestFile } from '@/test/test-library';

import { registerCapture } from '../capture-storage';

export const FRAME_DURATION_SEC = 1024 / 44_100;

/** Returns noise, whose frames differ in size and content, in the recorder's format by default. */
export function generateAdts(durationSec: number, formatArguments = ['-ar', '44100']): Buffer {
  const source = `anoisesrc=duration=${durationSec}:color=pink:seed=1`;
  return generateMedia(source, [...formatArguments, '-b:a', '64k', '-f', 'adts']);
}

function runFfprobe(fileUri: string, entries: string, options: string[] = []): number[] {
  const probeArguments = ['-v', 'error', ...options, '-show_entries', entries, '-of', 'csv=p=0'];
  const output = execFileSync('ffprobe', [...probeArguments, fileUri], { encoding: 'utf8' });
  return output.trim().split('\n').map(parseFloat);
}

export function probeDurationSec(fileUri: string): number {
  return runFfprobe(fileUri, 'format=duration')[0];
}

export function probeFrameOffsets(fileUri: string): number[] {
  return runFfprobe(fileUri, 'packet=pos');
}

/** Seeks to `positionSec` and returns the time of the frame at which the demuxer arrives. */
export function probeSeekPositionSec(fileUri: string, positionSec: number): number {
  return runFfprobe(fileUri, 'packet=pts_time', ['-read_intervals', `${positionSec}%+#1`])[0];
}

export function hashDecodedAudio(fileUri: string): string {
  const decodeArguments = ['-v', 'error', '-xerror', '-i', fileUri, '-f', 'md5', '-'];
  return execFileSync('ffmpeg', decodeArguments, { encoding: 'utf8' });
}

/** Leaves the row and the file of a capture whose process was killed after writing `bytes`. */
export async function addKilledCapture(library: Library, bytes: Uint8Array) {
  const id = createId();
  const filePath = `Audio/recording-${id}.aac`;
  await writeTestFile(library, filePath, bytes);
  return registerCapture(library, { id, filePath, source: 'phone' });
}
