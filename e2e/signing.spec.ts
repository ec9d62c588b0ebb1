import type {Member} from './support/clinic';
import {CONTRACT_TEXT, releaseDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {drawSignature} from './support/signature';

const openContract = async (phone: Phone, patient: Member) => {
  await phone.logIn(patient);
  await phone.getTab('Documents').click();
  await phone.getButton(/^Orthodontic treatment/).click();
  await expect(phone.getText(CONTRACT_TEXT)).toBeVisible();
};

const drawOnContract = async (phone: Phone, patient: Member) => {
  await openContract(phone, patient);
  await phone.getButton(/^Sign$/).click();
  await drawSignature(phone);
};

test.beforeEach(({staff, patient}) => releaseDocument(staff, patient));

test('acceptance 7: a drawn signature signs the contract, with its time and location', async ({
  patient,
  phone,
}) => {
  await drawOnContract(phone, patient);

  await phone.getButton('Submit signature').click();

  await expect(phone.getHeading('Document signed')).toBeVisible();
  await expect(phone.getText(/\d\d:\d\d · At the clinic$/)).toBeVisible();
  expect((await patient.api.get('/documents')).items).toMatchObject([
    {status: 'signed', signatures: [{lat: -23.56095, lng: -46.6559}]},
  ]);
});

test('acceptance 12: offline, cached documents show under a banner and Sign is disabled', async ({
  patient,
  phone,
}) => {
  await phone.logIn(patient);
  await phone.getTab('Documents').click();
  await phone.waitUntilStored(CONTRACT_TEXT);
  await phone.setAirplaneMode(true);
  await phone.launchApp();

  await phone.getTab('Documents').click();

  await expect(phone.getText(/Showing what was saved/)).toBeVisible();
  await expect(phone.getButton('Sign Needs connection')).toBeDisabled();
  await phone.getButton(/^Orthodontic treatment/).click();
  await expect(phone.getText(CONTRACT_TEXT)).toBeVisible();
  await expect(phone.getButton('Sign Needs connection')).toBeDisabled();
});

test('a patient who denies the location permission signs without it', async ({
  patient,
  phone,
}) => {
  await drawOnContract(phone, patient);
  await phone.updateDevice({locationPermission: 'blocked'});
  await phone.getButton('Submit signature').click();

  await phone.getButton('Sign without location').click();

  await expect(phone.getText(/Location not provided$/)).toBeVisible();
});

test('clearing the pad disables Submit', async ({patient, phone}) => {
  await drawOnContract(phone, patient);

  await phone.getButton('Clear').click();

  await expect(phone.getButton('Submit signature')).toBeDisabled();
});

test('the strokes survive a failed upload', async ({patient, phone}) => {
  await drawOnContract(phone, patient);
  await phone.page.route(/\/sign$/, route => route.abort(), {times: 1});
  await phone.getButton('Submit signature').click();
  await expect(phone.toast).toContainText('Needs connection');

  await phone.getButton('Submit signature').click();

  await expect(phone.getHeading('Document signed')).toBeVisible();
});

test('the strokes survive an expired session', async ({
  backend,
  patient,
  phone,
}) => {
  await drawOnContract(phone, patient);
  await backend.runSql(
    'DELETE FROM auth_session WHERE user_id = $1',
    patient.userId,
  );
  await phone.getButton('Submit signature').click();
  await phone.submitLogin(patient);

  await phone.getButton('Submit signature').click();

  await expect(phone.getHeading('Document signed')).toBeVisible();
});

test('a PDF that was opened before opens and is shared offline', async ({
  patient,
  phone,
}) => {
  const viewer = phone.page.getByTitle('PDF');
  await openContract(phone, patient);
  await phone.getButton('Open PDF').click();
  await expect(viewer).toBeVisible();
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);

  await phone.getButton('Open PDF').click();

  await expect(viewer).toBeVisible();
  await phone.getButton('Share').click();
  await expect
    .poll(async () => (await phone.getDeviceSettings()).lastSharedUri)
    .toMatch(/^blob:/);
});
