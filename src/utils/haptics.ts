import * as Haptics from 'expo-haptics';

export function playPressHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playWarningHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
