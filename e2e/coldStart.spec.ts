import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';
import {Phone} from './support/phone';

test('an offline cold start shows lists that the patient never opened', async ({
  clinic,
  patient,
  phone,
  staff,
}) => {
  await clinic.bookAppointment(staff, getClinicInstant(3, '14:00'), {
    patientId: patient.patientId,
  });
  await phone.logIn(patient);
  await phone.waitUntilStored('appointment_booked');
  await Promise.all(
    ['/appointments/', '/anamnesis', '/documents', '/titles'].map(path =>
      phone.waitUntilStored(path),
    ),
  );
  await phone.setAirplaneMode(true);

  await phone.launchApp();

  await phone.getButton('Notifications').click();
  await expect(phone.getButton('Mark all as read')).toBeDisabled();
  await phone.getButton('Form to fill in').click();
  await expect(phone.getOption('Yes').first()).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getTab('Visits').click();
  await phone.getButton('Scheduled').click();
  await expect(phone.getButton('Cancel appointment')).toContainText(
    'Needs connection',
  );
});

// The `phone` fixture would fail this test for the error that React logs.
test('a rendering error offers a restart', async ({page, patient}) => {
  const phone = new Phone(page);
  await page.route('**/api/notifications', route =>
    route.fulfill({json: {items: [null], nextCursor: null}}),
  );
  await phone.logIn(patient);
  await phone.getButton('Notifications').click();
  await expect(phone.getHeading('Prontia ran into a problem')).toBeVisible();
  await page.unrouteAll();

  await phone.getButton('Restart').click();
  await phone.getButton('Notifications').click();

  await expect(phone.getHeading("You're all caught up")).toBeVisible();
});
