import notifee, {
  AlarmType,
  AndroidImportance,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {lightColors} from '../../theme/colors';
import type {LocalNotification, Notifications} from '../notifications';
import {subscribeToPresses} from './notificationPresses';

const prepareNotification = async ({
  channel,
  payload,
  ...content
}: LocalNotification): Promise<Notification> => {
  // Creating an existing channel only updates its name. On iOS this does nothing.
  await notifee.createChannel({...channel, importance: AndroidImportance.HIGH});
  return {
    ...content,
    data: {payload},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without a pressAction, a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
};

export const notifications: Notifications = {
  async showNotification(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  async scheduleNotification(notification, timestamp) {
    await notifee.createTriggerNotification(
      await prepareNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm fires in Doze mode, and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  async listNotificationIds() {
    const scheduledIds = await notifee.getTriggerNotificationIds();
    const displayed = await notifee.getDisplayedNotifications();
    return [...scheduledIds, ...displayed.flatMap(({id}) => id ?? [])];
  },

  async cancelNotifications(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },

  subscribeToPresses,
};
