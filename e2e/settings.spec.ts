import {createClinic} from './support/clinic';
import {getClinicInstant} from './support/clinicTime';
import {waitForNotifications} from './support/deviceActions';
import {expect, test} from './support/fixtures';

test('acceptance 11: choosing Spanish translates the screens', async ({
  patient,
  phone,
}) => {
  await phone.logIn(patient);
  await phone.getTab('Settings').click();

  await phone.getButton('Language').click();
  await phone.getOption('Español').click();

  await expect(phone.getButton('Cambiar de clínica')).toBeVisible();
  await phone.getTab('Citas').click();
  await expect(phone.getText('No tienes citas próximas')).toBeVisible();
  await phone.getTab('Inicio').click();
  await expect(phone.getHeading('Buenos días, Ana')).toBeVisible();
});

test("the user's language follows them to another phone", async ({
  patient,
  phone,
}) => {
  await patient.api.patch('/me', {locale: 'pt'});

  await phone.logIn(patient);

  await expect(phone.getHeading('Bom dia, Ana')).toBeVisible();
});

test.describe('on a Portuguese phone', () => {
  test.use({locale: 'pt-BR'});

  test("the device's language is the default", async ({phone}) => {
    await phone.launchApp();

    await expect(phone.getButton('Entrar')).toBeVisible();
  });
});

test('the chosen theme survives a restart', async ({patient, phone}) => {
  await phone.logIn(patient);
  await phone.getTab('Settings').click();
  await phone.getButton('Theme').click();
  await phone.getOption('Dark').click();

  await phone.launchApp();

  await expect(phone.page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(27, 38, 43)',
  );
});

test("switching clinic shows none of the previous clinic's data", async ({
  backend,
  clinic,
  patient,
  phone,
}) => {
  const otherClinic = await createClinic(backend, {name: 'Centro Médico Ipê'});
  await otherClinic.addMembership(patient, 'patient');
  await clinic.bookAppointment(patient, getClinicInstant(2, '14:00'));
  await phone.logIn(patient, 'Clínica Aurora');
  await expect(phone.getText('14:00 · Cleaning')).toBeVisible();

  await phone.getButton('switch clinic').click();
  await phone.getButton('Centro Médico Ipê').click();

  await expect(phone.getText('No visit booked')).toBeVisible();
});

test("logout erases the user's data from the phone", async ({
  clinic,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, getClinicInstant(2, '14:00'));
  await phone.logIn(patient);
  await phone.waitUntilStored('Cleaning');
  await waitForNotifications(phone, 'reminders', 2);
  await phone.getTab('Settings').click();

  await phone.getButton('Sign out').click();
  await phone.sheet.getByRole('button', {name: 'Sign out'}).click();

  await expect
    .poll(() => phone.readStorage())
    .not.toMatch(/Ana Ribeiro|Cleaning|reminder|refreshToken/);
});
