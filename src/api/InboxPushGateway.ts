import {focusManager, onlineManager} from '@tanstack/react-query';
import type {Unsubscribe} from '../device/system';
import {listNotifications} from './generated/notifications';
import type {PushGateway, PushListener} from './PushGateway';

const POLL_INTERVAL_MS = 20_000;
const PAGE_SIZE = 20;

/** Push without a vendor: polls the server's inbox while the app is in the foreground. */
export class InboxPushGateway implements PushGateway {
  /** The bearer token selects the inbox, so devices need no token of their own. */
  async register(): Promise<string> {
    return 'inbox';
  }

  onMessage(listener: PushListener): Unsubscribe {
    // Null until the first response, whose notifications predate the subscription.
    let knownIds: Set<string> | null = null;
    const abortController = new AbortController();

    const pollInbox = async (): Promise<void> => {
      if (!focusManager.isFocused() || !onlineManager.isOnline()) {
        return;
      }
      // The next poll recovers from a failed one.
      const page = await listNotifications(
        {limit: PAGE_SIZE},
        {signal: abortController.signal},
      ).catch(() => null);
      if (!page) {
        return;
      }
      knownIds ??= new Set(page.items.map(({id}) => id));
      for (const notification of page.items.reverse()) {
        if (!notification.readAt && !knownIds.has(notification.id)) {
          knownIds.add(notification.id);
          listener(notification);
        }
      }
    };

    pollInbox();
    const timer = setInterval(pollInbox, POLL_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(pollInbox);
    return () => {
      abortController.abort();
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }
}
