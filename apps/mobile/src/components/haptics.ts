import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  record: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effectName: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effectName]().catch((error: unknown) => {
    console.warn(`Haptic effect "${effectName}" failed`, error);
  });
}
