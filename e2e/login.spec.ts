import {randomUUID} from 'node:crypto';
import {createClinic} from './support/clinic';
import {getClinicDate} from './support/clinicTime';
import {expect, test} from './support/fixtures';

test('acceptance 1: two memberships lead to the clinic picker', async ({
  backend,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {
    name: 'Centro Médico Ipê',
    platform: 'medical',
  });
  await otherClinic.addMembership(patient, 'patient');
  await phone.launchApp();

  await phone.submitLogin(patient);

  await expect(phone.getButton('Patient')).toContainText([
    'Centro Médico Ipê',
    'Clínica Aurora',
  ]);
});

test('acceptance 2: an incorrect password creates no session', async ({
  patient,
  phone,
}) => {
  await phone.launchApp();

  await phone.submitLogin({login: patient.login, password: randomUUID()});

  await expect(phone.getText('Invalid credentials')).toBeVisible();
  expect(await phone.readStorage()).not.toContain('refreshToken');
});

test('a blocked account is told to contact the clinic', async ({
  backend,
  patient,
  phone,
}) => {
  await backend.runSql(
    'UPDATE user_account SET is_blocked = true WHERE id = $1',
    patient.userId,
  );
  await phone.launchApp();

  await phone.submitLogin(patient);

  await expect(phone.getText('Contact your clinic')).toBeVisible();
});

test('an incorrect current password is shown under its field', async ({
  patient,
  phone,
}) => {
  await phone.logIn(patient);
  await phone.getTab('Settings').click();
  await phone.getButton('Change password').click();

  await phone.getField('Current password').fill(randomUUID());
  await phone.getField('New password').fill(patient.login);
  await phone.getField('Repeat the new password').fill(patient.login);
  await phone.getButton('Save password').click();

  await expect(phone.getText("This isn't your current password")).toBeVisible();
  await expect(phone.getField('Current password')).toBeFocused();
});

test('logging in after an expiry returns to the selected slot', async ({
  backend,
  patient,
  phone,
}) => {
  await phone.logIn(patient);
  await phone.getButton('Book a visit').click();
  await phone.getOption(getClinicDate(2, 'MMMM d,')).click();
  await phone.getOption('14:00').click();
  await backend.runSql(
    'DELETE FROM auth_session WHERE user_id = $1',
    patient.userId,
  );
  await phone.getButton('at 14:00').click();

  await phone.getField('Password').fill(patient.password);
  await phone.getButton('Sign in').click();

  await expect(phone.getOption('14:00')).toBeChecked();
});
