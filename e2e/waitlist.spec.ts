import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mailbox';

test('a cancellation is refilled from the waiting list', async ({
  backend,
  clinic,
  patient,
  otherPatient,
  phone,
}) => {
  const email = `${patient.login}@example.com`;
  await backend.runSql(
    'UPDATE patient SET email = $1 WHERE id = $2',
    email,
    patient.patientId,
  );
  const earlier = await clinic.bookAppointment(
    otherPatient,
    getClinicInstant(2, '11:00'),
  );
  await clinic.bookAppointment(patient, getClinicInstant(9, '14:00'));
  await phone.logIn(patient);
  await phone.getButton('14:00 · Cleaning').click();
  await phone.getButton('Want an earlier time?').click();
  await phone.page.getByRole('checkbox', {name: 'Morning'}).click();
  await phone.getButton('Join the waiting list').click();
  await expect(phone.getButton("You're on the waiting list")).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getTab('Visits').click();
  await expect(phone.getButton('Any day · Morning')).toBeVisible();
  await otherPatient.api.post(`/appointments/${earlier.id}/cancel`);
  await waitForMail(email, 'A time has opened up');
  await phone.getTab('Home').click();

  await phone.getButton('A time has opened up').click();
  await phone.getButton('Take this time').click();

  await expect(phone.getHeading('Your visit was moved')).toBeVisible();
  await expect(phone.getText('11:00 · Cleaning')).toBeVisible();
});
