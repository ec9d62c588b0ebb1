import {
  createTitle,
  payTitle,
  registerSlip,
  SLIP_LINE,
} from '../support/billing';
import {getClinicDate} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const TITLES_PATH = /api\/titles/;
const UNANSWERED_STATES = [
  ['loading', stallRequests],
  ['error', failRequests],
] as const;

demoTest('my finances', async ({phone}) => {
  await phone.logIn(
    getDemoCredentials('ana.ribeiro'),
    /Clínica Aurora.*Patient/,
  );
  await phone.getTab('Finances').click();
  await captureScene(phone, 'my-finances');
  await phone.getButton('Receipt').last().scrollIntoViewIfNeeded();
  await captureScene(phone, 'my-finances-paid');
  await phone.getButton('2 of 4').click();
  await captureScene(phone, 'my-title');
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'my-finances-offline');
});

demoTest('my finances in a clinic without Pix', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Centro Médico Ipê');
  await phone.getTab('Finances').click();
  await captureScene(phone, 'my-finances-medical');
});

demoTest('billing', async ({phone}) => {
  await phone.logIn(getDemoCredentials('helena.dias'), 'Clínica Aurora');
  await phone.getTab('Billing').click();
  await captureScene(phone, 'billing');
  await phone.getButton('Filter by patient').click();
  await phone.sheet.getByRole('searchbox').fill('Ana Ribeiro');
  await phone.sheet.getByRole('button', {name: /^Ana Ribeiro/}).click();
  await captureScene(phone, 'billing-patient');
  await phone.getButton('2 of 4').click();
  await captureScene(phone, 'title');
  await phone.getButton('Patient Ana Ribeiro').click();
  await phone.getOption('Finances').click();
  await captureScene(phone, 'record-titles');
  await phone.getButton('Back').click();

  await phone.getButton('Cancel charge').click();
  await captureScene(phone, 'title-cancel');
  await phone.getButton('Keep charge').click();
  await phone.getButton('Record payment').click();
  await phone.getField('Amount').fill('200');
  await captureScene(phone, 'title-payment');
  await phone.getField('Amount').fill('300');
  await phone.getButton('Confirm payment').click();
  await captureScene(phone, 'title-payment-invalid');
  await phone.getButton('Close').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'title-offline');
  await phone.getButton('Back').click();
  await captureScene(phone, 'billing-offline');
});

test('billing in a new clinic', async ({staff, phone}) => {
  await phone.logIn(staff);
  await phone.getTab('Billing').click();
  await captureScene(phone, 'billing-empty');
  await phone.getButton('New charge').click();
  await captureScene(phone, 'new-title');
  await phone.getButton('Create charge').click();
  await captureScene(phone, 'new-title-invalid');
});

test('slips and reversals', async ({manager, patient, phone}) => {
  const title = await registerSlip(
    manager,
    await createTitle(manager, patient),
  );
  const {payments} = await payTitle(manager, title, {amount: '40.00'});
  await manager.api.post(`/payments/${payments[0].id}/reverse`, {
    reason: 'Wrong amount',
  });
  await payTitle(manager, title, {amount: '400.00', interestAmount: '8.20'});
  const unpaidTitle = await createTitle(manager, patient);
  await phone.logIn(manager);
  await phone.openScreen('Title', {titleId: title.id});
  await captureScene(phone, 'title-partly-paid');
  await phone.getButton('Reverse').scrollIntoViewIfNeeded();
  await captureScene(phone, 'title-payments');
  await phone.getButton('Reverse').click();
  await captureScene(phone, 'title-reversal');
  await phone.getButton('Close').click();
  await phone.getButton('Register slip').click();
  await phone.getField('Slip line').fill(SLIP_LINE);
  await expect(phone.getText('Bank code')).toBeVisible();
  await captureScene(phone, 'title-slip-invalid');
  await phone.getButton('Close').click();
  await phone.openScreen('Title', {titleId: unpaidTitle.id});
  await phone.getButton('Register slip').click();
  await phone.getField('Slip line').fill(SLIP_LINE);
  await expect(phone.getText('Bank code')).toBeVisible();
  await captureScene(phone, 'title-slip');
});

test('large amounts', async ({staff, patient, phone, secondPhone}) => {
  const amount = '1234567.89';
  await createTitle(staff, patient, {amount});
  await createTitle(staff, patient, {amount, dueDate: getClinicDate(30)});
  await payTitle(staff, await createTitle(staff, patient, {amount}));
  await phone.logIn(staff);
  await phone.getTab('Billing').click();
  await captureScene(phone, 'billing-large-amounts');
  await secondPhone.logIn(patient);
  await secondPhone.getTab('Finances').click();
  await captureScene(secondPhone, 'my-finances-large-amounts');
});

test('a patient who owes nothing', async ({staff, patient, phone}) => {
  await phone.logIn(patient);
  await phone.getTab('Finances').click();
  await captureScene(phone, 'my-finances-empty');
  await payTitle(staff, await createTitle(staff, patient));
  await phone.getTab('Home').click();
  await phone.getTab('Finances').click();
  await expect(phone.getButton('Receipt')).toBeVisible();
  await captureScene(phone, 'my-finances-settled');
});

for (const [state, interceptRequests] of UNANSWERED_STATES) {
  test(`titles in the ${state} state`, async ({
    staff,
    patient,
    phone,
    secondPhone,
  }) => {
    const title = await createTitle(staff, patient);
    await interceptRequests(phone, TITLES_PATH);
    await phone.logIn(staff);
    await phone.getTab('Billing').click();
    await captureScene(phone, `billing-${state}`);
    await phone.openScreen('Title', {titleId: title.id});
    await captureScene(phone, `title-${state}`);
    await interceptRequests(secondPhone, TITLES_PATH);
    await secondPhone.logIn(patient);
    await secondPhone.getTab('Finances').click();
    await captureScene(secondPhone, `my-finances-${state}`);
  });
}
