import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordingPill } from '@/recording/RecordingPill';
import { useRecorderState } from '@/recording/use-recorder';
import { isLiveSource } from '@/storage/recording-rows';
import { HEADER_TOP_MARGIN, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { TabBar } from './TabBar';

const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * HEADER_TOP_MARGIN;

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  const isLiveCapture = useRecorderState(({ source }) => isLiveSource(source));
  const isCaptureOnScreen = usePathname() === '/live' && isLiveCapture;

  return (
    <>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="index" options={{ title: 'Files' }} />
        <Tabs.Screen name="live" options={{ title: 'Live' }} />
        <Tabs.Screen name="me" options={{ title: 'Me' }} />
      </Tabs>
      {!isCaptureOnScreen && (
        <View style={[styles.recordingPill, { top: insets.top + HEADER_HEIGHT }]}>
          <RecordingPill />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ recordingPill: { position: 'absolute', right: SCREEN_MARGIN } });
