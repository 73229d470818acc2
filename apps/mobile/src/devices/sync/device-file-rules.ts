import { parseISO } from 'date-fns/parseISO';

import type { DeviceFile } from '@/platform/device-link';

const AUDIO_EXTENSION_PATTERN =
  /\.(3ga|3gp|3gpp|aac|aif|aifc|aiff|amr|bwf|caf|flac|m4a|m4b|mka|mp2|mp3|oga|ogg|opus|wav|weba|webm|wma)$/i;
const PATH_SEPARATOR_PATTERN = /[/\\]/;
/** Matches a name that starts with a dot, other than `.` and `..`, and Windows' own directories. */
const HIDDEN_NAME_PATTERN = /^(\.+[^.]|\$RECYCLE\.BIN$|System Volume Information$)/i;
/** Clocks that were never set count from 1970, 1980 or 2000. */
const MIN_PLAUSIBLE_YEAR = 2001;

export function getBaseName(file: DeviceFile): string {
  return file.name.split(PATH_SEPARATOR_PATTERN).at(-1) ?? file.name;
}

function isHidden(file: DeviceFile): boolean {
  return file.name.split(PATH_SEPARATOR_PATTERN).some((name) => HIDDEN_NAME_PATTERN.test(name));
}

/** Returns each visible audio file once. An empty file is one that is still being recorded. */
export function selectAudioFiles(files: DeviceFile[]): DeviceFile[] {
  const filesByName = new Map(files.map((file) => [file.name, file]));
  return [...filesByName.values()].filter(
    (file) => file.sizeBytes > 0 && AUDIO_EXTENSION_PATTERN.test(file.name) && !isHidden(file),
  );
}

/** Returns when `file` was recorded, or `now` when the device's clock was evidently wrong. */
export function getRecordingDate(file: DeviceFile, now: Date): Date {
  const date = file.timestamp === null ? now : parseISO(file.timestamp);
  return date.getFullYear() >= MIN_PLAUSIBLE_YEAR && date <= now ? date : now;
}

/**
 * Returns the timestamps that a later file is not expected to repeat. A stopped clock gives all
 * files the same one, which a single file cannot rule out, and a reset clock restarts on 1 January.
 */
export function findDistinctiveTimestamps(files: DeviceFile[]): Set<string | null> {
  const fileCounts = new Map<string | null, number>();
  for (const { timestamp } of files) {
    fileCounts.set(timestamp, (fileCounts.get(timestamp) ?? 0) + 1);
  }
  const timestamps = files.length > 1 ? [...fileCounts.keys()] : [];
  return new Set(
    timestamps.filter(
      (timestamp) =>
        timestamp !== null && fileCounts.get(timestamp) === 1 && !timestamp.includes('-01-01T'),
    ),
  );
}
