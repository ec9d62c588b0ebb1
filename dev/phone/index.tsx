/** The debug entry: App with the native device modules, and the server of `npm run dev`. */
import type {FC} from 'react';
import {AppRegistry, DevSettings, NativeModules} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {nativeDevice} from '../../src/device/native/nativeDevice';
import {FakePushGateway} from '../FakePushGateway';
import {getDevelopmentApiUrl} from './developmentApiUrl';

const apiUrl = getDevelopmentApiUrl(
  NativeModules.SourceCode.getConstants().scriptURL,
);
const pushGateway = new FakePushGateway();

DevSettings.addMenuItem('Send a test push', () =>
  pushGateway.emitTestMessage(),
);

const DebugApp: FC = () => (
  <App device={nativeDevice} pushGateway={pushGateway} apiUrl={apiUrl} />
);

AppRegistry.registerComponent(appName, () => DebugApp);
