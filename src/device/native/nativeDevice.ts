import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '../Device';
import {secureStorage} from './secureStorage';

export const nativeDevice: Partial<Device> = {
  secureStorage,
  keyValueStorage: createAsyncStorage('prontia'),
  connectivity: {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected)),
  },
  locale: {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  },
  clipboard: Clipboard,
  splash: {hide: () => BootSplash.hide({fade: true})},
  SafeAreaProvider,
};
