import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

demoTest('booking', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Clínica Aurora');
  await phone.getButton('Book a visit').click();
  await phone.getButton('Later days').click();
  await expect(phone.getButton('Earlier days')).toBeEnabled();
  await phone
    .getOption(/^\d\d:\d\d$/)
    .first()
    .click();
  await captureScene(phone, 'booking');
  await phone.getButton('Service').click();
  await captureScene(phone, 'booking-services');
  await phone.getOption('Manutenção de aparelho').click();
  await phone.getButton(/^Professional.*Rafael/).click();
  await captureScene(phone, 'booking-professionals');
  await phone.getButton('Close').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'booking-offline');
});

demoTest('my appointments', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Clínica Aurora');
  await phone.getTab('Visits').click();
  await phone.getTab('Past').click();
  await captureScene(phone, 'my-appointments');
  await phone.getButton('Finished').first().click();
  await captureScene(phone, 'my-appointment-finished');
  await phone.getButton('Back').click();
  await phone.getTab('Upcoming').click();
  await phone.getButton('Scheduled').last().click();
  await captureScene(phone, 'my-appointment');
  await phone.getButton('Reschedule').click();
  await captureScene(phone, 'booking-reschedule');
  await phone.getButton('Back').click();
  await phone.getButton('Cancel appointment').click();
  await captureScene(phone, 'my-appointment-cancel');
  await phone.getButton('Keep appointment').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'my-appointment-offline');
});

test('a new patient', async ({patient, phone}) => {
  await phone.logIn(patient);
  await captureScene(phone, 'home-empty');
  await phone.getTab('Visits').click();
  await captureScene(phone, 'my-appointments-empty');
  await phone.getButton('Book appointment').click();
  await phone.getOption('14:00').click();
  await phone.getButton('at 14:00').click();
  await expect(phone.getHeading("You're booked")).toBeVisible();
  await expect(phone.getButton('Finish your health history')).toBeVisible();
  await captureScene(phone, 'booking-confirmation');
  await phone.getButton('See my appointments').click();
  await phone.getButton('Scheduled').click();
  await captureScene(phone, 'my-appointment-after-cutoff');
});

test('booking without slots', async ({backend, clinic, patient, phone}) => {
  await stallRequests(phone, /api\/availability/);
  await phone.logIn(patient);
  await phone.getButton('Book a visit').click();
  await captureScene(phone, 'booking-loading');
  await backend.runSql(
    'UPDATE professional SET active = false WHERE clinic_id = $1',
    clinic.id,
  );
  await phone.openScreen('BookAppointment', {});
  await expect(phone.getHeading("Booking isn't open yet")).toBeVisible();
  await captureScene(phone, 'booking-unavailable');
});

test('my appointments without a response', async ({patient, phone}) => {
  await failRequests(phone, /period=past/);
  await stallRequests(phone, /period=upcoming/);
  await phone.logIn(patient);
  await phone.getTab('Visits').click();
  await captureScene(phone, 'my-appointments-loading');
  await phone.getTab('Past').click();
  await captureScene(phone, 'my-appointments-error');
});
