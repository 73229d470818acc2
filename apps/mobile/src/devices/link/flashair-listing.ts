import { z } from 'zod';

import type { DeviceListing } from '@/platform/device-link';

import { DeviceError } from '../device-error';

const LISTING_HEADER = 'WLANSD_FILELIST';
/** Matches `name,size,attributes,date,time`. The name can contain commas. */
const ENTRY_PATTERN = /^([^/\\]+),(\d{1,15}),(\d+),(-?\d+),(-?\d+)$/;

const HIDDEN_ATTRIBUTE = 2;
const SYSTEM_ATTRIBUTE = 4;
const VOLUME_ATTRIBUTE = 8;
const DIRECTORY_ATTRIBUTE = 16;
const EXCLUDED_ATTRIBUTES = HIDDEN_ATTRIBUTE | SYSTEM_ATTRIBUTE | VOLUME_ATTRIBUTE;

const timestampSchema = z.iso.datetime({ local: true }).nullable().catch(null);

export interface DirectoryListing extends DeviceListing {
  directoryPaths: string[];
}

function joinPadded(fields: number[], separator: string): string {
  return fields.map((field) => String(field).padStart(2, '0')).join(separator);
}

/** Returns ISO 8601 without an offset, or null when the FAT fields name no real date and time. */
function decodeFatTimestamp(date: number, time: number): string | null {
  const dateFields = [1980 + ((date >> 9) & 0x7f), (date >> 5) & 0x0f, date & 0x1f];
  const timeFields = [(time >> 11) & 0x1f, (time >> 5) & 0x3f, (time & 0x1f) * 2];
  return timestampSchema.parse(`${joinPadded(dateFields, '-')}T${joinPadded(timeFields, ':')}`);
}

/** Parses the reply to `op=100`, omitting hidden entries. The root's `directoryPath` is empty. */
export function parseDirectoryListing(text: string, directoryPath: string): DirectoryListing {
  const [header, ...lines] = text.split(/\r?\n/).filter((line) => line !== '');
  if (header !== LISTING_HEADER) {
    throw new DeviceError('invalidResponse', `The listing does not start with ${LISTING_HEADER}`);
  }
  const linePrefix = `${directoryPath},`;
  const listing: DirectoryListing = { files: [], directoryPaths: [], unreadableEntryCount: 0 };

  for (const line of lines) {
    const match = ENTRY_PATTERN.exec(line.slice(linePrefix.length));
    if (!match || !line.startsWith(linePrefix)) {
      listing.unreadableEntryCount += 1;
      continue;
    }
    const [, name = '', sizeBytes, attributes, date, time] = match;
    if (name.startsWith('.') || (Number(attributes) & EXCLUDED_ATTRIBUTES) !== 0) {
      continue;
    }
    const path = `${directoryPath}/${name}`;
    if ((Number(attributes) & DIRECTORY_ATTRIBUTE) !== 0) {
      listing.directoryPaths.push(path);
    } else {
      const timestamp = decodeFatTimestamp(Number(date), Number(time));
      listing.files.push({ name: path.slice(1), sizeBytes: Number(sizeBytes), timestamp });
    }
  }
  return listing;
}
