import {watchDeviceSettings} from './deviceSettings';

/** react-native-web derives AppState from the page's visibility, so the setting replaces that. */
export const installFakeAppState = (): void => {
  let isHidden = false;
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    get: () => (isHidden ? 'hidden' : 'visible'),
  });
  watchDeviceSettings(({isInBackground}) => {
    if (isInBackground !== isHidden) {
      isHidden = isInBackground;
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
};
