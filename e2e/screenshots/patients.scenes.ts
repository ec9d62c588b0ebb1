import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const SECTION_SCENES = {
  'Health history': 'record-anamnesis',
  Evaluations: 'record-evaluations',
  Documents: 'record-documents',
  Appointments: 'record-appointments',
  Treatment: 'record-plans',
  Finances: 'record-finances',
  Photos: 'record-photos',
};

demoTest('patient list and registration', async ({phone}) => {
  const searchBox = phone.page.getByRole('searchbox');
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getTab('Patients').click();
  await captureScene(phone, 'patients');
  await searchBox.fill('Iris Kampos');
  await expect(phone.getHeading('No patient found')).toBeVisible();
  await captureScene(phone, 'patients-no-match');
  await phone.getButton('New patient').click();
  await captureScene(phone, 'patient-new');
  await phone.getField('Phone').fill('(11) 95555-0142');
  await phone.getField('Date of birth').fill('31/02/1984');
  await phone.getButton('Register patient').click();
  await captureScene(phone, 'patient-new-invalid');
  await phone.getField('Date of birth').fill('');
  await phone.getButton('Register patient').click();
  await expect(phone.getHeading('Already registered?')).toBeVisible();
  await captureScene(phone, 'patient-new-duplicate');
});

demoTest('patient picker', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.openScreen('AppointmentForm', {});
  await phone.getButton(/^Patient$/).click();
  await captureScene(phone, 'patient-picker');
  await phone.getButton('New patient').click();
  await captureScene(phone, 'patient-picker-registration');
});

demoTest('patient record', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getTab('Patients').click();
  await phone.page.getByRole('searchbox').fill('Iris Campos');
  await phone.getButton('Iris Campos').click();
  await captureScene(phone, 'record');
  for (const [label, scene] of Object.entries(SECTION_SCENES)) {
    await phone.getOption(label).click();
    await captureScene(phone, scene);
  }
});

demoTest('patient record actions', async ({phone}) => {
  await phone.logIn(getDemoCredentials('paula.nunes'));
  await phone.getTab('Patients').click();
  await phone.page.getByRole('searchbox').fill('95555-0140');
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Edit patient').click();
  await captureScene(phone, 'patient-edit');
  await phone.getButton('Back').click();
  await phone.getButton('More actions').click();
  await captureScene(phone, 'record-menu');
  await phone.getButton('Archive patient').click();
  await captureScene(phone, 'record-archive');
  await phone.sheet.getByRole('button', {name: 'Cancel'}).click();
  await phone.getOption('Timeline').hover();
  await phone.page.mouse.wheel(0, 380);
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'record-offline');
});

test('a new clinic', async ({staff, phone}) => {
  await phone.logIn(staff);
  await phone.getTab('Patients').click();
  await captureScene(phone, 'patients-empty');
  const {id} = await staff.api.post('/patients', {
    name: 'Maria Aparecida de Albuquerque Vasconcelos Figueiredo Moraes',
  });
  await phone.openScreen('PatientRecord', {patientId: id});
  await captureScene(phone, 'record-empty');
  await staff.api.post(`/patients/${id}/archive`);
  await phone.getButton('Back').click();
  await phone.getTab('Archived').click();
  await phone.getButton('Maria Aparecida').click();
  await expect(phone.getButton('Restore patient')).toBeVisible();
  await captureScene(phone, 'record-archived');
});

test('patients without a response', async ({patient, staff, phone}) => {
  await failRequests(phone, /isArchived=true/);
  await stallRequests(phone, /isArchived=false|\/api\/patients\//);
  await phone.logIn(staff);
  await phone.getTab('Patients').click();
  await captureScene(phone, 'patients-loading');
  await phone.getTab('Archived').click();
  await captureScene(phone, 'patients-error');
  await phone.openScreen('PatientRecord', {patientId: patient.patientId});
  await captureScene(phone, 'record-loading');
  await phone.getButton('Back').click();
  await failRequests(phone, /\/api\/patients\//);
  await phone.openScreen('PatientRecord', {patientId: patient.patientId});
  await captureScene(phone, 'record-error');
});
