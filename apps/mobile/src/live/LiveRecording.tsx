import { StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/TabScreen';
import { CaptureControls } from '@/recording/CaptureControls';
import { CaptureMeter } from '@/recording/CaptureMeter';
import { CaptureTimer } from '@/recording/CaptureTimer';
import { useIsWindowShort } from '@/theme/use-is-window-short';

import { LanguagePairRow } from './LanguagePairRow';
import { LiveLineList } from './LiveLineList';
import { ModePills } from './ModePills';
import { useLiveController, useLiveState } from './use-live';

const METER_HEIGHT = 48;

/** The Live tab during a recording. */
export function LiveRecording() {
  const controller = useLiveController();
  const request = useLiveState((state) => state.request);
  const hasFullLayout = !useIsWindowShort();

  return (
    <TabScreen
      title="Live"
      scrollable={false}
      footer={
        <View style={styles.footer}>
          {hasFullLayout && <CaptureMeter height={METER_HEIGHT} />}
          <CaptureTimer />
          <CaptureControls />
        </View>
      }
    >
      {hasFullLayout && <ModePills isLocked selectedMode={request.mode} />}
      {request.mode === 'translate' && (
        <LanguagePairRow
          isLocked
          pair={request}
          onChange={(pair) => controller.setLanguagePair(pair)}
        />
      )}
      <LiveLineList />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingBottom: 16 },
});
