import { speakerNameSchema } from '@earmark/contract/voiceprints';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { useAiEngine } from '@/api/use-ai-engine';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigate-back';
import { TextField } from '@/components/TextField';
import { useLibrary } from '@/storage/use-library';
import { SCREEN_MARGIN } from '@/theme/layout';

import { addVoiceprint } from './voiceprint-library';
import { isSampleRefusal } from './voiceprint-sync';

interface VoiceprintNameFormProps {
  sample: { path: string; durationSec: number };
  name: string;
  onChangeName: (name: string) => void;
  onRecordAgain: () => void;
}

export function VoiceprintNameForm({
  sample,
  name,
  onChangeName,
  onRecordAgain,
}: VoiceprintNameFormProps) {
  const library = useLibrary();
  const aiEngine = useAiEngine();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (validName: string) =>
      addVoiceprint(library, aiEngine, {
        name: validName,
        samplePath: sample.path,
        sampleSec: sample.durationSec,
      }),
    onError: (additionError) => setErrorMessage(getErrorMessage(additionError)),
  });
  const isSampleRefused = isSampleRefusal(error);

  function handleChangeText(text: string) {
    setErrorMessage(null);
    onChangeName(text);
  }

  function handleSubmit() {
    const result = speakerNameSchema.safeParse(name);
    setErrorMessage(result.error?.issues[0]?.message ?? null);
    if (result.success && !isPending) {
      mutate(result.data, { onSuccess: navigateBack });
    }
  }

  return (
    <View style={styles.form}>
      {isSampleRefused ? (
        <Banner tone="destructive" message={getErrorMessage(error)} />
      ) : (
        <Banner
          tone="success"
          message={`Recorded ${Math.round(sample.durationSec)} seconds. Whose voice is it?`}
        />
      )}
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        label="Speaker name"
        value={name}
        error={isSampleRefused ? null : errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        title="Save voiceprint"
        accessibilityLabel="Save voiceprint"
        loading={isPending}
        disabled={isSampleRefused}
        onPress={handleSubmit}
      />
      <Button
        title="Record again"
        accessibilityLabel="Record again"
        variant="secondary"
        icon="microphone"
        disabled={isPending}
        onPress={onRecordAgain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, padding: SCREEN_MARGIN },
});
