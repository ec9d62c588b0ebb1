import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {pickPhoto} from './support/photos';
import {bookToday, pickTooth} from './support/plans';

const getPhoto = (phone: Phone) =>
  phone.page.getByRole('img', {name: 'X-ray · Today'});

const getZoomScale = (phone: Phone) =>
  getPhoto(phone).evaluate(
    element => new DOMMatrix(getComputedStyle(element).transform).a,
  );

const uploadAndOpenPhoto = async (phone: Phone) => {
  await pickPhoto(phone, 'Take a photo');
  await phone.getOption('X-ray').click();
  await phone.getButton('Upload photo').click();
  await phone.getButton('X-ray · Today').click();
  await expect(getPhoto(phone)).toBeVisible();
};

test.beforeEach(async ({clinic, clinician, patient, phone}) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  await phone.logIn(clinician);
  await phone.openScreen('AppointmentDetail', {appointmentId, tab: 'photos'});
  await phone.getButton('Add photos').click();
});

test('a shared photo reaches the patient, and opens after an offline restart', async ({
  patient,
  phone,
  secondPhone,
}) => {
  await uploadAndOpenPhoto(phone);
  expect((await patient.api.get('/attachments')).items).toEqual([]);

  await phone.getButton('Share with patient').click();
  await expect(phone.getButton('Stop sharing')).toBeVisible();

  await secondPhone.logIn(patient);
  await secondPhone.openScreen('MyTreatment');
  await secondPhone.getButton('My photos').click();
  await secondPhone.getButton('X-ray · Today').click();
  await expect(getPhoto(secondPhone)).toBeVisible();

  await secondPhone.waitUntilStored('thumbnailPath');
  await secondPhone.setAirplaneMode(true);
  await secondPhone.launchApp();
  await expect(secondPhone.getTab('Home')).toBeVisible();
  await secondPhone.openScreen('MyPhotos');
  await secondPhone.getButton('X-ray · Today').click();
  await expect(getPhoto(secondPhone)).toBeVisible();
});

test('a failed upload keeps the photo and its details for a retry', async ({
  phone,
}) => {
  await phone.page.route(
    '**/attachments',
    route => route.fulfill({status: 500}),
    {times: 1},
  );
  await pickPhoto(phone, 'Choose from library');
  await phone.getOption('Before').click();
  await phone.getButton('Teeth (optional)').click();
  await pickTooth(phone, 'Lower left', 'Tooth 36');
  await phone.getButton('Upload photo').click();
  await expect(phone.getText(/^Not uploaded/)).toBeVisible();

  await phone.getButton('Try again').click();

  await expect(phone.getButton('Before · Today · Tooth 36')).toHaveCount(1);
});

test('a denied camera offers the library', async ({phone}) => {
  await phone.updateDevice({cameraPermission: 'blocked'});
  await phone.getButton('Take a photo').click();
  await expect(phone.getHeading('Camera access is off')).toBeVisible();

  await pickPhoto(phone, 'Choose from library');

  await expect(phone.getText('Ready to upload')).toBeVisible();
});

test('the viewer zooms with a pinch and with its buttons', async ({phone}) => {
  await uploadAndOpenPhoto(phone);
  const session = await phone.page.context().newCDPSession(phone.page);
  const sendTouches = (type: 'touchStart' | 'touchMove', distance: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + (side * distance) / 2,
        y: 380,
      })),
    });

  await phone.getButton('Zoom in').click();
  await expect.poll(() => getZoomScale(phone)).toBe(2);

  await sendTouches('touchStart', 60);
  for (const distance of [90, 120, 180, 240, 300]) {
    await sendTouches('touchMove', distance);
  }
  await expect.poll(() => getZoomScale(phone)).toBeGreaterThan(3);
});
