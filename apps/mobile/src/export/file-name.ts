import { normalizeSingleLine } from '@earmark/contract/text-fields';
import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';

const FALLBACK_STEM = 'Recording';
/** Leaves room within the 255-byte limit for a suffix, and for the " (1)" that a receiver adds. */
const MAX_STEM_BYTES = 200;
/**
 * Matches unpaired surrogates, the bidirectional controls that can disguise an extension, and the
 * caret, which like a square bracket makes expo-file-system's URI invalid on Android.
 */
const UNSUPPORTED_CHARACTER_PATTERN = /[\p{Cs}\u202A-\u202E\u2066-\u2069^]/gu;

/** Returns a name that is valid on iOS, Android and Windows. `suffix` includes the extension. */
export function buildFileName(title: string, suffix: string): string {
  const readableTitle = title
    .replace(/(\d):(?=\d)/g, '$1.')
    .replaceAll('/', '-')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(UNSUPPORTED_CHARACTER_PATTERN, '');
  const spacedTitle = normalizeSingleLine(sanitizeFileName(readableTitle, { replacement: ' ' }));
  // A leading dot hides a file.
  const stem = truncateUtf8(spacedTitle.replace(/^[. ]+/, ''), MAX_STEM_BYTES);
  // Windows compares the trimmed part before the first dot with its device names.
  const isEmptyOrReserved = sanitizeFileName(stem.replace(/\..*/, '')) === '';
  return `${isEmptyOrReserved ? FALLBACK_STEM : stem}${suffix}`;
}
