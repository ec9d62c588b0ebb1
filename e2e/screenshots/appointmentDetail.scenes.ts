import {openAgenda, pickValue} from '../support/agenda';
import {getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

demoTest('an appointment in the room', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getButton('In room').click();
  await captureScene(phone, 'appointment-in-room');
  await phone.getText('Appointment booked').scrollIntoViewIfNeeded();
  await captureScene(phone, 'appointment-history');
  await phone.getTab('Notes').click();
  await captureScene(phone, 'appointment-notes');
});

demoTest('a scheduled appointment', async ({phone}) => {
  await openAgenda(phone, getDemoCredentials('paula.nunes'));
  await phone.getButton('Ana Ribeiro').click();
  await captureScene(phone, 'appointment-scheduled');
  await phone.getButton('Appointment options').click();
  await captureScene(phone, 'appointment-options');
  await phone.getButton('Cancel appointment').click();
  await captureScene(phone, 'appointment-cancel');
  await phone.getButton('Keep appointment').click();
  await phone.getButton('Appointment options').click();
  await phone.getButton('Move appointment').click();
  await captureScene(phone, 'appointment-move');
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'appointment-offline');
});

test('finishing an appointment', async ({clinic, patient, manager, phone}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '14:00'));
  await phone.logIn(manager);
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Check in').click();
  await phone.getButton('Start visit').click();
  await phone.getButton('Finish visit').click();
  await expect(phone.getButton('Not now')).toBeVisible();
  await captureScene(phone, 'appointment-follow-up');
  await phone.getButton('Not now').click();
  await captureScene(phone, 'appointment-finished');
  await phone.getButton('Set the return').click();
  await phone.getOption('6 months').click();
  await phone.getButton('Book it now').scrollIntoViewIfNeeded();
  await captureScene(phone, 'appointment-recall');
});

test('the appointment form', async ({clinic, staff, phone}) => {
  await clinic.createMember('patient', 'Ana Ribeiro');
  await phone.logIn(staff);
  await phone.getButton('New appointment').click();
  await phone.getButton('Book appointment').click();
  await captureScene(phone, 'appointment-form-invalid');
  await phone.getButton(/^Patient/).click();
  await phone.getButton('Ana Ribeiro').click();
  await phone.getOption('17:00').click();
  await captureScene(phone, 'appointment-form');
  await pickValue(phone, 'Time', '19:00');
  await phone.getButton('Book appointment').click();
  await expect(phone.getButton('Book anyway')).toBeEnabled();
  await captureScene(phone, 'appointment-form-outside-hours');
  await phone.getButton('Close').click();
  await phone.getOption('Walk-in').click();
  await captureScene(phone, 'appointment-form-walk-in');
});

test('changes by a colleague', async ({clinic, patient, staff, phone}) => {
  const {id} = await clinic.bookAppointment(
    patient,
    getClinicInstant(2, '14:00'),
  );
  await phone.logIn(staff);
  await phone.openScreen('AppointmentDetail', {appointmentId: id});
  await captureScene(phone, 'appointment-future');
  await phone.getTab('Notes').click();
  await phone.getField('Staff notes').fill('Needs a receipt for her insurer.');
  await staff.api.put(`/appointments/${id}/notes`, {
    notes: 'Will bring X-rays from another clinic.',
    expectedNotes: '',
  });
  await expect(phone.getButton('Keep both')).toBeVisible();
  await captureScene(phone, 'appointment-notes-conflict');
  await staff.api.post(`/appointments/${id}/cancel`, {reason: 'Travelling'});
  await phone.getTab('Details').click();
  await expect(phone.getText('Travelling')).toBeVisible();
  await captureScene(phone, 'appointment-cancelled');
});

test('an appointment without a response', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(
    patient,
    getClinicInstant(2, '14:00'),
  );
  await stallRequests(phone, /\/api\/(appointments\/|services)/);
  await phone.logIn(staff);
  await phone.openScreen('AppointmentForm', {});
  await captureScene(phone, 'appointment-form-loading');
  await phone.openScreen('AppointmentDetail', {appointmentId: id});
  await captureScene(phone, 'appointment-loading');
  await failRequests(phone, /\/api\/appointments\//);
  await phone.launchApp();
  await expect(phone.getTab('Today')).toBeVisible();
  await phone.openScreen('AppointmentDetail', {appointmentId: id});
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScene(phone, 'appointment-error');
});
