import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_CORNER_RADIUS } from '@/theme/layout';
import { LAYOUT_TIMING } from '@/theme/motion';
import { useTheme } from '@/theme/theme';

import type { ActionSheetOptions, SheetAction } from './action-sheet-store';
import { Grabber } from './Grabber';
import { GroupedRow } from './GroupedRow';
import { GroupedSection } from './GroupedSection';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.85;

export function ActionSheet({
  title,
  actions,
  onClosed,
}: ActionSheetOptions & { onClosed: () => void }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const selectedActionRef = useRef<SheetAction>(null);

  function closeSheet() {
    sheetRef.current?.close();
  }

  function selectAction(action: SheetAction) {
    selectedActionRef.current = action;
    closeSheet();
  }

  function handleClosed() {
    const selectedAction = selectedActionRef.current;
    selectedActionRef.current = null;
    onClosed();
    selectedAction?.onPress();
  }

  return (
    <ModalOverlay onRequestClose={closeSheet}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        enablePanDownToClose
        maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
        animationConfigs={LAYOUT_TIMING}
        backdropComponent={Backdrop}
        handleComponent={Grabber}
        backgroundStyle={[styles.background, { backgroundColor: colors.sheet }]}
        onClose={handleClosed}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="headline"
              numberOfLines={2}

              style={styles.title}
            >
              {title}
            </Text>
          )}
          <GroupedSection>
            {actions.map((action, index) => (
              <GroupedRow key={index} {...action} onPress={() => selectAction(action)} />
            ))}
          </GroupedSection>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalOverlay>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close menu"
      accessibilityHint=""
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
  },
  title: { marginHorizontal: 32, marginVertical: 8, textAlign: 'center' },
});
