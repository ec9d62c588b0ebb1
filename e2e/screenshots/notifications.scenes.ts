import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const INBOX_PATTERN = /api\/notifications$/;

demoTest("a patient's inbox", async ({phone}) => {
  await phone.logIn(
    getDemoCredentials('ana.ribeiro'),
    /Clínica Aurora.*Ana Ribeiro/,
  );
  await phone.getButton('unread').click();
  await captureScene(phone, 'notifications');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'notifications-offline');
});

demoTest("a clinician's inbox", async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.updateDevice({notificationsPermission: 'blocked'});
  await phone.getButton('Notifications').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScene(phone, 'notifications-permission');
  await phone.getButton('Open settings').click();
  await expect(phone.getButton('Open settings')).toBeHidden();
  await captureScene(phone, 'notifications-staff');
});

test('an inbox without content', async ({phone, staff}) => {
  await phone.logIn(staff);
  await failRequests(phone, INBOX_PATTERN);
  await phone.getButton('Notifications').click();
  await captureScene(phone, 'notifications-error');
  await stallRequests(phone, INBOX_PATTERN);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'notifications-loading');
});

test('an empty inbox', async ({patient, phone}) => {
  await phone.logIn(patient);
  await phone.getButton('Notifications').click();
  await captureScene(phone, 'notifications-empty');
});
