/** The release entry. Debug builds start from dev/phone/index.tsx. */
/* global process */
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {InboxPushGateway} from './src/api/InboxPushGateway';
import {nativeDevice} from './src/device/native/nativeDevice';

const appProps = {
  device: nativeDevice,
  pushGateway: new InboxPushGateway(),
  // Inlined at build time by babel.config.js.
  apiUrl: process.env.API_URL,
};

const ReleaseApp = () => createElement(App, appProps);

AppRegistry.registerComponent(appName, () => ReleaseApp);
