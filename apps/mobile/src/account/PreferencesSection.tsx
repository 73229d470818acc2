import { getLanguageName } from '@/api/language-names';
import { showActionSheet } from '@/components/action-sheet-store';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { updateAccountSettings, useAccountSettings, useSettings } from '@/storage/settings';
import { useLibrary } from '@/storage/use-library';
import { useLanguagePicker } from '@/transcript/use-language-picker';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const APPEARANCE_TITLES = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferencesSection() {
  const { userId } = useLibrary();
  const { transcribesAutomatically, transcriptionLanguage } = useAccountSettings();
  const { selectedLanguage, showLanguagePicker } = useLanguagePicker(transcriptionLanguage);
  const currentAppearance = useSettings((settings) => settings.appearance);

  function showAppearancePicker() {
    showActionSheet({
      title: 'Appearance',
      actions: APPEARANCES.map((appearance) => ({
        title: APPEARANCE_TITLES[appearance],
        checked: appearance === currentAppearance,
        onPress: () => void useSettings.setState({ appearance }),
      })),
    });
  }

  return (
    <GroupedSection
      header="Preferences"
      footer="When this is on, each new recording is sent to the Earmark server, transcribed, and erased there."
    >
      <GroupedRow
        icon="appearance"
        title="Appearance"
        value={APPEARANCE_TITLES[currentAppearance]}
        chevron
        onPress={showAppearancePicker}
      />
      <GroupedRow
        icon="language"
        title="Spoken language"
        value={getLanguageName(selectedLanguage)}
        chevron
        onPress={() =>
          showLanguagePicker((language) =>
            updateAccountSettings(userId, { transcriptionLanguage: language }),
          )
        }
      />
      <GroupedRow
        icon="transcript"
        title="Transcribe automatically"
        toggle={{
          value: transcribesAutomatically,
          onChange: (value) => updateAccountSettings(userId, { transcribesAutomatically: value }),
        }}
      />
    </GroupedSection>
  );
}
