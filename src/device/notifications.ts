import type {Unsubscribe} from './system';

export interface LocalNotification {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  /** The category that Android lists in the app's notification settings. */
  channel: {id: string; name: string};
  title: string;
  body: string;
  /** Passed to the press listener. */
  payload: string;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  /** `timestamp` is in epoch milliseconds, and must be in the future. */
  scheduleNotification(
    notification: LocalNotification,
    timestamp: number,
  ): Promise<void>;
  /** Lists both the scheduled and the displayed notifications. */
  listNotificationIds(): Promise<string[]>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Takes one listener, which also receives the press that launched the app. */
  subscribeToPresses(listener: (payload: string) => void): Unsubscribe;
}
