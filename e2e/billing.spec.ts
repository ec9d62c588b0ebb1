import {
  createTitle,
  payTitle,
  registerSlip,
  SLIP_LINE,
} from './support/billing';
import {getClinicDate} from './support/clinicTime';
import {expect, test} from './support/fixtures';

test('staff create a title and mark it paid', async ({
  staff,
  patient,
  phone,
}) => {
  await phone.logIn(staff);
  await phone.getTab('Billing').click();

  await phone.getButton('New charge').click();
  await phone.getButton(/^Patient$/).click();
  await phone.getButton('Ana Ribeiro').click();
  await phone.getField('Description').fill('Night guard');
  await phone.getField('Amount').fill('R$ 1.234,56');
  await phone.getButton('Create charge').click();
  await phone.getButton('Record payment').click();
  await phone.getOption('Cash').click();
  await phone.getButton('Confirm payment').click();

  await expect(phone.getButton('Receipt')).toBeVisible();
  expect((await patient.api.get('/titles')).items).toMatchObject([
    {status: 'paid', payments: [{amount: '1234.56', paymentMethod: 'cash'}]},
  ]);
});

test('staff filter titles by status and patient', async ({
  staff,
  patient,
  otherPatient,
  phone,
}) => {
  await createTitle(staff, patient);
  await createTitle(staff, patient, {dueDate: getClinicDate(9)});
  await createTitle(staff, otherPatient, {description: 'Braces'});
  await phone.logIn(staff);
  await phone.getTab('Billing').click();

  await phone.getOption('Overdue · 2').click();
  await phone.getButton('Filter by patient').click();
  await phone.sheet.getByRole('button', {name: 'Ana Ribeiro'}).click();

  await expect(phone.getButton('R$1,026.56')).toHaveText([
    /Crown.*6 days late/,
  ]);
});

test('a partial payment clears the slip and asks for a new one', async ({
  staff,
  patient,
  phone,
}) => {
  const title = await registerSlip(staff, await createTitle(staff, patient));
  await phone.logIn(staff);
  await phone.openScreen('Title', {titleId: title.id});

  await phone.getButton('Record payment').click();
  await phone.getField('Amount').fill('26,56');
  await phone.getField('Late interest (optional)').fill('3,5');
  await phone.getButton('Confirm payment').click();

  await expect(phone.getText('R$26.56 + R$3.50 interest')).toBeVisible();
  await expect(
    phone.getText(/register a new slip for R\$1,000\.00/),
  ).toBeVisible();
  await expect(phone.getButton('Copy slip line')).toBeHidden();
});

test.describe('on an open title', () => {
  test.beforeEach(async ({staff, patient, phone}) => {
    const title = await createTitle(staff, patient);
    await phone.logIn(staff);
    await phone.openScreen('Title', {titleId: title.id});
  });

  test('a pasted slip is decoded before it is saved', async ({phone}) => {
    await phone.updateDevice({clipboardText: SLIP_LINE});

    await phone.getButton('Register slip').click();
    await phone.getButton('Paste').click();
    await expect(phone.sheet).toContainText(
      'AmountR$1,026.56Due dateFeb 22, 2025',
    );
    await phone.getButton('Save slip').click();

    await expect(phone.getButton('Copy slip line')).toContainText(SLIP_LINE);
  });

  test('a mistyped slip line is rejected and kept', async ({phone}) => {
    const mistypedLine = SLIP_LINE.replace('01149', '01148');

    await phone.getButton('Register slip').click();
    await phone.getField('Slip line').fill(mistypedLine);
    await phone.getButton('Save slip').click();

    await expect(phone.sheet).toContainText(
      "A digit in the slip's line is wrong",
    );
    await expect(phone.getField('Slip line')).toHaveValue(mistypedLine);
  });

  test('a second payment starts from the remaining balance', async ({
    phone,
  }) => {
    await phone.getButton('Record payment').click();
    await phone.getField('Amount').fill('1000');
    await phone.getButton('Confirm payment').click();
    await expect(phone.getButton('Receipt')).toBeVisible();

    await phone.getButton('Record payment').click();

    await expect(phone.getField('Amount')).toHaveValue('R$26.56');
  });
});

test('a manager reverses a payment with a reason', async ({
  manager,
  patient,
  phone,
}) => {
  const title = await payTitle(manager, await createTitle(manager, patient));
  await phone.logIn(manager);
  await phone.openScreen('Title', {titleId: title.id});

  await phone.getButton('Reverse').click();
  await phone.getField('Reason').fill('Wrong patient');
  await phone.getButton('Reverse payment').click();

  await expect(phone.getText('Reversed · Wrong patient')).toBeVisible();
  await expect(phone.getButton('Record payment')).toBeVisible();
});
