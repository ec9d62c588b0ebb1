import {
  answerReasonAndAllergy,
  OTHER_REQUIRED_ANSWERS,
  requestAnamnesis,
} from '../support/anamnesis';
import {expect, test} from '../support/fixtures';
import {captureScene, failRequests, stallRequests} from './capture';

test("the patient's form", async ({patient, staff, phone}) => {
  await phone.logIn(patient);
  await phone.openScreen('MyAnamneses');
  await captureScene(phone, 'my-anamneses-empty');
  const responseId = await requestAnamnesis(staff, patient);
  await patient.api.put(`/anamnesis/${responseId}`, {
    answers: OTHER_REQUIRED_ANSWERS,
  });
  await phone.openScreen('Anamnesis', {responseId});
  await phone.getButton('Submit').click();
  await captureScene(phone, 'anamnesis-invalid');
  await answerReasonAndAllergy(phone);
  await captureScene(phone, 'anamnesis');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'anamnesis-offline');
  await phone.setAirplaneMode(false);
  await phone.getButton('Submit').click();
  await captureScene(phone, 'anamnesis-confirmation');
  await phone.getButton('Submit answers').click();
  await expect(phone.getText(/^Submitted on/)).toBeVisible();
  await captureScene(phone, 'anamnesis-submitted');
  await phone.getButton('Back').click();
  await captureScene(phone, 'my-anamneses');
});

test("the staff's view", async ({patient, staff, phone}) => {
  await phone.logIn(staff);
  await phone.openScreen('PatientRecord', {patientId: patient.patientId});
  await phone.getOption('Health history').click();
  await captureScene(phone, 'record-anamnesis-empty');
  await phone.getButton('Request a health form').click();
  await captureScene(phone, 'anamnesis-request');
  await phone.getButton('Send request').click();
  await phone.getButton('To fill in').click();
  await captureScene(phone, 'anamnesis-pending');
  await phone.getButton('Delete request').click();
  await captureScene(phone, 'anamnesis-deletion');
  await phone.getButton('Cancel').click();
  const {items} = await patient.api.get('/anamnesis');
  await patient.api.post(`/anamnesis/${items[0].id}/submit`, {
    answers: {...OTHER_REQUIRED_ANSWERS, reason: 'Toothache', allergy: true},
  });
  await phone.getButton('Back').click();
  await phone.getButton('Submitted').click();
  await expect(phone.getText(/^Submitted on/)).toBeVisible();
  await captureScene(phone, 'anamnesis-answers');
});

test('a form without a response', async ({patient, staff, phone}) => {
  const responseId = await requestAnamnesis(staff, patient);
  await stallRequests(phone, /\/api\/anamnesis/);
  await phone.logIn(patient);
  await phone.openScreen('Anamnesis', {responseId});
  await captureScene(phone, 'anamnesis-loading');
  await phone.getButton('Back').click();
  await failRequests(phone, /\/api\/anamnesis/);
  await phone.openScreen('Anamnesis', {responseId});
  await captureScene(phone, 'anamnesis-error');
});
