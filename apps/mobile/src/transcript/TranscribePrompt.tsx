import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLanguageName } from '@/api/language-names';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showErrorToast } from '@/components/toast-store';
import type { Recording } from '@/storage/schema/recordings';
import { useAccountSettings } from '@/storage/settings';
import { useLibrary } from '@/storage/use-library';

import { getSpokenLanguage, hasTranscript, requestTranscription } from './request-transcription';
import { useLanguagePicker } from './use-language-picker';

const FIRST_PROMPT = {
  title: 'No transcript yet',
  message: 'Choose the language that is spoken. Speakers are detected automatically.',
};
const NO_SPEECH_PROMPT = {
  title: 'No speech found',
  message: 'No words were heard in this recording. Check the language and try again.',
};

export function TranscribePrompt({ recording }: { recording: Recording }) {
  const { database } = useLibrary();
  const { transcriptionLanguage } = useAccountSettings();
  const [language, setLanguage] = useState(getSpokenLanguage(recording, transcriptionLanguage));
  const { selectedLanguage, showLanguagePicker } = useLanguagePicker(language);
  const languageName = getLanguageName(selectedLanguage);

  function handleTranscribe() {
    requestTranscription(database, recording.id, selectedLanguage).catch(showErrorToast);
  }

  return (
    <EmptyState icon="transcript" {...(hasTranscript(recording) ? NO_SPEECH_PROMPT : FIRST_PROMPT)}>
      <View style={styles.buttons}>
        <Button
          title={languageName}
          accessibilityLabel={`Language: ${languageName}`}
          variant="secondary"
          size="small"
          icon="language"
          onPress={() => showLanguagePicker(setLanguage)}
        />
        <Button
          title="Transcribe"
          accessibilityLabel="Transcribe"
          size="small"
          onPress={handleTranscribe}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 10 },
});
