import {getClinicInstant} from './support/clinicTime';
import {
  enableBiometrics,
  openBiometricOffer,
  suspendApp,
  waitForNotifications,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';

test('after a cancelled prompt, biometrics unlock the cache offline', async ({
  clinic,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(2, '14:00'));
  await enableBiometrics(phone, patient);
  await phone.waitUntilStored('nextAppointment');
  await phone.setAirplaneMode(true);
  await phone.updateDevice({biometricResult: 'cancelled'});
  await phone.launchApp();
  await expect(phone.getButton('Unlock with biometrics')).toBeEnabled();
  await expect(phone.getText('14:00 · Cleaning')).toBeHidden();

  await phone.updateDevice({biometricResult: 'verified'});
  await phone.getButton('Unlock with biometrics').click();

  await expect(phone.getText('14:00 · Cleaning')).toBeVisible();
});

for (const [biometricResult, expectedMessage] of [
  ['failed', "We couldn't confirm it's you"],
  ['unavailable', "Biometrics aren't available right now"],
] as const) {
  test(`a prompt that is ${biometricResult} leads to the password`, async ({
    patient,
    phone,
  }) => {
    await enableBiometrics(phone, patient);
    await phone.updateDevice({biometricResult});
    await phone.launchApp();
    await expect(phone.getText(expectedMessage)).toBeVisible();

    await phone.getField('Password').fill(patient.password);
    await phone.getButton('Sign in').click();

    await expect(phone.getTab('Home')).toBeVisible();
  });
}

test('biometrics do not restore an expired AuthSession', async ({
  backend,
  patient,
  phone,
}) => {
  await enableBiometrics(phone, patient);
  await backend.runSql(
    'DELETE FROM auth_session WHERE user_id = $1',
    patient.userId,
  );

  await phone.launchApp();

  await expect(phone.getText(/Your session has ended/)).toBeVisible();
  await expect(phone.getButton('Unlock with biometrics')).toBeHidden();
});

test('relocking after five minutes keeps the open form', async ({
  patient,
  phone,
}) => {
  await enableBiometrics(phone, patient);
  await phone.openScreen('ChangePassword');
  await phone.getField('New password').fill('unsent input');
  await phone.updateDevice({biometricResult: 'cancelled'});

  await suspendApp(phone, 5.1);
  await expect(phone.getButton('Unlock with biometrics')).toBeEnabled();
  await expect(phone.getField('New password')).toBeHidden();
  await phone.submitLogin(patient);

  await expect(phone.getField('New password')).toHaveValue('unsent input');
});

test('four minutes in the background cover the app but do not lock it', async ({
  patient,
  phone,
}) => {
  await enableBiometrics(phone, patient);
  await phone.updateDevice({
    biometricResult: 'cancelled',
    isInBackground: true,
  });
  await expect(phone.page.getByRole('img', {name: 'Prontia'})).toBeVisible();

  await suspendApp(phone, 4);
  await phone.getTab('Settings').click();

  await expect(phone.page.getByRole('switch')).toBeChecked();
});

test('a declined offer is not repeated, and Settings can still accept it', async ({
  patient,
  phone,
}) => {
  await patient.api.patch('/me', {biometricEnabled: true});
  await openBiometricOffer(phone, patient);
  await phone.getButton('Not now').click();
  await phone.updateDevice({biometricResult: 'cancelled'});
  await phone.launchApp();
  await phone.getTab('Settings').click();
  await phone.updateDevice({biometricResult: 'verified'});

  await phone.page.getByRole('switch', {checked: false}).click();

  await expect(phone.page.getByRole('switch')).toBeChecked();
});

test('turning biometrics off in Settings removes the lock', async ({
  patient,
  phone,
}) => {
  await enableBiometrics(phone, patient);
  await phone.getTab('Settings').click();

  await phone.page.getByRole('switch').click();
  await expect(phone.page.getByRole('switch')).not.toBeChecked();
  await phone.updateDevice({biometricResult: 'cancelled'});
  await phone.launchApp();

  await expect(phone.getTab('Home')).toBeVisible();
});

test('a second user on a locked phone gets nothing of the first', async ({
  clinic,
  otherPatient,
  patient,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(
    patient,
    getClinicInstant(2, '14:00'),
  );
  await enableBiometrics(phone, patient);
  await phone.waitUntilStored('nextAppointment');
  await waitForNotifications(phone, 'reminders', 2);
  await phone.updateDevice({biometricResult: 'cancelled'});
  await suspendApp(phone, 6);

  await phone.submitLogin(otherPatient);

  await expect(phone.getButton('Use biometrics')).toBeVisible();
  await expect(phone.getText('No visit booked')).toBeVisible();
  await expect
    .poll(() => phone.readStorage())
    .not.toMatch(new RegExp(`Ana Ribeiro|${id}|${patient.membershipId}`));
});
