import {getClinicDate, getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

const selectSlot = async (phone: Phone, time: string) => {
  await phone.getButton('Book a visit').click();
  await phone.getOption(time).click();
};

test('acceptance 3: a booking appears for the patient and on the staff agenda', async ({
  patient,
  staff,
  phone,
  secondPhone,
}) => {
  await phone.logIn(patient);
  await selectSlot(phone, '14:00');

  await phone.getButton('at 14:00').click();

  await phone.getButton('See my appointments').click();
  await expect(phone.getButton(/14:00.*Cleaning.*Scheduled/)).toBeVisible();
  await secondPhone.logIn(staff);
  await secondPhone.getTab('Agenda').click();
  await expect(secondPhone.getText('Ana Ribeiro')).toBeVisible();
  await expect(secondPhone.getText(/Scheduled$/)).toBeVisible();
});

test('acceptance 4: the second patient to confirm a slot is rejected', async ({
  patient,
  otherPatient,
  phone,
  secondPhone,
}) => {
  await phone.logIn(patient);
  await secondPhone.logIn(otherPatient);
  await selectSlot(phone, '14:00');
  await selectSlot(secondPhone, '14:00');
  await phone.getButton('at 14:00').click();
  await expect(phone.getHeading("You're booked")).toBeVisible();

  await secondPhone.getButton('at 14:00').click();

  await expect(secondPhone.toast).toContainText('Slot no longer available');
  await expect(secondPhone.getOption('14:00')).toBeHidden();
});

test('booking opens on the first day with a free slot', async ({
  patient,
  staff,
  phone,
}) => {
  await staff.api.post('/blocks', {
    start: getClinicInstant(0, '00:00'),
    end: getClinicInstant(7, '16:00'),
    reason: 'Holiday',
  });
  await phone.logIn(patient);

  await phone.getButton('Book a visit').click();

  await expect(
    phone.getOption(`${getClinicDate(7, 'MMMM d')}, 2 free`),
  ).toBeChecked();
});

test('a retry after a lost response books once', async ({patient, phone}) => {
  await phone.logIn(patient);
  await selectSlot(phone, '14:00');
  await phone.page.route(
    '**/api/appointments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await phone.getButton('at 14:00').click();
  await expect(phone.toast).toContainText('Needs connection');

  await phone.getButton('at 14:00').click();

  await expect(phone.getHeading("You're booked")).toBeVisible();
  expect((await patient.api.get('/appointments')).items).toHaveLength(1);
});

test.describe('in another time zone', () => {
  test.use({timezoneId: 'Asia/Kathmandu'});

  test('times are clinic times, and say so', async ({
    clinic,
    patient,
    phone,
  }) => {
    await clinic.bookAppointment(patient, getClinicInstant(2, '14:00'));

    await phone.logIn(patient);

    await expect(phone.getText('14:00 · Cleaning')).toBeVisible();
    await expect(
      phone.getText(/Times are in the clinic's time zone/),
    ).toBeVisible();
  });
});
