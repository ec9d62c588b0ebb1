import {
  createTitle,
  payTitle,
  registerSlip,
  SLIP_LINE,
} from './support/billing';
import {getClinicDate} from './support/clinicTime';
import {expect, test} from './support/fixtures';

test("a patient copies a slip's digits in two taps", async ({
  staff,
  patient,
  phone,
}) => {
  await registerSlip(staff, await createTitle(staff, patient));
  await phone.logIn(patient);

  await phone.getTab('Finances').click();
  await phone.getButton('Copy slip line').click();

  expect(await phone.getDeviceSettings()).toMatchObject({
    clipboardText: '00190000090114971860168524522114210000000102656',
  });
});

test('a patient copies the Pix code for the balance', async ({
  staff,
  patient,
  phone,
}) => {
  await payTitle(staff, await createTitle(staff, patient), {amount: '1000.00'});
  await phone.logIn(patient);

  await phone.getTab('Finances').click();
  await phone.getButton('Copy Pix code').click();

  const {clipboardText} = await phone.getDeviceSettings();
  expect(clipboardText).toMatch(/^000201.*540526\.565802BR/);
});

test('a patient opens the receipt of a paid title', async ({
  staff,
  patient,
  phone,
}) => {
  await payTitle(staff, await createTitle(staff, patient));
  await phone.logIn(patient);
  await phone.getTab('Finances').click();
  const download = phone.page.waitForResponse(/\/receipt$/);

  await phone.getButton('Receipt').click();

  await expect(phone.getHeading('Receipt')).toBeVisible();
  expect((await download).headers()['content-type']).toBe('application/pdf');
});

test('a title that was only listed opens offline', async ({
  staff,
  patient,
  phone,
}) => {
  await createTitle(staff, patient);
  const fields = {description: 'Braces', dueDate: getClinicDate(20)};
  await registerSlip(staff, await createTitle(staff, patient, fields));
  await phone.logIn(patient);
  await phone.getTab('Finances').click();
  await phone.waitUntilStored('Braces');
  await phone.setAirplaneMode(true);
  await phone.launchApp();

  await phone.getTab('Finances').click();
  await phone.getButton('Braces').click();

  await expect(phone.getText('Left to pay')).toBeVisible();
  await expect(phone.getButton('Copy slip line')).toContainText(SLIP_LINE);
});
