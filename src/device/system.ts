export type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports the current state and each change. `null` is an unknown state. */
  subscribe(listener: (isConnected: boolean | null) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface Clipboard {
  getString(): Promise<string>;
  setString(text: string): void;
}

export interface Splash {
  hide(): Promise<void>;
}
