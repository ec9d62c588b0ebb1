import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '../Device';
import {biometrics} from './biometrics';
import {connectivity} from './connectivity';
import DatePickerDialog from './DatePickerDialog';
import {files} from './files';
import {imagePicker} from './imagePicker';
import InlineDatePicker from './InlineDatePicker';
import {keyboard} from './keyboard';
import {location} from './location';
import {notifications} from './notifications';
import PdfViewer from './PdfViewer';
import {permissions} from './permissions';
import QrScanner from './QrScanner';
import {secureStorage} from './secureStorage';
import SignatureCanvas from './SignatureCanvas';

export const nativeDevice: Device = {
  secureStorage,
  keyValueStorage: createAsyncStorage('prontia'),
  connectivity,
  locale: {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  },
  clipboard: Clipboard,
  splash: {hide: () => BootSplash.hide({fade: true})},
  permissions,
  biometrics,
  notifications,
  location,
  files,
  imagePicker,
  keyboard,
  datePicker:
    Platform.OS === 'android'
      ? {isDialog: true, Picker: DatePickerDialog}
      : {isDialog: false, Picker: InlineDatePicker},
  SafeAreaProvider,
  QrScanner,
  SignatureCanvas,
  PdfViewer,
};
