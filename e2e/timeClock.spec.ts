import {getClinicDate, getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';

const LAT_50_M_AWAY = -23.56095;
const LAT_400_M_AWAY = -23.557803;

test('acceptance 9: an entry 400 m from the clinic is rejected and stored', async ({
  staff,
  phone,
}) => {
  await phone.logIn(staff);
  await phone.updateDevice({lat: LAT_400_M_AWAY});
  await phone.getButton('Time clock').click();

  await phone.getButton('Clock in').click();

  await expect(phone.toast).toContainText(
    'Refused: you are 400 m from the clinic',
  );
  await expect(phone.getText('Refused: too far')).toBeVisible();
  expect(await staff.api.get('/clock')).toMatchObject({
    items: [{accepted: false}],
  });
});

test('acceptance 10: an entry 50 m from the clinic is accepted, and the button becomes Clock out', async ({
  staff,
  phone,
}) => {
  await phone.logIn(staff);
  await phone.updateDevice({lat: LAT_50_M_AWAY});
  await phone.getButton('Time clock').click();

  await phone.getButton('Clock in').click();

  await expect(phone.getButton('Clock out')).toBeVisible();
  expect(await staff.api.get('/clock')).toMatchObject({
    items: [{accepted: true}],
  });
});

test('the distance appears after precise location is allowed in the settings', async ({
  staff,
  phone,
}) => {
  await phone.logIn(staff);
  await phone.updateDevice({lat: LAT_50_M_AWAY, isLocationPrecise: false});
  await phone.getButton('Time clock').click();

  await phone.getButton('Open settings').click();

  await expect(phone.getText('50 m from the clinic')).toBeVisible();
});

test('a manager replaces a forgotten clock-out', async ({
  staff,
  manager,
  phone,
}) => {
  const correction = {userId: staff.userId, reason: 'Phone was off'};
  await manager.api.post('/clock/corrections', {
    ...correction,
    kind: 'in',
    at: getClinicInstant(-2, '08:00'),
  });
  await manager.api.post('/clock/corrections', {
    ...correction,
    kind: 'out',
    at: getClinicInstant(-1, '07:55'),
  });
  await phone.logIn(manager);
  await phone.openScreen('TimesheetDay', {
    userId: staff.userId,
    date: getClinicDate(-2),
  });

  await phone.getButton('07:55').click();
  await phone.getField('Reason').fill('Forgot to clock out');
  await phone.getButton('Void entry').click();
  await phone.getButton('Add entry').click();
  await phone.getButton(/^Time/).click();
  await phone.sheet.getByLabel('Time').fill('17:30');
  await phone.getButton('Done').click();
  await phone.getField('Reason').fill('Left at closing');
  await phone.getButton('Save').click();

  await expect(phone.getText('9h 30m')).toBeVisible();
});
