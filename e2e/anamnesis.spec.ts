import {
  answerReasonAndAllergy,
  getQuestion,
  OTHER_REQUIRED_ANSWERS,
  requestAnamnesis,
} from './support/anamnesis';
import {expect, test} from './support/fixtures';

test('a submitted form is read-only and leaves no local draft', async ({
  patient,
  staff,
  phone,
}) => {
  const responseId = await requestAnamnesis(staff, patient);
  await patient.api.put(`/anamnesis/${responseId}`, {
    answers: OTHER_REQUIRED_ANSWERS,
  });
  await phone.logIn(patient);
  await phone.getButton('Finish your health history').click();
  await answerReasonAndAllergy(phone);
  await phone.waitUntilStored(`anamnesis.${responseId}`);

  await phone.getButton('Submit').click();
  await phone.getButton('Submit answers').click();

  await expect(phone.getText('Yes · penicillin')).toBeVisible();
  await expect(phone.getOption('Yes')).toHaveCount(0);
  expect(await phone.readStorage()).not.toContain(`anamnesis.${responseId}`);
});

test('submitting scrolls to the first missing required answer', async ({
  patient,
  staff,
  phone,
}) => {
  const responseId = await requestAnamnesis(staff, patient);
  await patient.api.put(`/anamnesis/${responseId}`, {
    answers: {...OTHER_REQUIRED_ANSWERS, gumBleeding: null},
  });
  await phone.logIn(patient);
  await phone.openScreen('Anamnesis', {responseId});
  await answerReasonAndAllergy(phone);

  await phone.getButton('Submit').click();

  await expect(
    getQuestion(phone, 'gums').getByText('Answer this question'),
  ).toBeInViewport();
});

test('a half-filled form survives an expired session', async ({
  backend,
  patient,
  staff,
  phone,
}) => {
  const responseId = await requestAnamnesis(staff, patient);
  await phone.logIn(patient);
  await phone.getButton('Finish your health history').click();
  await answerReasonAndAllergy(phone);
  await backend.runSql(
    'DELETE FROM auth_session WHERE user_id = $1',
    patient.userId,
  );
  await phone.getButton('Save draft').click();

  await phone.submitLogin(patient);

  await expect(phone.getField('Allergic to what?')).toHaveValue('penicillin');
  await phone.getButton('Save draft').click();
  await expect(phone.toast).toContainText('Draft saved');
  expect((await staff.api.get(`/anamnesis/${responseId}`)).answers).toEqual({
    reason: 'Toothache',
    allergy: true,
    allergy_details: 'penicillin',
  });
});

test('a listed form opens offline, and its answers survive a restart', async ({
  patient,
  staff,
  phone,
}) => {
  const responseId = await requestAnamnesis(staff, patient);
  await phone.logIn(patient);
  await phone.getButton('The answers you gave the clinic').click();
  await phone.waitUntilStored('Do your gums bleed?');
  await phone.setAirplaneMode(true);
  await phone.getButton('Health questionnaire').click();
  await answerReasonAndAllergy(phone);

  await phone.launchApp();
  await expect(phone.getTab('Home')).toBeVisible();
  await phone.openScreen('Anamnesis', {responseId});

  await expect(phone.getField('Allergic to what?')).toHaveValue('penicillin');
  await expect(phone.getButton('Submit')).toBeDisabled();
});

test('a form that staff request and fill in raises an alert on the record', async ({
  staff,
  phone,
}) => {
  const {id} = await staff.api.post('/patients', {name: 'Iris Campos'});
  await phone.logIn(staff);
  await phone.openScreen('PatientRecord', {patientId: id});
  await phone.getOption('Health history').click();
  await phone.getButton('Request a health form').click();
  await phone.getButton('Send request').click();
  await expect(phone.getButton('To fill in')).toBeVisible();
  const {items} = await staff.api.get('/anamnesis');
  await staff.api.put(`/anamnesis/${items[0].id}`, {
    answers: OTHER_REQUIRED_ANSWERS,
  });
  await phone.getButton('To fill in').click();
  await phone.getButton('Fill in with the patient').click();
  await answerReasonAndAllergy(phone);

  await phone.getButton('Submit').click();
  await phone.getButton('Submit answers').click();
  await phone.getButton('Back').click();

  await expect(phone.getText('Allergy: penicillin')).toBeVisible();
});
