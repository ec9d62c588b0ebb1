import {dragCard, getCard, getColumn, openBoard} from '../support/careFlow';
import {getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const APPOINTMENT_LIST = /api\/appointments\?/;

demoTest('the care flow board', async ({phone}) => {
  await phone.logIn(getDemoCredentials('helena.dias'), 'Clínica Aurora');
  await openBoard(phone);
  await phone.getTab('Checked in').click();
  await expect(getColumn(phone, 'Scheduled')).not.toBeInViewport({ratio: 0.05});
  await captureScene(phone, 'care-flow');
  await phone.page.getByRole('group').getByRole('button').first().click();
  await captureScene(phone, 'care-flow-menu');
  await phone.getButton('Close').click();
  await phone.getButton('Filter by professional').click();
  await captureScene(phone, 'care-flow-filter');
  await phone.getOption('Marina').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'care-flow-offline');
});

test('a no-show and a drag', async ({
  backend,
  clinic,
  patient,
  otherPatient,
  staff,
  phone,
}) => {
  const start = getClinicInstant(0, '14:00');
  const {id} = await clinic.bookAppointment(otherPatient, start);
  await backend.runSql(
    "UPDATE appointment SET status = 'no_show' WHERE id = $1",
    id,
  );
  await clinic.bookAppointment(patient, start);
  await phone.page.routeWebSocket('**/ws/flow', socket => socket.close());
  await phone.logIn(staff);
  await openBoard(phone, 'Every 5 s');
  await phone.getButton('1 no-show today').click();
  await captureScene(phone, 'care-flow-no-shows');
  await phone.getButton('Arrived late').click();
  await expect(phone.getButton('Add as a walk-in')).toBeVisible();
  await captureScene(phone, 'care-flow-walk-in');
  await phone.getButton('Cancel').click();
  await dragCard(phone, getCard(phone, 'Scheduled'), 335);
  await captureScene(phone, 'care-flow-dragging');
});

test('the care flow board without cards', async ({staff, phone}) => {
  await failRequests(phone, APPOINTMENT_LIST);
  await phone.logIn(staff);
  await openBoard(phone);
  await captureScene(phone, 'care-flow-error');
  await stallRequests(phone, APPOINTMENT_LIST);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'care-flow-loading');
  await phone.page.unroute(APPOINTMENT_LIST);
  await phone.launchApp();
  await openBoard(phone);
  await captureScene(phone, 'care-flow-empty');
});
