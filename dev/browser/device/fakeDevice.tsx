import {Fragment} from 'react';
import {ScrollView, View} from 'react-native';
import type {Device} from '../../../src/device/Device';
import {
  getDeviceSettings,
  updateDeviceSettings,
  watchDeviceSettings,
} from './deviceSettings';
import FakeDatePicker from './FakeDatePicker';
import {fakeFiles} from './fakeFiles';
import {fakeImagePicker} from './fakeImagePicker';
import {fakeLocation} from './fakeLocation';
import {fakeNotifications} from './fakeNotifications';
import {fakePermissions} from './fakePermissions';
import FakeQrScanner from './FakeQrScanner';
import FakeSafeAreaProvider from './FakeSafeAreaProvider';
import FakeSignatureCanvas from './FakeSignatureCanvas';
import {createFakeStorage} from './fakeStorage';

export const fakeDevice: Device = {
  secureStorage: createFakeStorage('secure:'),
  keyValueStorage: createFakeStorage('app:'),
  connectivity: {
    subscribe: listener =>
      watchDeviceSettings(({isAirplaneMode}) => listener(!isAirplaneMode)),
  },
  locale: {
    getLanguageCodes: () =>
      navigator.languages.map(tag => new Intl.Locale(tag).language),
  },
  clipboard: {
    getString: async () => getDeviceSettings().clipboardText,
    setString: clipboardText => updateDeviceSettings({clipboardText}),
  },
  // The browser has no splash screen or on-screen keyboard.
  splash: {hide: async () => undefined},
  keyboard: {
    Provider: Fragment,
    AwareScrollView: props => <ScrollView {...props} />,
    StickyView: ({children}) => children,
    AvoidingView: props => <View {...props} />,
  },
  permissions: fakePermissions,
  biometrics: {
    isAvailable: async () =>
      getDeviceSettings().biometricResult !== 'unavailable',
    verifyUser: async () => getDeviceSettings().biometricResult,
  },
  notifications: fakeNotifications,
  location: fakeLocation,
  files: fakeFiles,
  imagePicker: fakeImagePicker,
  datePicker: {isDialog: false, Picker: FakeDatePicker},
  SafeAreaProvider: FakeSafeAreaProvider,
  QrScanner: FakeQrScanner,
  SignatureCanvas: FakeSignatureCanvas,
  PdfViewer: ({uri}) => (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{flex: 1, border: 0}}
    />
  ),
};
