import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone with no motor has nothing to report, so a failure is dropped. */
export function celebrate(): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
}
