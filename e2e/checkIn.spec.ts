import {getCard, openBoard} from './support/careFlow';
import {createClinic} from './support/clinic';
import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';

const START = getClinicInstant(0, '14:00');

test("acceptance 5: a patient's scan moves their card on the staff board within 5 seconds", async ({
  clinic,
  patient,
  staff,
  phone,
  secondPhone,
}) => {
  await clinic.bookAppointment(patient, START);
  await secondPhone.logIn(staff);
  await openBoard(secondPhone);
  await expect(getCard(secondPhone, 'Scheduled')).toBeVisible();
  await phone.logIn(patient);
  await phone.getButton('Check in').click();

  await phone.updateDevice(await staff.api.get('/checkin/qr'));

  await expect(getCard(secondPhone, 'Checked in')).toBeVisible({
    timeout: 5_000,
  });
  await expect(phone.toast).toContainText('Checked in');
  await expect(phone.getText('Checked in')).toBeVisible();
});

test("acceptance 6: another clinic's QR code shows an error and changes nothing", async ({
  backend,
  clinic,
  patient,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(patient, START);
  const otherClinic = await createClinic(backend, {name: 'Clínica Boreal'});
  const otherStaff = await otherClinic.createMember('staff', 'Rita Melo');
  await phone.logIn(patient);
  await phone.getButton('Check in').click();

  await phone.updateDevice(await otherStaff.api.get('/checkin/qr'));

  await expect(
    phone.getText('This QR code is from another clinic'),
  ).toBeVisible();
  expect(await patient.api.get(`/appointments/${id}`)).toMatchObject({
    status: 'scheduled',
  });
});

test('a patient who blocked the camera types the code', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  const {checkInCode} = await clinic.bookAppointment(staff, START, {
    patientId: patient.patientId,
  });
  await phone.logIn(patient);
  await phone.updateDevice({cameraPermission: 'blocked'});
  await phone.getButton('Check in').click();
  await expect(phone.getHeading('Camera access is off')).toBeVisible();

  await phone.getButton('Type a code instead').click();
  await phone.getField('Check-in code').fill(checkInCode.toLowerCase());
  await phone.getField('Check-in code').press('Enter');

  await expect(phone.getText('Checked in')).toBeVisible();
  await expect(phone.sheet).toBeHidden();
});

test('with several appointments today, the patient chooses one', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await clinic.bookAppointment(patient, getClinicInstant(0, '16:00'));
  await phone.logIn(patient);
  await phone.openScreen('CheckIn', {});

  await phone.updateDevice(await staff.api.get('/checkin/qr'));
  await phone.getOption('16:00').click();

  await expect(phone.toast).toContainText('Checked in');
  expect(await patient.api.get('/appointments')).toMatchObject({
    items: [{status: 'scheduled'}, {status: 'checked_in'}],
  });
});

test('a rejection names the patient for a user with several memberships', async ({
  clinic,
  staff,
  phone,
}) => {
  await clinic.addMembership(staff, 'patient');
  await phone.logIn(staff, 'Patient');
  await phone.getButton('Check in').click();

  await phone.updateDevice(await staff.api.get('/checkin/qr'));

  await expect(
    phone.getText('Paula Nunes: No appointment today'),
  ).toBeVisible();
});
