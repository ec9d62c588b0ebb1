/** Keeps a flow socket open while the app is online and in the foreground, and polls without one. */
import {focusManager, onlineManager} from '@tanstack/react-query';
import type {Unsubscribe} from '../device/system';
import {type FlowSocketHandlers, openFlowSocket} from './flowSocket';
import type {RequestScope} from './sendRequest';
import {getAccessToken} from './tokenRefresh';

const POLL_INTERVAL_MS = 5_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export type ConnectionMode = 'connecting' | 'live' | 'polling' | 'offline';

interface Handlers extends Omit<FlowSocketHandlers, 'onFailure'> {
  onPoll(): void;
}

export interface LiveConnection {
  getMode(): ConnectionMode;
  /** `listener` is told of mode changes. The connection runs while it has a listener. */
  subscribe(listener: () => void): Unsubscribe;
}

/** The jitter spreads the phones' reconnections after a server restart. */
const getRetryDelay = (failureCount: number): number =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
  (0.5 + Math.random() / 2);

/** Connects, and reconnects after each failure, until the returned function is called. */
const maintainSocket = (
  scope: RequestScope,
  handlers: Handlers,
  setMode: (mode: ConnectionMode) => void,
): (() => void) => {
  let isStopped = false;
  let isLive = false;
  let failureCount = 0;
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(
    () => !isLive && handlers.onPoll(),
    POLL_INTERVAL_MS,
  );

  const scheduleRetry = (rejectedToken?: string): void => {
    isLive = false;
    setMode('polling');
    const delay = getRetryDelay(failureCount);
    retryTimer = setTimeout(() => connectSocket(rejectedToken), delay);
    failureCount += 1;
  };

  const handleReady = (): void => {
    isLive = true;
    failureCount = 0;
    setMode('live');
    handlers.onReady();
  };

  const connectSocket = async (rejectedToken?: string): Promise<void> => {
    const accessToken = await getAccessToken(rejectedToken).catch(() => null);
    if (isStopped) {
      return;
    }
    if (!accessToken) {
      scheduleRetry(rejectedToken);
      return;
    }
    closeSocket = openFlowSocket(
      {...scope, accessToken},
      {
        onReady: handleReady,
        onChange: handlers.onChange,
        onFailure: isUnauthorized =>
          scheduleRetry(isUnauthorized ? accessToken : undefined),
      },
    );
  };

  setMode('connecting');
  connectSocket();
  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    clearTimeout(retryTimer);
    closeSocket?.();
  };
};

export const createLiveConnection = (
  scope: RequestScope,
  handlers: Handlers,
): LiveConnection => {
  const listeners = new Set<() => void>();
  let socketMode: ConnectionMode = 'connecting';
  let stopSocket: (() => void) | undefined;

  const setSocketMode = (mode: ConnectionMode): void => {
    socketMode = mode;
    listeners.forEach(listener => listener());
  };

  const updateSocket = (): void => {
    if (
      listeners.size > 0 &&
      onlineManager.isOnline() &&
      focusManager.isFocused()
    ) {
      stopSocket ??= maintainSocket(scope, handlers, setSocketMode);
    } else {
      stopSocket?.();
      stopSocket = undefined;
      setSocketMode('connecting');
    }
  };

  return {
    getMode: () => (onlineManager.isOnline() ? socketMode : 'offline'),
    subscribe(listener) {
      // The managers keep a Set, so each subscription needs a function of its own.
      const subscriptions = [
        onlineManager.subscribe(() => updateSocket()),
        focusManager.subscribe(() => updateSocket()),
      ];
      listeners.add(listener);
      updateSocket();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        listeners.delete(listener);
        updateSocket();
      };
    },
  };
};
