import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifications} from '../notifications';

let activeListener: ((payload: string) => void) | null = null;
let pendingPayload: string | null = null;
let lastPressedId: string | undefined;

const deliverPendingPress = (): void => {
  if (activeListener && pendingPayload) {
    activeListener(pendingPayload);
    pendingPayload = null;
  }
};

const handlePress = (notification: Notification | undefined): void => {
  const payload = notification?.data?.payload;
  // Android reports a press that launches the app both as an event and as the initial one.
  if (typeof payload === 'string' && notification?.id !== lastPressedId) {
    lastPressedId = notification?.id;
    pendingPayload = payload;
    deliverPendingPress();
  }
};

const handleEvent = async ({type, detail}: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
};

// Registered on import, because a press can arrive before React mounts.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const subscribeToPresses: Notifications['subscribeToPresses'] =
  listener => {
    activeListener = listener;
    deliverPendingPress();
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
    }
    return () => {
      activeListener = null;
    };
  };
