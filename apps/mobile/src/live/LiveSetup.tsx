import type { LiveMode } from '@earmark/contract/live';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCapabilities } from '@/api/use-capabilities';
import { RecordButton } from '@/components/RecordButton';
import { TabScreen } from '@/components/TabScreen';
import { showToast } from '@/components/toast-store';
import { CaptureStartError } from '@/recording/CaptureStartError';
import { MICROPHONE_BUSY_MESSAGE } from '@/recording/microphone';
import { useRecorderState } from '@/recording/use-recorder';
import { useAccountSettings } from '@/storage/settings';

import { LanguageSettingsRow } from './LanguageSettingsRow';
import { createLiveRequest } from './live-languages';
import { ModeDescription } from './ModeDescription';
import { ModePills } from './ModePills';
import { useLiveController } from './use-live';

export interface LiveSetupProps {
  mode: LiveMode;
  /** Starts recording without a tap on the record button. */
  startsAtOnce: boolean;
}

/** The Live tab before a recording. */
export function LiveSetup({ mode, startsAtOnce }: LiveSetupProps) {
  const controller = useLiveController();
  const recorderStatus = useRecorderState((state) => state.status);
  const settings = useAccountSettings();
  const capabilities = useCapabilities();
  const request = createLiveRequest(mode, settings, capabilities.data);
  const isLoadingLanguages = request === null && capabilities.isPending;
  const [startError, setStartError] = useState<unknown>(null);

  function startRecording() {
    if (recorderStatus === 'idle') {
      // Without a translation pair, the speech is still worth recording.
      const noteRequest = { mode: 'note', src: settings.transcriptionLanguage } as const;
      controller.startRecording(request ?? noteRequest).catch(setStartError);
    } else {
      showToast(MICROPHONE_BUSY_MESSAGE);
    }
  }

  const handleStartParameter = useEffectEvent(() => {
    router.setParams({ start: undefined });
    startRecording();
  });
  useEffect(() => {
    if (startsAtOnce && !isLoadingLanguages) {
      handleStartParameter();
    }
  }, [startsAtOnce, isLoadingLanguages]);

  return (
    <TabScreen
      title="Live"
      scrollable={false}
      footer={
        <View style={styles.footer}>
          <RecordButton
            form="record"
            accessibilityLabel={mode === 'note' ? 'Start voice note' : 'Start live translation'}
            disabled={isLoadingLanguages || recorderStatus === 'starting'}
            onPress={startRecording}
          />
        </View>
      }
    >
      <ModePills selectedMode={mode} />
      {request && <LanguageSettingsRow request={request} />}
      {startError === null ? (
        <ModeDescription request={request} />
      ) : (
        <CaptureStartError error={startError} onRetry={startRecording} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: 16 },
});
