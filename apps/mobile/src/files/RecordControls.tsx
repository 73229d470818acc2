import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton } from '@/components/HeaderButton';
import { RecordButton } from '@/components/RecordButton';

/** The space that the controls cover above the bottom inset, margins included. */
export const RECORD_CONTROLS_HEIGHT = 104;

function startLiveMode(mode: 'note' | 'translate') {
  router.navigate({ pathname: '/live', params: { mode, start: '1' } });
}

/** Floats over the list. A new recording is saved in the folder `folderId`. */
export function RecordControls({ folderId }: { folderId: string | null }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { bottom: insets.bottom }]}>
      <HeaderButton
        small
        icon="voiceNote"
        accessibilityLabel="New voice note"
        onPress={() => startLiveMode('note')}
      />
      <RecordButton
        form="record"
        accessibilityLabel="Record"
        onPress={() =>
          router.navigate({ pathname: '/recorder', params: folderId ? { folderId } : {} })
        }
      />
      <HeaderButton
        small
        icon="translate"
        accessibilityLabel="New live translation"
        onPress={() => startLiveMode('translate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: RECORD_CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    pointerEvents: 'box-none',
  },
});
