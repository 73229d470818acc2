import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HeaderButton } from '@/components/HeaderButton';
import { RecordButton } from '@/components/RecordButton';
import { useTheme } from '@/theme/theme';

/** The space that the controls cover above the bottom inset, margins included. */
export const RECORD_CONTROLS_HEIGHT = 104;

function startLiveMode(mode: 'note' | 'translate') {
  router.navigate({ pathname: '/live', params: { mode, start: '1' } });
}

/** Floats over the list. A new recording is saved in the folder `folderId`. */
export function RecordControls({ folderId }: { folderId: string | null }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.controls,
        { height: RECORD_CONTROLS_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
      ]}
    >
      <BackgroundGradient />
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

/** Fades out the rows that scroll under the controls. */
function BackgroundGradient() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.gradient]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="recordControlsGradient" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#recordControlsGradient)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    pointerEvents: 'box-none',
  },
});
