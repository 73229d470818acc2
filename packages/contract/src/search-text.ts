/** Letters whose stroke, ligature or case variant has no Unicode decomposition. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/**
 * Combining accents of Latin, Greek and Cyrillic, and the optional points of Hebrew and Arabic.
 * Indic vowel signs and kana voicing marks are letters of a word, so they are kept.
 */
const ACCENT_PATTERN = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05C1-\u05C2]|[\u064B-\u065F]/g;

/** Returns `text` without differences of case and accent, for storing and querying search columns. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}
