import uuid from 'react-native-uuid';
import {listNotifications} from '../src/api/generated/notifications';
import type {PushGateway, PushListener} from '../src/api/PushGateway';
import type {Unsubscribe} from '../src/device/system';
import {showToast} from '../src/utils/toast';

export class FakePushGateway implements PushGateway {
  private readonly listeners = new Set<PushListener>();

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Emits a copy of the user's newest notification, so that a press opens a real row. */
  async emitTestMessage(): Promise<void> {
    const page = await listNotifications({limit: 1}).catch(() => null);
    const notification = page?.items[0];
    if (!notification) {
      showToast('info', 'A test push needs a user who has a notification.');
      return;
    }
    const message = {...notification, id: uuid.v4(), readAt: null};
    this.listeners.forEach(listener => listener(message));
  }
}
