import {createTitle, payTitle, registerSlip} from './support/billing';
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
