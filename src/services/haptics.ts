import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Haptic feedback is optional: a device without a vibration motor must not fail the action. */
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
