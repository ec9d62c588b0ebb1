import {
  getAgendaCard,
  getGridPoint,
  openAgenda,
  pickValue,
  startCardDrag,
} from './support/agenda';
import {getClinicDate, getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';

test('a tap on free time books a new caller there', async ({staff, phone}) => {
  await openAgenda(phone, staff);
  const {x, y} = await getGridPoint(phone, 'Dr. Rafael Lima', '11:00');

  await phone.page.mouse.click(x, y);
  await phone.getButton(/^Patient/).click();
  await phone.sheet.locator('input').fill('Carla Mendes');
  await phone.sheet.getByRole('button', {name: /Register|New patient/}).click();
  await phone.getButton('Register patient').click();
  await phone.getButton(/^Service/).click();
  await phone.getOption('Filling').click();
  await expect(phone.getButton(/^Duration/)).toContainText('30 min');
  await phone.getButton('Book appointment').click();

  await expect(getAgendaCard(phone, 'Carla Mendes')).toHaveAccessibleName(
    /11:00 · Filling · Dr. Rafael Lima · Scheduled/,
  );
});

test('a booking across midnight needs a confirmation and shows on the next day', async ({
  patient,
  staff,
  phone,
}) => {
  await openAgenda(phone, staff);
  await pickValue(phone, 'Go to date', getClinicDate(41));
  await phone.openScreen('AppointmentForm', {
    patient: {id: patient.patientId, name: 'Ana Ribeiro'},
    start: getClinicInstant(40, '23:30'),
  });

  await phone.getButton('Book appointment').click();
  await phone.getButton('Book anyway').click();

  await expect(getAgendaCard(phone, 'Ana Ribeiro')).toHaveAccessibleName(
    /23:30/,
  );
});

test('a walk-in joins the queue', async ({clinic, staff, phone}) => {
  await clinic.createMember('patient', 'Ana Ribeiro');
  await openAgenda(phone, staff);
  await phone.getButton('Add to agenda').click();
  await phone.getButton('New appointment').click();
  await phone.getOption('Walk-in').click();
  await phone.getButton(/^Patient/).click();
  await phone.getButton('Ana Ribeiro').click();

  await phone.getButton('Add to waiting room').click();

  await phone.getButton('1 waiting').click();
  await expect(phone.sheet).toContainText('Ana Ribeiro');
});

test('a drag moves an appointment to another time and professional', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '11:00'));
  await openAgenda(phone, staff);

  await startCardDrag(phone, getAgendaCard(phone, 'Ana Ribeiro'));
  const {x, y} = await getGridPoint(phone, 'Dr. Rafael Lima', '12:00');
  await phone.page.mouse.move(x, y, {steps: 5});
  await phone.page.mouse.up();
  await phone.getButton('Move appointment').click();

  await expect(getAgendaCard(phone, 'Ana Ribeiro')).toHaveAccessibleName(
    /12:00 · Cleaning · Dr. Rafael Lima/,
  );
});

test('a cancellation elsewhere ends the drag of that appointment', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(
    patient,
    getClinicInstant(0, '11:00'),
  );
  await openAgenda(phone, staff);
  await startCardDrag(phone, getAgendaCard(phone, 'Ana Ribeiro'));

  await staff.api.post(`/appointments/${id}/cancel`);

  await expect(phone.getText('Ana Ribeiro')).toHaveCount(0);
});

test("a professional's week receives their new bookings live", async ({
  clinic,
  patient,
  otherPatient,
  staff,
  phone,
}) => {
  await openAgenda(phone, staff);
  await phone.getButton('Dr. Rafael Lima, see the week').click();
  await expect(phone.getButton(/^Monday/)).toBeVisible();

  await clinic.bookAppointment(otherPatient, getClinicInstant(0, '14:00'));
  await clinic.bookAppointment(patient, getClinicInstant(0, '14:00'), {
    professionalId: clinic.professionalIds[1],
  });

  await expect(getAgendaCard(phone, 'Ana Ribeiro')).toBeVisible();
  await expect(getAgendaCard(phone, 'Bruno Costa')).toBeHidden();
});

test('a block lists the appointments that it overlaps, and can be removed', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '11:00'));
  await openAgenda(phone, staff);
  await phone.getButton('Add to agenda').click();
  await phone.getButton('Block time').click();
  await phone.getField('Reason').fill('Team meeting');
  await pickValue(phone, 'Starts', '11:30');
  await pickValue(phone, 'Ends', '12:30');

  await phone.getButton('Block time').click();

  await expect(phone.getText('1 appointment is in this period')).toBeVisible();
  await phone.getButton('Done').click();
  await phone.getButton('Team meeting').last().click();
  await phone.getButton('Remove block').click();
  await expect(phone.getButton('Team meeting')).toHaveCount(0);
});

test("Today switches from a clinician's own day to the whole clinic", async ({
  clinic,
  patient,
  otherPatient,
  clinician,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '14:00'));
  await clinic.bookAppointment(otherPatient, getClinicInstant(0, '15:00'), {
    professionalId: clinic.professionalIds[1],
  });
  await phone.logIn(clinician);
  await expect(phone.getButton('Scheduled')).toContainText(['Ana Ribeiro']);
  await expect(phone.getText('Bruno Costa')).toBeHidden();

  await phone.getButton('Whole clinic').click();

  await expect(phone.getButton('Scheduled')).toContainText([
    'Ana Ribeiro',
    'Bruno Costa',
  ]);
});
