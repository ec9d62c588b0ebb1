import {openBiometricOffer} from '../support/deviceActions';
import {expect, test} from '../support/fixtures';
import {Phone} from '../support/phone';
import {captureScene} from './capture';

test('biometric unlock', async ({backend, patient, phone}) => {
  const login = 'ana.r';
  await backend.runSql(
    'UPDATE user_account SET login = $1 WHERE id = $2',
    login,
    patient.userId,
  );
  await openBiometricOffer(phone, {...patient, login});
  await captureScene(phone, 'biometrics-offer');
  await phone.getButton('Use biometrics').click();
  await expect(phone.sheet).toBeHidden();
  await phone.updateDevice({biometricResult: 'cancelled'});
  await phone.launchApp();
  await expect(phone.getButton('Unlock with biometrics')).toBeEnabled();
  await captureScene(phone, 'biometrics-locked');
  await phone.updateDevice({biometricResult: 'failed'});
  await phone.getButton('Unlock with biometrics').click();
  await captureScene(phone, 'biometrics-failed');
  await phone.updateDevice({biometricResult: 'verified'});
  await phone.getButton('Unlock with biometrics').click();
  await phone.getTab('Settings').click();
  await captureScene(phone, 'biometrics-setting');
  await phone.updateDevice({isInBackground: true});
  await captureScene(phone, 'app-switcher');
});

// The `phone` fixture would fail this scene for the error that React logs.
test('rendering error', async ({page, patient}) => {
  const phone = new Phone(page);
  await page.route('**/api/notifications', route =>
    route.fulfill({json: {items: [null], nextCursor: null}}),
  );
  await phone.logIn(patient);
  await phone.getButton('Notifications').click();
  await expect(phone.getButton('Restart')).toBeVisible();
  await captureScene(phone, 'crash');
});
