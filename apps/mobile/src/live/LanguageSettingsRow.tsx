import type { LiveRequest } from '@earmark/contract/live';
import { StyleSheet, View } from 'react-native';

import { useCapabilities } from '@/api/use-capabilities';
import { updateAccountSettings } from '@/storage/settings';
import { useLibrary } from '@/storage/use-library';
import { SCREEN_MARGIN } from '@/theme/layout';

import { LanguageButton } from './LanguageButton';
import { LanguagePairRow } from './LanguagePairRow';

/** Shows the languages of the next recording, and remembers a change. */
export function LanguageSettingsRow({ request }: { request: LiveRequest }) {
  const { userId } = useLibrary();
  const spokenLanguages = useCapabilities().data?.transcriptionLanguages ?? [];

  if (request.mode === 'translate') {
    return (
      <LanguagePairRow
        pair={request}
        onChange={(translationPair) => updateAccountSettings(userId, { translationPair })}
      />
    );
  }
  if (spokenLanguages.length < 2) {
    return null;
  }
  return (
    <View style={styles.row}>
      <LanguageButton
        label="Spoken language"
        language={request.src}
        languages={spokenLanguages}
        onSelect={(transcriptionLanguage) =>
          updateAccountSettings(userId, { transcriptionLanguage })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
