import {expect, test} from '../support/fixtures';
import {captureScene} from './capture';

test('password reset', async ({phone}) => {
  await phone.launchApp();
  await phone.getButton('Forgot your password?').click();
  await expect(phone.getButton('Send code')).toBeVisible();
  await captureScene(phone, 'forgot-password');
  await phone.getField('Login').fill('ana.ribeiro');
  await phone.getButton('Send code').click();
  await expect(phone.getField('Code')).toBeVisible();
  await captureScene(phone, 'reset-password');
  await phone.page.route(/password-reset$/, route =>
    route.fulfill({json: {isMailEnabled: false}}),
  );
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Contact your clinic')).toBeVisible();
  await captureScene(phone, 'forgot-password-without-mail');
});

test('recovery e-mail and link code', async ({patient, phone}) => {
  await phone.logIn(patient);
  await phone.openScreen('AddClinic');
  await captureScene(phone, 'add-clinic');
  await phone.openScreen('RecoveryEmail');
  await phone.getField('E-mail').fill('ana@example.com');
  await phone.getField('Current password').fill(patient.password);
  await captureScene(phone, 'recovery-email');
  await phone.getButton('Send code').click();
  await expect(phone.sheet).toBeVisible();
  await captureScene(phone, 'recovery-email-code');
});
