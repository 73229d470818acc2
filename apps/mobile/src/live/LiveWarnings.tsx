import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CaptureWarnings } from '@/recording/CaptureWarnings';
import { SCREEN_MARGIN } from '@/theme/layout';

import type { AudioOnlyCause } from './live-transcription';
import { useLiveState } from './use-live';

const AUDIO_ONLY_CAUSE_MESSAGES: Record<AudioOnlyCause, string> = {
  offline: "You're offline.",
  unreachable: "Can't reach the server.",
  dropped: 'The connection was lost.',
  serverFull: 'The server is too busy for live text.',
  unsupportedLanguage: "That language isn't installed on the server.",
};

export function LiveWarnings() {
  const audioOnlyCause = useLiveState((state) => state.audioOnlyCause);
  return (
    <View style={styles.warnings}>
      {audioOnlyCause && (
        <Banner
          tone="warning"
          icon="offline"
          message={`${AUDIO_ONLY_CAUSE_MESSAGES[audioOnlyCause]} Recording audio only. You can transcribe it later.`}
          style={styles.banner}
        />
      )}
      <CaptureWarnings />
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: 8, paddingVertical: 8 },
  banner: { marginHorizontal: SCREEN_MARGIN },
});
