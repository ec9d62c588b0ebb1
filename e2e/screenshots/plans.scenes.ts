import {createClinic} from '../support/clinic';
import {expect, test} from '../support/fixtures';
import {
  addPlanItem,
  bookToday,
  createApprovedPlan,
  openNewPlan,
  pickTooth,
} from '../support/plans';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

demoTest('my treatment', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), /Clínica Aurora.*Ana/);
  await phone.openScreen('MyTreatment');
  await expect(phone.getButton('Review this quote')).toBeVisible();
  await captureScene(phone, 'my-treatment');
  await phone.getButton('In progress').click();
  await captureScene(phone, 'plan-patient-progress');
  await phone.getButton('Back').click();
  await phone.getButton('Review this quote').click();
  await captureScene(phone, 'plan-patient-quote');
  await phone.getButton('Accept quote').click();
  await captureScene(phone, 'plan-accept');
  await phone.getButton('Cancel').click();
  await phone.getButton('Decline quote').click();
  await captureScene(phone, 'plan-decline');
  await phone.getButton('Cancel').click();
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'plan-offline');
});

demoTest('active plans and the record', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getButton('Diego Alves · Implante').scrollIntoViewIfNeeded();
  await captureScene(phone, 'plans-today');
  await phone.openScreen('ActivePlans');
  await captureScene(phone, 'plans-active');
  await phone.getButton('Ana Ribeiro').click();
  await captureScene(phone, 'plan-staff-progress');
  await phone.getButton('Plan options').click();
  await captureScene(phone, 'plan-menu');
  await phone.getButton('Open patient record').click();
  await phone.getOption('Treatment').click();
  await phone.getButton('Lower left').click();
  await phone.getButton(/^Tooth 36/).scrollIntoViewIfNeeded();
  await captureScene(phone, 'plans-record');
  await phone.getButton(/^Tooth 36/).click();
  await captureScene(phone, 'plans-tooth-history');
  await phone.getButton('Close').click();
  await phone.getButton('New plan').click();
  await captureScene(phone, 'plans-choose-appointment');
});

test('the plan editor', async ({clinic, clinician, patient, phone}) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  await phone.logIn(clinician);
  await phone.openScreen('AppointmentDetail', {appointmentId, tab: 'plans'});
  await expect(phone.getButton('New plan')).toBeVisible();
  await captureScene(phone, 'plans-tab-empty');
  await phone.getButton('New plan').click();
  await phone.getButton('Generate quote').click();
  await captureScene(phone, 'plan-editor-invalid');
  await pickTooth(phone, 'Upper left', 'Tooth 26');
  await pickTooth(phone, 'Upper right', 'Tooth 16');
  await phone.getButton('Add item').click();
  await phone.getOption('Filling').click();
  await captureScene(phone, 'plan-item');
  await phone.getButton('Save item').click();
  await addPlanItem(phone, 'Bitewing X-ray', '0', '50.505');
  await captureScene(phone, 'plan-item-invalid');
  await phone.getField('Quantity').fill('1');
  await phone.getField('Unit price').fill('50.50');
  await phone.getButton('Save item').click();
  await phone.page.getByRole('checkbox', {name: 'Tooth 14'}).click();
  await captureScene(phone, 'plan-editor');
  await phone.getButton('Back').click();
  await phone.getButton('New plan').click();
  await captureScene(phone, 'plan-editor-restored');
  await phone.getButton('Generate quote').click();
  await expect(phone.getButton('Record approval')).toBeVisible();
  await captureScene(phone, 'plan-staff-quote');
  await phone.getButton('Plan options').click();
  await phone.getButton('Edit plan').click();
  await captureScene(phone, 'plan-editor-proposed');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await captureScene(phone, 'plans-tab');
});

test('following a plan', async ({clinic, staff, patient, phone}) => {
  const {id: planId} = await createApprovedPlan(clinic, staff, patient);
  await phone.logIn(staff);
  await phone.openScreen('Plan', {planId});
  await phone.getButton('Composite filling').click();
  await captureScene(phone, 'plan-complete-item');
  await phone.getButton('Cancel').click();
  await phone.getButton('Split into installments').click();
  await phone.getOption('4×').click();
  await expect(phone.getText(/^4\/4/)).toBeVisible();
  await captureScene(phone, 'plan-installments');
  await phone.getButton('Create installments').click();
  await expect(phone.getHeading(/^Installments/)).toBeVisible();
  await captureScene(phone, 'plan-billed');
  await phone.getButton('Plan options').click();
  await phone.getButton('Cancel plan').click();
  await captureScene(phone, 'plan-cancel');
});

test('a plan in a medical clinic', async ({backend, phone}) => {
  const clinic = await createClinic(backend, {platform: 'medical'});
  await phone.logIn(await clinic.createMember('staff', 'Paula Nunes'));
  await openNewPlan(
    phone,
    clinic,
    await clinic.createMember('patient', 'Ana Ribeiro'),
  );
  await addPlanItem(
    phone,
    'Cardiac rehabilitation with continuous monitoring',
    '1',
    '1234567.89',
  );
  await captureScene(phone, 'plan-editor-medical');
  await phone.getButton('Cardiac').click();
  await captureScene(phone, 'plan-item-medical');
});

test('plans without data', async ({patient, phone}) => {
  await phone.logIn(patient);
  await phone.openScreen('MyTreatment');
  await expect(phone.getHeading('No treatment plans yet')).toBeVisible();
  await captureScene(phone, 'my-treatment-empty');
  await failRequests(phone, /api\/plans\/failed/);
  await phone.openScreen('Plan', {planId: 'failed'});
  await captureScene(phone, 'plan-error');
  await stallRequests(phone, /api\/plans\/stalled/);
  await phone.openScreen('Plan', {planId: 'stalled'});
  await captureScene(phone, 'plan-loading');
});
