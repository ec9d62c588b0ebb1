import {expect, test} from './support/fixtures';

test('a registered patient is found by a search without accents', async ({
  staff,
  phone,
}) => {
  await staff.api.post('/patients', {name: 'Ana Ribeiro'});
  await phone.logIn(staff);
  await phone.getTab('Patients').click();
  await expect(phone.getButton('Ana Ribeiro')).toBeVisible();
  await phone.getButton('New patient').click();
  await phone.getField('Full name').fill('João da Silva');
  await phone.getField('Phone').fill('+55 11 95555-0142');
  await phone.getField('Date of birth').pressSequentially('05031984');

  await phone.getButton('Register patient').click();

  await expect(phone.getText('Born Mar 5, 1984')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.page.getByRole('searchbox').fill('silva joao');
  await expect(phone.getButton('Ana Ribeiro')).toBeHidden();
  await expect(phone.getButton(/João da Silva.*95555-0142/)).toBeVisible();
});

test('registering a caller from the picker offers their existing record', async ({
  staff,
  phone,
}) => {
  await staff.api.post('/patients', {
    name: 'João da Silva',
    phone: '11955550142',
  });
  await phone.logIn(staff);
  await phone.openScreen('AppointmentForm', {});
  await phone.getButton(/^Patient$/).click();
  await phone.sheet.getByRole('searchbox').fill('Joao Sylva');
  await phone.getButton('New patient').click();
  await phone.getField('Phone').fill('(11) 95555-0142');
  await phone.getButton('Register patient').click();

  await phone.getButton('João da Silva').click();

  await expect(phone.getButton('Patient João da Silva')).toBeVisible();
  expect((await staff.api.get('/patients')).items).toHaveLength(1);
});

test('a patient with the same name is registered after a confirmation', async ({
  staff,
  phone,
}) => {
  await staff.api.post('/patients', {name: 'João da Silva'});
  await phone.logIn(staff);
  await phone.openScreen('NewPatient', {searchText: 'João da Silva'});
  await phone.getButton('Register patient').click();

  await phone.getButton('Register as a different person').click();

  await expect(phone.getHeading('João da Silva')).toBeVisible();
  expect((await staff.api.get('/patients')).items).toHaveLength(2);
});

test('an edit with an invalid CPF keeps the input until it is corrected', async ({
  staff,
  phone,
}) => {
  const {id} = await staff.api.post('/patients', {name: 'João Silva'});
  await phone.logIn(staff);
  await phone.openScreen('PatientRecord', {patientId: id});
  await phone.getButton('Edit patient').click();
  await phone.getField('Full name').fill('João da Silva');
  await phone.getField('CPF').fill('52998224726');
  await phone.getButton('Save').click();
  await expect(phone.getText(/This CPF isn't valid/)).toBeVisible();

  await phone.getField('CPF').fill('52998224725');
  await phone.getButton('Save').click();

  await expect(phone.getHeading('João da Silva')).toBeVisible();
  await expect(phone.getText('CPF 529.982.247-25')).toBeVisible();
});

test('an archived patient is restored from the archived list', async ({
  staff,
  phone,
}) => {
  await staff.api.post('/patients', {name: 'João da Silva'});
  await phone.logIn(staff);
  await phone.getTab('Patients').click();
  await phone.getButton('João da Silva').click();
  await phone.getButton('More actions').click();
  await phone.getButton('Archive patient').click();
  await expect(phone.getHeading('Archive João da Silva?')).toBeVisible();
  await phone.getButton('Archive patient').click();
  await phone.getButton('Back').click();
  await expect(phone.getHeading('No patients yet')).toBeVisible();

  await phone.getTab('Archived').click();
  await phone.getButton('João da Silva').click();
  await phone.getButton('Restore patient').click();

  await expect(phone.getButton('Book')).toBeVisible();
});

test('a member without a professional has no Prescription shortcut', async ({
  patient,
  staff,
  phone,
}) => {
  await phone.logIn(staff);

  await phone.openScreen('PatientRecord', {patientId: patient.patientId});

  await expect(phone.getButton('Evaluation')).toBeVisible();
  await expect(phone.getButton('Prescription')).toBeHidden();
});

test("the selected section's chip stays in view", async ({
  patient,
  staff,
  phone,
}) => {
  await phone.logIn(staff);
  await phone.openScreen('PatientRecord', {patientId: patient.patientId});

  await phone.getOption('Photos').click();

  await expect(phone.getOption('Photos')).toBeChecked();
  await expect(phone.getOption('Photos')).toBeInViewport({ratio: 1});
});
