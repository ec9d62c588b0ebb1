import {
  getAgendaCard,
  getGridPoint,
  openAgenda,
  pickValue,
  startCardDrag,
} from '../support/agenda';
import {getClinicDate, getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const APPOINTMENT_LIST = /\/api\/appointments\?/;

demoTest('today and the agenda', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await captureScene(phone, 'today');
  await phone.getButton('Whole clinic').click();
  await phone.getButton('Returns and waiting list').scrollIntoViewIfNeeded();
  await captureScene(phone, 'today-follow-up');
  await phone.getTab('Agenda').click();
  await captureScene(phone, 'agenda-day');
  await phone.getButton('Filter agenda').click();
  await captureScene(phone, 'agenda-filter');
  await phone.getOption('Everyone').click();
  await phone.getOption(/^Week/).click();
  await captureScene(phone, 'agenda-week');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'agenda-offline');
});

demoTest("a physician's day", async ({phone}) => {
  await phone.logIn(getDemoCredentials('otavio.reis'));
  await captureScene(phone, 'today-medical');
  await phone.getButton('Walk-in').click();
  await captureScene(phone, 'appointment-form-medical');
  await phone.getButton(/^Professional/).click();
  await captureScene(phone, 'appointment-form-busy-professionals');
});

test('the queue', async ({clinic, patient, otherPatient, staff, phone}) => {
  for (const [index, {patientId}] of [patient, otherPatient].entries()) {
    await staff.api.post('/appointments', {
      patientId,
      professionalId: clinic.professionalIds[index],
      serviceId: clinic.serviceIds[index],
      isWalkIn: true,
    });
  }
  await openAgenda(phone, staff);
  await phone.getButton('2 waiting').click();
  await captureScene(phone, 'agenda-queue');
});

test('an empty day', async ({staff, phone}) => {
  await phone.logIn(staff);
  await captureScene(phone, 'today-empty');
  await phone.getTab('Agenda').click();
  await captureScene(phone, 'agenda-empty');
  await phone.getButton('Add to agenda').click();
  await captureScene(phone, 'agenda-add');
  await phone.getButton('Close').click();
  await phone.getTab('Today').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'today-offline');
});

test('a clinic without professionals', async ({
  backend,
  clinic,
  staff,
  phone,
}) => {
  await backend.runSql(
    'UPDATE professional SET active = false WHERE clinic_id = $1',
    clinic.id,
  );
  await phone.logIn(staff);
  await phone.getTab('Agenda').click();
  await captureScene(phone, 'agenda-no-professionals');
});

test('a day without a response', async ({staff, phone}) => {
  await stallRequests(phone, APPOINTMENT_LIST);
  await phone.logIn(staff);
  await captureScene(phone, 'today-loading');
  await phone.getTab('Agenda').click();
  await captureScene(phone, 'agenda-loading');
  await failRequests(phone, APPOINTMENT_LIST);
  await phone.launchApp();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScene(phone, 'today-error');
  await phone.getTab('Agenda').click();
  await captureScene(phone, 'agenda-error');
});

test('dragging and blocking', async ({clinic, patient, staff, phone}) => {
  await clinic.bookAppointment(patient, getClinicInstant(1, '08:00'));
  await openAgenda(phone, staff);
  await pickValue(phone, 'Go to date', getClinicDate(1));
  await startCardDrag(phone, getAgendaCard(phone, 'Ana Ribeiro'));
  const {x, y} = await getGridPoint(phone, 'Dr. Rafael Lima', '09:00');
  await phone.page.mouse.move(x, y, {steps: 5});
  await captureScene(phone, 'agenda-dragging');
  await phone.page.mouse.up();
  await captureScene(phone, 'agenda-drop');
  await phone.getButton('Cancel').click();
  await phone.getButton('Add to agenda').click();
  await phone.getButton('Block time').click();
  await phone.getButton('Block time').click();
  await captureScene(phone, 'block-form-invalid');
  await phone.getField('Reason').fill('Team meeting');
  await pickValue(phone, 'Starts', '08:30');
  await pickValue(phone, 'Ends', '10:00');
  await captureScene(phone, 'block-form');
  await phone.getButton('Block time').click();
  await expect(phone.getHeading('Time blocked')).toBeVisible();
  await captureScene(phone, 'block-affected');
  await phone.getButton('Done').click();
  await phone.getButton('Team meeting').last().click();
  await captureScene(phone, 'block-remove');
});
