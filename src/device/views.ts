import type {Ref} from 'react';

/** Shown while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  languageTag: string;
  isDark: boolean;
  accentColor: string;
  label: string;
  onChange(value: string): void;
  /** Called only by a picker that is a dialog. */
  onDismiss(): void;
}

/** Fills its parent. */
export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan(payload: string): void;
  /** Called if the device has no usable camera. */
  onError(): void;
}

export interface SignatureCanvasHandle {
  clearStrokes(): void;
}

/** Fills its parent, which must not be inside a scrolling or touchable view. */
export interface SignatureCanvasProps {
  ref: Ref<SignatureCanvasHandle>;
  inkColor: string;
  /** Called after each stroke with a transparent PNG as a data URI. */
  onChange(imageUri: string): void;
}

/** Fills its parent. */
export interface PdfViewerProps {
  /** A URI from the FileStore. */
  uri: string;
  onError(): void;
}
