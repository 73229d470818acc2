import { MAX_RECORDING_TITLE_LENGTH } from '@earmark/contract/limits';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

/** An extension contains a letter, so the time in "Call 10.30" is kept. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{2,4}$/i;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns a valid recording title, or undefined when `fileName` contains none. */
export function deriveTitleFromFileName(fileName: string): string | undefined {
  const title = normalizeSingleLine(fileName)
    .replace(EXTENSION_PATTERN, '')
    .slice(0, MAX_RECORDING_TITLE_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trim();
  return title === '' ? undefined : title;
}
