import {getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {captureScene, failRequests, stallRequests} from './capture';

const RECEPTION_QR = /api\/checkin\/qr/;

test('the check-in scanner', async ({clinic, patient, phone}) => {
  await clinic.bookAppointment(patient, getClinicInstant(0, '14:00'));
  await clinic.bookAppointment(patient, getClinicInstant(0, '16:00'));
  await phone.logIn(patient);
  await phone.getButton('Check in').click();
  await expect(phone.getText('Choose')).toBeVisible();
  await captureScene(phone, 'check-in');
  await phone.updateDevice({
    qrPayload: `prontia:checkin:${crypto.randomUUID()}:token`,
  });
  await expect(phone.getText(/from another clinic/)).toBeVisible();
  await phone.updateDevice({qrPayload: ''});
  await captureScene(phone, 'check-in-error');
  await phone.getButton('Choose').click();
  await captureScene(phone, 'check-in-choice');
  await phone.getOption('16:00').click();
  await phone.getButton('Type a code instead').click();
  await phone.getField('Check-in code').fill('000000');
  await phone.getField('Check-in code').press('Enter');
  await expect(phone.getText(/doesn't match/)).toBeVisible();
  await captureScene(phone, 'check-in-code-invalid');
  await phone.getButton('Close').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'check-in-offline');
  await phone.setAirplaneMode(false);
  for (const cameraPermission of [
    'denied',
    'blocked',
    'unavailable',
  ] as const) {
    await phone.updateDevice({cameraPermission});
    await phone.openScreen('CheckIn', {});
    await captureScene(phone, `check-in-camera-${cameraPermission}`);
  }
});

test('the reception QR code', async ({staff, phone}) => {
  await failRequests(phone, RECEPTION_QR);
  await phone.logIn(staff);
  await phone.getButton('Reception QR').click();
  await captureScene(phone, 'reception-qr-error');
  await stallRequests(phone, RECEPTION_QR);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'reception-qr-loading');
  await phone.getButton('Back').click();
  await phone.page.unroute(RECEPTION_QR);
  await phone.getButton('Reception QR').click();
  await captureScene(phone, 'reception-qr');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'reception-qr-offline');
});
