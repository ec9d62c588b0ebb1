/** `failed` includes a lockout after too many attempts. */
export type BiometricResult =
  'verified' | 'cancelled' | 'failed' | 'unavailable';

interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** Neither method rejects. */
export interface Biometrics {
  /** Returns false if the device has no sensor, or nothing is enrolled. */
  isAvailable(): Promise<boolean>;
  verifyUser(prompt: BiometricPrompt): Promise<BiometricResult>;
}
