import { z } from 'zod';

/** Returns `text` in NFC with each run of whitespace and control characters reduced to one space. */
export function normalizeSingleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

/** Returns the schema of a required single-line field. Its messages are shown to users. */
export function createNameSchema(emptyMessage: string, maxLength: number) {
  return z
    .string(emptyMessage)
    .overwrite(normalizeSingleLine)
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}
