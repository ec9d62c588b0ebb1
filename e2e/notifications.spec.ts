import {createClinic} from './support/clinic';
import {getClinicDate, getClinicInstant} from './support/clinicTime';
import {
  launchFromNotification,
  listNotifications,
  pressNotification,
  suspendApp,
  waitForNotifications,
} from './support/deviceActions';
import {CONTRACT_TEXT, releaseDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {createProposedPlan} from './support/plans';

const START = getClinicInstant(3, '14:00');

const openFromInbox = async (phone: Phone, title: string) => {
  await phone.getButton(/^Notifications/).click();
  await phone.getButton(`Unread · ${title}`).click();
};

test('the bell counts notifications until they are read', async ({
  clinic,
  patient,
  phone,
  staff,
}) => {
  const {id} = await clinic.bookAppointment(staff, START, {
    patientId: patient.patientId,
  });
  await staff.api.post(`/appointments/${id}/cancel`);
  await phone.logIn(patient);

  // A first booking also assigns an anamnesis form.
  await phone.getButton('Notifications, 3 unread').click();
  await phone.getButton('Unread · Appointment cancelled').click();
  await expect(phone.getText('Cancelled')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Unread/)).toHaveCount(2);
  await phone.getButton('Mark all as read').click();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Notifications$/)).toBeVisible();
});

test('a signature request opens its document', async ({
  patient,
  phone,
  staff,
}) => {
  await releaseDocument(staff, patient);
  await phone.logIn(patient);

  await openFromInbox(phone, 'Document to sign');

  await expect(phone.getText(CONTRACT_TEXT)).toBeVisible();
});

test('a proposed quote opens its plan', async ({
  clinic,
  patient,
  phone,
  staff,
}) => {
  await createProposedPlan(clinic, staff, patient);
  await phone.logIn(patient);

  await openFromInbox(phone, 'Quote to review');

  await expect(phone.getButton('Accept quote')).toBeVisible();
});

test("a patient's booking opens the professional's view of it", async ({
  clinic,
  clinician,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await phone.logIn(clinician);

  await openFromInbox(phone, 'Appointment booked');

  await expect(phone.getText('Check-in code')).toBeVisible();
});

test('a polled notification opens its appointment in its own clinic', async ({
  backend,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {name: 'Centro Médico Ipê'});
  const {patientId} = await otherClinic.addMembership(patient, 'patient');
  const receptionist = await otherClinic.createMember('staff', 'Iara Melo');
  const {id} = await otherClinic.bookAppointment(
    receptionist,
    getClinicInstant(2, '10:00'),
    {patientId},
  );
  await phone.launchApp();
  await phone.updateDevice({pushGateway: 'inbox'});
  const firstPoll = phone.page.waitForResponse(/notifications\?limit/);
  await phone.logIn(patient, 'Clínica Aurora');
  await firstPoll;
  await receptionist.api.post(`/appointments/${id}/reschedule`, {start: START});

  await suspendApp(phone, 0);
  const [notification] = await waitForNotifications(phone, 'updates', 1);
  await pressNotification(phone, notification);

  expect(notification).toMatchObject({
    title: 'Appointment moved',
    body: `Centro Médico Ipê · ${getClinicDate(3, 'EEE, MMM d')}, 14:00`,
  });
  await expect(phone.getButton('Cancel appointment')).toBeVisible();
  await expect(phone.getButton('Centro Médico Ipê')).toBeVisible();
});

test('the fake gateway emits a test message', async ({
  clinic,
  clinician,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await phone.logIn(clinician);
  await phone.waitUntilStored('hasPromptedForNotifications');

  await phone.page.evaluate(() => window.automation.emitTestPush());

  expect(await waitForNotifications(phone, 'updates', 1)).toMatchObject([
    {title: 'Appointment booked'},
  ]);
});

test("another clinic's reminder opens its appointment from a cold start", async ({
  backend,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {name: 'Centro Médico Ipê'});
  await otherClinic.bookAppointment(
    await otherClinic.addMembership(patient, 'patient'),
    START,
  );
  await phone.logIn(patient, 'Clínica Aurora');
  const [reminder] = await waitForNotifications(phone, 'reminders', 2);

  await launchFromNotification(phone, reminder);

  await expect(phone.getButton('Cancel appointment')).toBeVisible();
  await expect(phone.getButton('Centro Médico Ipê')).toBeVisible();
});

test('reminders follow a rescheduled appointment', async ({
  clinic,
  patient,
  phone,
  staff,
}) => {
  const {id} = await clinic.bookAppointment(patient, START);
  await phone.logIn(patient);
  await waitForNotifications(phone, 'reminders', 2);

  await staff.api.post(`/appointments/${id}/reschedule`, {
    start: getClinicInstant(5, '10:00'),
  });
  await phone.getTab('Visits').click();

  await expect
    .poll(() => listNotifications(phone, 'reminders'))
    .toMatchObject([
      {timestamp: Date.parse(getClinicInstant(4, '10:00'))},
      {timestamp: Date.parse(getClinicInstant(5, '08:00'))},
    ]);
});

test('an ended membership loses its reminders', async ({
  backend,
  clinic,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {name: 'Centro Médico Ipê'});
  await otherClinic.addMembership(patient, 'patient');
  await clinic.bookAppointment(patient, START);
  await phone.logIn(patient, 'Centro Médico Ipê');
  await waitForNotifications(phone, 'reminders', 2);

  await backend.runSql(
    'UPDATE membership SET active = false WHERE id = $1',
    patient.membershipId,
  );
  await suspendApp(phone, 0);

  await expect.poll(() => listNotifications(phone, 'reminders')).toEqual([]);
});
