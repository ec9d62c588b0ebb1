import {randomUUID} from 'node:crypto';
import {createClinic} from './support/clinic';
import {getConsoleUrl, submitConsoleLogin} from './support/console';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mailbox';

const waitForCode = async (email: string, subject: string) =>
  String(/\d{8}/.exec(await waitForMail(email, subject)));

test('a user confirms a recovery e-mail with the mailed code', async ({
  patient,
  phone,
}) => {
  const email = `${patient.login}@example.com`;
  await phone.logIn(patient);
  await phone.getTab('Settings').click();
  await phone.getButton('Recovery e-mail').click();
  await phone.getField('E-mail').fill(email);
  await phone.getField('Current password').fill(patient.password);
  await phone.getButton('Send code').click();

  await phone
    .getField('Code')
    .fill(await waitForCode(email, 'Confirm your e-mail'));
  await phone.getButton('Confirm e-mail').click();

  await expect(phone.getText(email)).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({
  patient,
  phone,
}) => {
  const email = `${patient.login}@example.com`;
  await patient.api.patch('/me', {locale: 'en'});
  await patient.api.post('/me/email/code', {email, password: patient.password});
  await patient.api.post('/me/email', {
    code: await waitForCode(email, 'Confirm your e-mail'),
  });
  await phone.launchApp();
  await phone.getField('Login').fill(patient.login);
  await phone.getButton('Forgot your password?').click();
  await phone.getButton('Send code').click();

  await phone
    .getField('Code')
    .fill(await waitForCode(email, 'Reset your password'));
  await phone.getField('New password').fill(randomUUID());
  await phone.getButton('Save password').click();

  await expect(phone.getText('No visit booked')).toBeVisible();
});

test("a link code from another clinic's console adds that clinic", async ({
  backend,
  page,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {name: 'Centro Médico Ipê'});
  const manager = await otherClinic.createMember('manager', 'Iara Melo');
  const {id} = await manager.api.post('/patients', {name: 'Ana Ribeiro'});
  await submitConsoleLogin(page, manager);
  await page.goto(
    `${getConsoleUrl()}/clinics/${otherClinic.id}/access/link-code?patientId=${id}`,
  );
  await page.getByRole('button', {name: 'Issue code'}).click();
  const linkCode = await page.getByRole('definition').innerText();
  await phone.logIn(patient);
  await phone.getTab('Settings').click();
  await phone.getButton('Add a clinic').click();

  await phone.getField('Link code').fill(linkCode);
  await phone.getButton('Add clinic').click();

  await phone.getButton('Centro Médico Ipê').click();
  await expect(
    phone.getButton('Centro Médico Ipê, switch clinic'),
  ).toBeVisible();
});
