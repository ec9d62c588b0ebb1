import type {
  LocalNotification,
  Notifications,
} from '../../../src/device/notifications';
import {createSharedStore} from './sharedStore';

interface FakeNotification extends LocalNotification {
  /** Set if the notification is scheduled. */
  timestamp?: number;
}

export const notificationStore = createSharedStore<{
  notifications: FakeNotification[];
  /** A press that the app has not received yet. */
  pressedPayload: string | null;
}>('deviceNotifications', {notifications: [], pressedPayload: null});

const listNotificationsExcept = (ids: string[]): FakeNotification[] =>
  notificationStore
    .getState()
    .notifications.filter(({id}) => !ids.includes(id));

const addNotification = async (notification: FakeNotification): Promise<void> =>
  notificationStore.updateState({
    notifications: [
      ...listNotificationsExcept([notification.id]),
      notification,
    ],
  });

export const pressNotification = ({id, payload}: LocalNotification): void =>
  notificationStore.updateState({
    notifications: listNotificationsExcept([id]),
    pressedPayload: payload,
  });

export const fakeNotifications: Notifications = {
  showNotification: addNotification,
  scheduleNotification: (notification, timestamp) =>
    addNotification({...notification, timestamp}),
  listNotificationIds: async () =>
    notificationStore.getState().notifications.map(({id}) => id),
  cancelNotifications: async ids =>
    notificationStore.updateState({
      notifications: listNotificationsExcept(ids),
    }),
  subscribeToPresses(listener) {
    const deliverPress = (): void => {
      const {pressedPayload} = notificationStore.getState();
      if (pressedPayload) {
        notificationStore.updateState({pressedPayload: null});
        listener(pressedPayload);
      }
    };
    deliverPress();
    return notificationStore.subscribe(deliverPress);
  },
};
