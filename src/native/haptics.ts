import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A buzz that says "saved". A tablet with no motor rejects it, which must not look like a failed save. */
export function buzzSaved(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
