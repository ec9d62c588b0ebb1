import {StackActions} from '@react-navigation/native';
import {i18n} from '../../src/i18n/i18n';
import type {Locale} from '../../src/i18n/locales';
import {navigationRef} from '../../src/navigation/navigationState';
import {updateDeviceSettings} from './device/deviceSettings';
import {notificationStore, pressNotification} from './device/fakeNotifications';
import {fakePushGateway} from './pushGateway';

/** What the panel, e2e tests and screenshot scenes reach through `window.automation`. */
export const automation = {
  updateDeviceSettings,
  pressNotification,
  listNotifications: () => notificationStore.getState().notifications,
  emitTestPush: () => fakePushGateway.emitTestMessage(),
  async changeLanguage(locale: Locale): Promise<void> {
    await i18n.changeLanguage(locale);
  },
  openScreen(name: string, params?: object): void {
    navigationRef.dispatch(StackActions.push(name, params));
  },
};
