import type {ComponentType, PropsWithChildren} from 'react';
import type {Biometrics} from './biometrics';
import type {FileStore, ImagePicker} from './files';
import type {KeyboardComponents} from './keyboard';
import type {LocationProvider} from './location';
import type {Notifications} from './notifications';
import type {Permissions} from './permissions';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {Clipboard, Connectivity, DeviceLocale, Splash} from './system';
import type {
  DatePickerProps,
  PdfViewerProps,
  QrScannerProps,
  SignatureCanvasProps,
} from './views';

/** Everything that needs native code. The entry point passes it to App. */
export interface Device {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  locale: DeviceLocale;
  clipboard: Clipboard;
  splash: Splash;
  permissions: Permissions;
  biometrics: Biometrics;
  notifications: Notifications;
  location: LocationProvider;
  files: FileStore;
  imagePicker: ImagePicker;
  keyboard: KeyboardComponents;
  datePicker: {
    /** True if Picker opens its own dialog (Android), false if it is inline. */
    isDialog: boolean;
    Picker: ComponentType<DatePickerProps>;
  };
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  QrScanner: ComponentType<QrScannerProps>;
  SignatureCanvas: ComponentType<SignatureCanvasProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
