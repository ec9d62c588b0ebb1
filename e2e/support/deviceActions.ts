import {expect} from '@playwright/test';
import type {Credentials} from './api';
import type {Phone} from './phone';

/** Logs in on a phone that has biometrics, and waits for the offer. */
export const openBiometricOffer = async (
  phone: Phone,
  credentials: Credentials,
) => {
  await phone.launchApp();
  await phone.updateDevice({biometricResult: 'verified'});
  await phone.submitLogin(credentials);
  await expect(phone.getButton('Use biometrics')).toBeVisible();
};

export const enableBiometrics = async (
  phone: Phone,
  credentials: Credentials,
) => {
  await openBiometricOffer(phone, credentials);
  await phone.getButton('Use biometrics').click();
  await expect(phone.toast).toContainText('Biometric unlock is on');
};

export const suspendApp = async (phone: Phone, durationMinutes: number) => {
  await phone.updateDevice({isInBackground: true});
  await phone.page.clock.setSystemTime(Date.now() + durationMinutes * 60_000);
  await phone.updateDevice({isInBackground: false});
};

/** Lists the phone's scheduled 'reminders' or its displayed 'updates'. */
export const listNotifications = async (phone: Phone, channelId: string) => {
  const notifications = await phone.page.evaluate(() =>
    window.automation.listNotifications(),
  );
  return notifications.filter(({channel}) => channel.id === channelId);
};

export const waitForNotifications = async (
  phone: Phone,
  channelId: string,
  count: number,
) => {
  await expect
    .poll(() => listNotifications(phone, channelId))
    .toHaveLength(count);
  return listNotifications(phone, channelId);
};

export const pressNotification = (
  phone: Phone,
  notification: Parameters<typeof window.automation.pressNotification>[0],
) =>
  phone.page.evaluate(
    pressed => window.automation.pressNotification(pressed),
    notification,
  );

/** Restarts the app with a press that the fake device has not delivered yet. */
export const launchFromNotification = async (
  phone: Phone,
  {payload}: {payload: string},
) => {
  await phone.page.addInitScript(
    state => localStorage.setItem('deviceNotifications', state),
    JSON.stringify({pressedPayload: payload}),
  );
  await phone.launchApp();
};
