import {getAgendaCard} from './support/agenda';
import {getClinicInstant} from './support/clinicTime';
import {expect, test as baseTest} from './support/fixtures';

/** Each test starts on the staff's Today, which lists this appointment. */
const test = baseTest.extend<{appointment: {id: string; checkInCode: string}}>({
  appointment: [
    async ({clinic, patient, staff, phone}, provide) => {
      const appointment = await clinic.bookAppointment(
        staff,
        getClinicInstant(0, '14:00'),
        {patientId: patient.patientId},
      );
      await phone.logIn(staff);
      await expect(phone.getButton('Ana Ribeiro')).toBeVisible();
      await provide(appointment);
    },
    {auto: true},
  ],
});

test('a move to a suggested slot appears in the history', async ({phone}) => {
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Appointment options').click();
  await phone.getButton('Move appointment').click();
  await phone.getOption('16:00').click();

  await phone.getButton('Move appointment').click();

  await expect(phone.getHeading('Ana Ribeiro · 16:00')).toBeVisible();
  await expect(phone.getText(/^Moved from .*14:00 to .*16:00/)).toBeVisible();
});

test('a cancelled appointment keeps its reason, and the filter shows it', async ({
  phone,
}) => {
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Appointment options').click();
  await phone.getButton('Cancel appointment').click();
  await phone.getField('Reason').fill('Travelling');

  await phone.getButton('Cancel appointment').click();

  await expect(phone.getText('Travelling')).toBeVisible();
  await phone.openScreen('Tabs', {screen: 'AgendaTab'});
  await phone.getButton('Filter agenda').click();
  await phone.getOption('Show').click();
  await expect(getAgendaCard(phone, 'Ana Ribeiro')).toContainText('Cancelled');
});

test('an appointment moved to another date offers Move instead of Check in', async ({
  appointment,
  staff,
  phone,
}) => {
  await phone.getButton('Ana Ribeiro').click();
  await expect(phone.getButton('Check in')).toBeVisible();

  await staff.api.post(`/appointments/${appointment.id}/reschedule`, {
    start: getClinicInstant(1, '14:00'),
  });

  await expect(phone.getButton('Move appointment')).toBeVisible();
  await expect(phone.getButton('Check in')).toBeHidden();
});

test('a recall that was skipped on finishing can be set later', async ({
  staff,
  phone,
}) => {
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Other stages').click();
  await phone.getButton('Finish visit').click();
  await phone.getButton('Not now').click();

  await phone.getButton('Set the return').click();
  await phone.getOption('6 months').click();

  await expect(phone.toast).toContainText('Return set for');
  await expect(phone.getButton('Book it now')).toContainText('Return set for');
  expect(await staff.api.get('/recalls')).toMatchObject({
    items: [{patientName: 'Ana Ribeiro', isDue: false}],
  });
});

test("a notes draft survives a restart and merges with a colleague's edit", async ({
  appointment,
  manager,
  phone,
}) => {
  const path = `/appointments/${appointment.id}`;
  await phone.getButton('Ana Ribeiro').click();
  await phone.getTab('Notes').click();
  await phone.getField('Staff notes').fill('Needs a receipt');
  await manager.api.put(`${path}/notes`, {
    notes: 'Brings X-rays',
    expectedNotes: '',
  });
  await phone.launchApp();
  await phone.getButton('Ana Ribeiro').click();
  await phone.getTab('Notes').click();

  await phone.getButton('Keep both').click();
  await phone.getButton('Save notes').click();

  await expect(phone.toast).toContainText('Notes saved');
  expect((await manager.api.get(path)).notes).toBe(
    'Brings X-rays\nNeeds a receipt',
  );
});

test('a listed appointment opens offline, read-only', async ({
  appointment,
  phone,
}) => {
  await phone.setAirplaneMode(true);

  await phone.getButton('Ana Ribeiro').click();

  await expect(phone.getText(appointment.checkInCode)).toBeVisible();
  await expect(phone.getButton('Mark as confirmed')).toBeDisabled();
});
