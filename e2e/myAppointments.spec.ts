import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';

test.describe('before the cutoff', () => {
  test.beforeEach(async ({clinic, patient, phone}) => {
    await clinic.bookAppointment(patient, getClinicInstant(3, '14:00'));
    await phone.logIn(patient);
    await phone.getTab('Visits').click();
    await phone.getButton('Cleaning').click();
    await expect(phone.getButton('Reschedule')).toBeVisible();
  });

  test('a patient confirms attendance', async ({phone}) => {
    await phone.getButton('Confirm attendance').click();

    await expect(phone.getText('Confirmed')).toBeVisible();
  });

  test('a patient reschedules', async ({phone}) => {
    await phone.getButton('Reschedule').click();
    await phone.getOption('16:00').click();
    await phone.getButton('Move to').click();

    await expect(phone.getHeading('Your visit was moved')).toBeVisible();
    await expect(phone.getText('16:00 · Cleaning')).toBeVisible();
  });

  test('a patient cancels', async ({phone}) => {
    await phone.getButton('Cancel appointment').click();
    await phone.sheet.getByRole('button', {name: 'Cancel appointment'}).click();

    await expect(phone.getText('Cancelled')).toBeVisible();
  });
});

test("after the cutoff, the screen says why and offers the clinic's phone", async ({
  clinic,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '14:00'));
  await phone.logIn(patient);

  await phone.getButton('14:00 · Cleaning').click();

  await expect(
    phone.getText(/Changes in the app close 24 h before/),
  ).toBeVisible();
  await expect(phone.getButton('(11) 5555-0100')).toBeVisible();
  await expect(phone.getButton('Cancel appointment')).toBeHidden();
});
