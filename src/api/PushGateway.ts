import type {Unsubscribe} from '../device/system';
import type {NotificationRead} from './generated/api.schemas';

export type PushListener = (message: NotificationRead) => void;

/** Delivers the server's notifications. The entry point passes one to App. */
export interface PushGateway {
  /** Returns the token that addresses this device. */
  register(): Promise<string>;
  onMessage(listener: PushListener): Unsubscribe;
}
