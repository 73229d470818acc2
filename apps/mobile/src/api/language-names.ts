/** Hermes has no `Intl.DisplayNames`. */
const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  cs: 'Czech',
  de: 'German',
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  hi: 'Hindi',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  tr: 'Turkish',
  uk: 'Ukrainian',
  zh: 'Chinese',
};

/** Returns the English name of the ISO 639 code `language`, or the code in upper case. */
export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? language.toUpperCase();
}
