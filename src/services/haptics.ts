import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof IOS_HAPTICS;

// On Android the functions above drive the motor directly and ignore the system's touch-feedback setting.
const ANDROID_HAPTICS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

export function triggerHaptic(kind: HapticKind) {
  const feedback =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]) : IOS_HAPTICS[kind]();
  // The call rejects on a device that does not support the effect.
  feedback.catch(() => undefined);
}
