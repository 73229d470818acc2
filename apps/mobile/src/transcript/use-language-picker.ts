import { getLanguageName } from '@/api/language-names';
import { useCapabilities } from '@/api/use-capabilities';
import { showActionSheet } from '@/components/action-sheet-store';

/** Offers the server's languages, or `preferredLanguage` alone before the server has ever replied. */
export function useLanguagePicker(preferredLanguage: string) {
  const languages = useCapabilities().data?.transcriptionLanguages ?? [preferredLanguage];
  const selectedLanguage = languages.includes(preferredLanguage)
    ? preferredLanguage
    : (languages[0] ?? preferredLanguage);

  function showLanguagePicker(onSelect: (language: string) => void) {
    showActionSheet({
      title: 'Spoken language',
      actions: languages.map((language) => ({
        title: getLanguageName(language),
        checked: language === selectedLanguage,
        onPress: () => onSelect(language),
      })),
    });
  }

  return { selectedLanguage, showLanguagePicker };
}
