import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

export const haptics = {
  // Error is the longest of the system's notification patterns.
  playAlarm: () => notificationAsync(NotificationFeedbackType.Error),
  playTick: () => selectionAsync(),
}
