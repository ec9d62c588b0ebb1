import {dragCard, getCard, getColumn, openBoard} from './support/careFlow';
import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';

const START = getClinicInstant(0, '14:00');

test('a card dropped on the next column changes its stage', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await phone.logIn(staff);
  await openBoard(phone);

  await dragCard(phone, getCard(phone, 'Scheduled'), 330);
  await phone.page.mouse.up();

  await expect(getCard(phone, 'Checked in')).toContainText('0 min');
  await expect(phone.getText('Ana Ribeiro')).toHaveCount(1);
  await expect(phone.sheet).toBeHidden();
});

test('a card held at the edge scrolls the board to the last stage', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await phone.logIn(staff);
  await openBoard(phone);

  await dragCard(phone, getCard(phone, 'Scheduled'), 385);
  await expect(getColumn(phone, 'Finished')).toBeInViewport({ratio: 0.9});
  await phone.page.mouse.up();

  await expect(getCard(phone, 'Finished')).toBeVisible();
  await expect(phone.sheet).toContainText('Ana Ribeiro');
});

test("another user's change ends the drag of a long-pressed card", async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(patient, START);
  await phone.logIn(staff);
  await openBoard(phone);
  await getCard(phone, 'Scheduled').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('Ana Ribeiro')).toHaveCount(2);

  await staff.api.post(`/appointments/${id}/status`, {
    status: 'checked_in',
    expectedStatus: 'scheduled',
  });

  await expect(getCard(phone, 'Checked in')).toBeVisible();
  await expect(phone.getText('Ana Ribeiro')).toHaveCount(1);
});

test('a rejected drop returns the card and says why', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  await clinic.bookAppointment(staff, START, {
    patientId: patient.patientId,
    isWalkIn: true,
  });
  await phone.logIn(staff);
  await openBoard(phone);
  await getColumn(phone, 'Checked in').scrollIntoViewIfNeeded();

  await dragCard(phone, getCard(phone, 'Checked in'), 5);
  await expect(getColumn(phone, 'Scheduled')).toBeInViewport({ratio: 0.9});
  await phone.page.mouse.up();

  await expect(phone.toast).toContainText('Only a manager');
  await expect(phone.getText('Ana Ribeiro')).toHaveCount(1);
  await expect(getCard(phone, 'Checked in')).toBeInViewport({ratio: 0.9});
});

test("a manager reverts a stage from the card's menu", async ({
  clinic,
  patient,
  manager,
  phone,
}) => {
  await clinic.bookAppointment(manager, START, {
    patientId: patient.patientId,
    isWalkIn: true,
  });
  await phone.logIn(manager);
  await openBoard(phone);

  await getCard(phone, 'Checked in').click();
  await phone.getButton('Move back to “Scheduled”').click();

  await expect(getCard(phone, 'Scheduled')).toBeVisible();
});

test('a late arrival whose time was taken is offered a walk-in', async ({
  backend,
  clinic,
  patient,
  otherPatient,
  staff,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(patient, START);
  await backend.runSql(
    "UPDATE appointment SET status = 'no_show' WHERE id = $1",
    id,
  );
  await clinic.bookAppointment(otherPatient, START);
  await phone.logIn(staff);
  await openBoard(phone);

  await phone.getButton('1 no-show today').click();
  await phone.getButton('Arrived late').click();

  await expect(phone.getButton('Add as a walk-in')).toBeVisible();
});

test('the board polls without its socket, and goes live when it returns', async ({
  clinic,
  patient,
  staff,
  phone,
}) => {
  let isSocketBlocked = true;
  await phone.page.routeWebSocket('**/ws/flow', socket =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  const {id} = await clinic.bookAppointment(patient, START);
  await phone.logIn(staff);
  await openBoard(phone, 'Every 5 s');
  await expect(getCard(phone, 'Scheduled')).toBeVisible();

  await staff.api.post(`/appointments/${id}/status`, {
    status: 'checked_in',
    expectedStatus: 'scheduled',
  });

  await expect(getCard(phone, 'Checked in')).toBeVisible();
  isSocketBlocked = false;
  await expect(phone.getText('Live')).toBeVisible({timeout: 40_000});
});
