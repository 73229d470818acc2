import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/Banner';
import { SCREEN_MARGIN } from '@/theme/layout';

import { listWarnings } from './capture-warnings';
import { useRecorderState } from './use-recorder';

/** The running capture's warnings, with the screen's side margins. */
export function CaptureWarnings() {
  const warnings = useRecorderState(useShallow(listWarnings));
  if (warnings.length === 0) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {warnings.map(({ icon, message }) => (
        <Banner key={icon} tone="warning" icon={icon} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
