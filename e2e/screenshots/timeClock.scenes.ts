import {getClinicDate, getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const TIME_CLOCK_ROUTES = /api\/(clock|timesheets)/;

demoTest("the team's timesheets", async ({phone}) => {
  await phone.logIn(getDemoCredentials('helena.dias'), 'Clínica Aurora');
  await phone.getButton('Time clock').click();
  await captureScene(phone, 'time-clock-empty');
  await phone.getButton('Timesheet').click();
  await captureScene(phone, 'timesheet');
  await phone.getTab('Team').click();
  await captureScene(phone, 'timesheet-team');
  await phone.getButton('Paula Nunes').click();
  await captureScene(phone, 'timesheet-employee');
});

demoTest('the time clock', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getButton('Time clock').click();
  await captureScene(phone, 'time-clock');
  await phone.updateDevice({lat: -23.557803});
  await captureScene(phone, 'time-clock-outside');
  await phone.updateDevice({locationPermission: 'blocked'});
  await captureScene(phone, 'time-clock-permission');
  await phone.updateDevice({lat: -23.56095, accuracyM: 240});
  await phone.getButton('Open settings').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'time-clock-offline');
});

test('a forgotten clock-out', async ({manager, phone}) => {
  const {userId, api} = manager;
  const correction = {userId, reason: 'Phone was off'};
  await api.post('/clock/corrections', {
    ...correction,
    kind: 'in',
    at: getClinicInstant(-1, '08:00'),
  });
  await phone.logIn(manager);
  await phone.getButton('Time clock').click();
  await captureScene(phone, 'time-clock-overdue');
  await api.post('/clock', {
    kind: 'out',
    lat: -23.56095,
    lng: -46.6559,
    accuracyM: 12,
  });
  await phone.openScreen('TimesheetDay', {userId, date: getClinicDate(-1)});
  await captureScene(phone, 'timesheet-day');
  await phone.getButton('Confirm shift').click();
  await captureScene(phone, 'timesheet-confirm-shift');
  await phone.getButton('Cancel').click();
  await phone.getButton('Clock out').click();
  await captureScene(phone, 'timesheet-void-entry');
  await phone.getButton('Cancel').click();
  await phone.getButton('Add entry').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Fill in this field').first()).toBeVisible();
  await captureScene(phone, 'clock-correction-invalid');
  await phone.openScreen('EmployeeTimesheet', {
    userId,
    userName: 'Helena Dias',
    month: getClinicDate(-60, 'yyyy-MM'),
  });
  await captureScene(phone, 'timesheet-empty');
});

test('the time clock without a response', async ({staff, phone}) => {
  await failRequests(phone, TIME_CLOCK_ROUTES);
  await phone.logIn(staff);
  await phone.getButton('Time clock').click();
  await captureScene(phone, 'time-clock-error');
  await phone.getButton('Timesheet').click();
  await captureScene(phone, 'timesheet-error');
  await stallRequests(phone, TIME_CLOCK_ROUTES);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'timesheet-loading');
  await phone.getButton('Back').click();
  await captureScene(phone, 'time-clock-loading');
});
