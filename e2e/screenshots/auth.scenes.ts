import {expect, test} from '../support/fixtures';
import {captureScene, demoTest, getDemoCredentials} from './capture';

test('login', async ({phone}) => {
  await phone.launchApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScene(phone, 'login');
  await phone.getButton('Sign in').click();
  await captureScene(phone, 'login-invalid');
  await phone.submitLogin(getDemoCredentials('hugo.teles'));
  await expect(phone.getText('Contact your clinic')).toBeVisible();
  await captureScene(phone, 'login-rejected');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'login-offline');
});

test('temporary password', async ({backend, patient, phone}) => {
  const {temporaryPassword} = await backend.runCommand([
    'reset-password',
    `--login=${patient.login}`,
  ]);
  await phone.launchApp();
  await phone.submitLogin({login: patient.login, password: temporaryPassword});
  await expect(phone.getHeading('Choose a new password')).toBeVisible();
  await captureScene(phone, 'new-password');
});

demoTest('clinic picker and settings', async ({phone}) => {
  await phone.launchApp();
  await phone.submitLogin(getDemoCredentials('ana.ribeiro'));
  await expect(phone.getHeading('Choose a clinic')).toBeVisible();
  await captureScene(phone, 'clinic-picker');
  await phone.getButton('Clínica Aurora').click();
  await phone.getTab('Settings').click();
  await captureScene(phone, 'settings');
  await phone.getButton('Language').click();
  await captureScene(phone, 'settings-language');
  await phone.getButton('Close').click();
  await phone.getButton('Change password').click();
  await phone.getButton('Save password').click();
  await captureScene(phone, 'change-password-invalid');
  await phone.getButton('Back').click();
  await phone.getButton('Sign out').click();
  await captureScene(phone, 'settings-logout');
});
