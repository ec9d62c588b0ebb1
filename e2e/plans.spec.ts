import {createClinic} from './support/clinic';
import {expect, test} from './support/fixtures';
import {
  addPlanItem,
  bookToday,
  confirmAction,
  createApprovedPlan,
  createProposedPlan,
  openNewPlan,
  pickTooth,
  PLAN_ITEMS,
} from './support/plans';

test('acceptance 8: a plan of 2 × 100.00 and 1 × 50.50 is quoted at 250.50 and proposed', async ({
  clinic,
  clinician,
  patient,
  phone,
}) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  await phone.logIn(clinician);
  await phone.openScreen('AppointmentDetail', {appointmentId});
  await phone.getTab('Plans').click();
  await phone.getButton('New plan').click();
  await pickTooth(phone, 'Upper right', 'Tooth 16, upper right first molar');
  await pickTooth(phone, 'Upper left', 'Tooth 26, upper left first molar');
  await phone.getButton('Add item').click();
  await phone.getOption('Filling · R$100.00').click();
  await phone.getButton('Save item').click();
  await addPlanItem(phone, 'Bitewing X-ray', '1', '50,50');

  await phone.getButton('Generate quote').click();

  await expect(phone.getText('Proposed')).toBeVisible();
  await expect(phone.getText('R$250.50')).toBeVisible();
  await expect(phone.getText('Teeth 16, 26 · 2 × R$100.00')).toBeVisible();
  expect((await patient.api.get('/plans')).items).toMatchObject([
    {status: 'proposed', total: '250.50'},
  ]);
});

test('a plan is quoted, accepted, split into installments and paid', async ({
  clinic,
  clinician,
  patient,
  phone,
  secondPhone,
}) => {
  await phone.logIn(clinician);
  await openNewPlan(phone, clinic, patient);
  await addPlanItem(phone, 'Crown', '1', '559.30');
  await phone.getButton('Generate quote').click();
  await expect(phone.getText('Proposed')).toBeVisible();

  await secondPhone.logIn(patient);
  await secondPhone.getButton('R$559.30').click();
  await confirmAction(secondPhone, 'Accept quote');
  await expect(secondPhone.getText('Approved')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getButton('Ana Ribeiro · Crown').click();
  await phone.getButton('Split into installments').click();
  await phone.getOption('3×').click();
  await expect(phone.sheet.getByText(/^R\$186/)).toHaveText([
    'R$186.44',
    'R$186.43',
    'R$186.43',
  ]);
  await phone.getButton('Create installments').click();
  await phone.getButton('R$186.44').click();
  await phone.getButton('Record payment').click();
  await phone.getOption('Pix').click();
  await phone.getButton('Confirm payment').click();

  await expect
    .poll(
      async () => (await patient.api.get('/titles', {status: 'paid'})).items,
    )
    .toMatchObject([{description: 'Crown', amount: '186.44'}]);
});

test.describe('in the editor', () => {
  test.beforeEach(({clinician, phone}) => phone.logIn(clinician));

  test('an invalid quantity and price are explained and kept', async ({
    clinic,
    patient,
    phone,
  }) => {
    await openNewPlan(phone, clinic, patient);

    await addPlanItem(phone, 'Crown', '0', '1.234');

    await expect(
      phone.getText('Type a whole number from 1 to 9999'),
    ).toBeVisible();
    await expect(phone.getText(/Type the amount with its cents/)).toBeVisible();
    await expect(phone.getField('Unit price')).toHaveValue('1.234');
  });

  test("the server's rejection names the item and field, and can be corrected", async ({
    clinic,
    patient,
    phone,
  }) => {
    await openNewPlan(phone, clinic, patient);
    await addPlanItem(phone, 'Root\tcanal', '1', '850');
    await phone.getButton('Generate quote').click();
    await expect(phone.getText(/canal · Procedure: Check what/)).toBeVisible();

    await phone.getButton('Root canal').click();
    await phone.getField('Procedure').fill('Root canal');
    await phone.getButton('Save item').click();
    await phone.getButton('Generate quote').click();

    await expect(phone.getText('Proposed')).toBeVisible();
  });

  test('an unsaved plan survives a restart until it is saved', async ({
    clinic,
    patient,
    phone,
  }) => {
    const params = await openNewPlan(phone, clinic, patient);
    await addPlanItem(phone, 'Crown', '1', '900');
    await phone.waitUntilStored('plan/new');

    await phone.launchApp();
    await expect(phone.getTab('Today')).toBeVisible();
    await phone.openScreen('NewPlan', params);
    await phone.getButton('Save as draft').click();

    await expect(phone.getButton('Plan options')).toBeVisible();
    await expect(phone.getText('1 × R$900.00')).toBeVisible();
    expect(await phone.readStorage()).not.toContain('plan/new');
  });
});

test('a quote that changed while the patient read it is not accepted', async ({
  clinic,
  staff,
  patient,
  phone,
}) => {
  const {id: planId} = await createProposedPlan(clinic, staff, patient);
  await phone.logIn(patient);
  await phone.openScreen('Plan', {planId});
  await phone.getButton('Accept quote').click();
  await staff.api.put(`/plans/${planId}`, {
    items: [{...PLAN_ITEMS[0], qty: 3}, PLAN_ITEMS[1]],
  });
  await staff.api.post(`/plans/${planId}/quote`);

  await phone.sheet.getByRole('button', {name: 'Accept quote'}).click();

  await expect(phone.toast).toContainText('The clinic has changed this quote');
  await expect(phone.getText('R$350.50')).toBeVisible();
  await expect(phone.getText('Proposed')).toBeVisible();
});

test('a patient declines a quote from Documents', async ({
  clinic,
  staff,
  patient,
  phone,
}) => {
  await createProposedPlan(clinic, staff, patient);
  await phone.logIn(patient);
  await phone.getTab('Documents').click();
  await phone.getButton(/Restorations/).click();
  await phone.getButton('Review this quote').click();

  await confirmAction(phone, 'Decline quote');

  await expect(phone.getHeading('No contracts yet')).toBeVisible();
});

test("a completed item appears in its tooth's history", async ({
  clinic,
  clinician,
  patient,
  phone,
}) => {
  await createApprovedPlan(clinic, clinician, patient);
  await phone.logIn(clinician);
  await phone.getButton('Ana Ribeiro · Restorations').click();
  await phone.getButton('Composite filling').click();
  await phone.getButton('Mark as done').click();
  await expect(phone.getText('1 of 2 done')).toBeVisible();

  await phone.getButton('Plan options').click();
  await phone.getButton('Open patient record').click();
  await phone.getOption('Treatment').click();
  await phone.getButton('Upper right').click();
  await phone.getButton(/^Tooth 16/).click();

  await expect(phone.sheet).toContainText('Composite fillingDone · Today');
});

test("a medical clinic's editor has no dental wording until the chart is expanded", async ({
  backend,
  phone,
}) => {
  const clinic = await createClinic(backend, {platform: 'medical'});
  await phone.logIn(await clinic.createMember('staff', 'Paula Nunes'));
  await openNewPlan(
    phone,
    clinic,
    await clinic.createMember('patient', 'Ana Ribeiro'),
  );
  await phone.getButton('Add item').click();
  await expect(phone.getText(/tooth|teeth|quadrant/i)).toHaveCount(0);

  await phone.getButton('FDI chart (optional)').click();

  await expect(phone.getButton('Upper right')).toBeVisible();
});
