export type PermissionName = 'camera' | 'location' | 'notifications';

/** The system prompts again after `denied`. Only its settings undo `blocked`. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Shows no prompt. Android reports `blocked` as `denied` here. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Returns false if the user granted only an approximate location. */
  isLocationPrecise(): Promise<boolean>;
  openSettings(): Promise<void>;
}
