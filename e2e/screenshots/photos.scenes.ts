import {expect, test} from '../support/fixtures';
import {pickPhoto} from '../support/photos';
import {bookToday, pickTooth} from '../support/plans';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

demoTest('my photos', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), /Clínica Aurora.*Ana/);
  await phone.openScreen('MyPhotos');
  await expect(phone.getButton(/^Before/).locator('img')).toBeAttached();
  await captureScene(phone, 'my-photos');
  await phone.getButton('Compare before and after').click();
  await captureScene(phone, 'photo-comparison');
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await phone.getButton(/^X-ray/).click();
  await captureScene(phone, 'photo-viewer-offline');
});

demoTest("the record's photos", async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getButton('Ana Ribeiro · Canal').click();
  await phone.getButton('Plan options').click();
  await phone.getButton('Open patient record').click();
  await phone.getOption('Photos').click();
  await phone.getButton(/^Before/).scrollIntoViewIfNeeded();
  await captureScene(phone, 'photos-record');
  await phone.getButton(/^X-ray.*Tooth 36/).click();
  await captureScene(phone, 'photo-viewer');
  await phone.getButton('Photo options').click();
  await phone.getButton('Edit details').click();
  await captureScene(phone, 'photo-edit');
  await phone.getButton('Close').click();
  await phone.getButton('Photo options').click();
  await phone.getButton('Delete photo').click();
  await captureScene(phone, 'photo-delete');
});

test('adding a photo', async ({clinic, clinician, patient, phone}) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  await phone.logIn(clinician);
  await phone.updateDevice({cameraPermission: 'blocked'});
  await phone.openScreen('AppointmentDetail', {appointmentId, tab: 'photos'});
  await expect(phone.getHeading('No photos yet')).toBeVisible();
  await captureScene(phone, 'photos-empty');
  await phone.getButton('Add photos').click();
  await captureScene(phone, 'photos-source');
  await phone.getButton('Take a photo').click();
  await captureScene(phone, 'photos-permission');
  await pickPhoto(phone, 'Choose from library');
  await phone.getButton('Upload photo').click();
  await captureScene(phone, 'photos-add-invalid');
  await phone.getOption('Before').click();
  await phone.getButton('Teeth (optional)').click();
  await pickTooth(phone, 'Upper right', 'Tooth 11');
  await captureScene(phone, 'photos-add');
  await phone.getButton('Teeth (optional)').click();
  await failRequests(phone, /api\/attachments$/);
  await phone.getButton('Upload photo').click();
  await expect(phone.getButton('Try again')).toBeEnabled();
  await captureScene(phone, 'photos-add-error');
  await stallRequests(phone, /api\/attachments$/);
  await phone.getButton('Try again').click();
  await expect(phone.toast).toBeHidden();
  await captureScene(phone, 'photos-add-uploading');
});

test('my photos without a response', async ({patient, phone}) => {
  await failRequests(phone, /api\/attachments/);
  await phone.logIn(patient);
  await phone.openScreen('MyPhotos');
  await captureScene(phone, 'my-photos-error');
  await stallRequests(phone, /api\/attachments/);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'my-photos-loading');
});
