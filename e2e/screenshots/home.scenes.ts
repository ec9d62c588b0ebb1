import {createTitle} from '../support/billing';
import {CLINIC_DEFINITION, createClinic} from '../support/clinic';
import {getClinicInstant} from '../support/clinicTime';
import {expect, test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const LONG_NAME =
  'Maximiliana Aparecida de Albuquerque Cavalcanti Vasconcellos';

demoTest('home', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Clínica Aurora');
  await captureScene(phone, 'home');
  await phone.getButton('switch clinic').click();
  await phone.getButton('Centro Médico Ipê').click();
  await captureScene(phone, 'home-medical');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'home-offline');
});

demoTest('family', async ({phone}) => {
  await phone.logIn(getDemoCredentials('elisa.prado'), 'Elisa Prado');
  await phone.getButton('Family').click();
  await captureScene(phone, 'family');
  await phone.getButton('Theo Prado').click();
  await captureScene(phone, 'home-dependant');
  await phone.getButton('switch clinic').click();
  await captureScene(phone, 'clinic-picker-guardian');
});

test('home and family without a response', async ({patient, phone}) => {
  await failRequests(phone, /api\/home/);
  await phone.logIn(patient);
  await captureScene(phone, 'home-error');
  await stallRequests(phone, /api\/(home|family)/);
  await phone.getButton('Try again').click();
  await captureScene(phone, 'home-loading');
  await phone.getButton('Family').click();
  await captureScene(phone, 'family-loading');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'family-offline');
});

test('long names and a large amount', async ({backend, phone}) => {
  const clinic = await createClinic(backend, {
    name: 'Instituto de Odontologia Especializada Nossa Senhora da Penha',
    professionals: [{...CLINIC_DEFINITION.professionals[0], name: LONG_NAME}],
  });
  const patient = await clinic.createMember('patient', LONG_NAME);
  const staff = await clinic.createMember('staff', 'Paula Nunes');
  await clinic.bookAppointment(patient, getClinicInstant(2, '14:00'));
  await createTitle(staff, patient, {amount: '1234567.89'});
  await phone.logIn(patient);
  await expect(phone.getButton('overdue')).toBeVisible();
  await captureScene(phone, 'home-long-text');
  await phone.getButton('Family').click();
  await captureScene(phone, 'family-long-text');
});
