import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mailbox';

const waitForCode = async (email: string, subject: string) =>
  String(/\d{8}/.exec(await waitForMail(email, subject)));

test('a user confirms a recovery e-mail with the mailed code', async ({
  patient,
  phone,
}) => {
  const email = `${patient.login}@example.com`;
  await phone.logIn(patient);
  await phone.getTab('Settings').click();
  await phone.getButton('Recovery e-mail').click();
  await phone.getField('E-mail').fill(email);
  await phone.getField('Current password').fill(patient.password);
  await phone.getButton('Send code').click();

  await phone
    .getField('Code')
    .fill(await waitForCode(email, 'Confirm your e-mail'));
  await phone.getButton('Confirm e-mail').click();

  await expect(phone.getText(email)).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({
  patient,
  phone,
}) => {
  const email = `${patient.login}@example.com`;
  const password = randomUUID();
  await patient.api.patch('/me', {locale: 'en'});
  await patient.api.post('/me/email/code', {email, password: patient.password});
  await patient.api.post('/me/email', {
    code: await waitForCode(email, 'Confirm your e-mail'),
  });
  await phone.launchApp();
  await phone.getButton('Forgot your password?').click();
  await expect(phone.getButton('Send code')).toBeVisible();
  await phone.getField('Login').fill(patient.login);
  await phone.getButton('Send code').click();

  await phone
    .getField('Code')
    .fill(await waitForCode(email, 'Reset your password'));
  await phone.getField('New password').fill(password);
  await phone.getButton('Save password').click();

  await phone.submitLogin({login: patient.login, password});
  await expect(phone.getText('No visit booked')).toBeVisible();
});
