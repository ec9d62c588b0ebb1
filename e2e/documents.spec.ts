import type {Member} from './support/clinic';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {createApprovedPlan} from './support/plans';
import {drawSignature} from './support/signature';

const openForm = (
  phone: Phone,
  name: string,
  type: string,
  {patientId}: Member,
) =>
  phone.openScreen(name, {type, patient: {id: patientId, name: 'Ana Ribeiro'}});

test('staff issue a contract, signed for the clinic', async ({
  backend,
  staff,
  patient,
  phone,
}) => {
  await backend.runSql(
    "UPDATE patient SET tax_id = '52998224725' WHERE id = $1",
    patient.patientId,
  );
  await phone.logIn(staff);
  await phone.openScreen('PendingSignatures');
  await phone.getButton('Add a document').click();
  await phone.getButton('New contract').click();
  await phone.getButton(/^Patient$/).click();
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Preview').click();
  await expect(phone.getText(/Ana Ribeiro, CPF 529.982.247-25/)).toBeVisible();
  await phone.getButton('Sign and release').click();
  await drawSignature(phone);

  await phone.getButton('Submit signature').click();

  await expect(phone.getText('1 of 2 signatures')).toBeVisible();
  expect((await patient.api.get('/documents')).items).toMatchObject([
    {
      status: 'pending_signature',
      signatures: [{onBehalfOf: 'Aurora Odontologia Ltda.'}],
    },
  ]);
});

test('a missing CPF is named and blocks release until it is added', async ({
  staff,
  patient,
  phone,
}) => {
  await phone.logIn(staff);
  await openForm(phone, 'IssueDocument', 'contract', patient);

  await phone.getButton('Preview').click();

  await expect(phone.getText("Missing: patient's CPF")).toBeVisible();
  await expect(phone.getButton('Release only')).toBeDisabled();
  await phone.getButton('Add the CPF').click();
  await phone.getField('CPF').fill('52998224725');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Release only')).toBeEnabled();
});

test('a prescription that is edited after a failed release is stored once', async ({
  clinician,
  patient,
  phone,
}) => {
  const releasePrescription = async () => {
    await phone.getButton('Release').click();
    await phone.sheet.getByRole('button', {name: 'Release'}).click();
  };
  await phone.logIn(clinician);
  await openForm(phone, 'ClinicalNoteForm', 'prescription', patient);
  await phone.getField('Medicine').fill('Amoxicillin');
  await phone.getField('Dose').fill('250 mg');
  await phone.getField('Directions').fill('Every 8 hours');
  await phone.page.route(/\/release$/, route => route.fulfill({status: 500}), {
    times: 1,
  });
  await releasePrescription();
  await expect(phone.toast).toContainText('Something went wrong');
  await phone.getField('Dose').fill('500 mg');

  await releasePrescription();

  await expect(phone.toast).toContainText('Released to the patient');
  expect((await clinician.api.get('/documents')).items).toMatchObject([
    {status: 'released', medicines: [{dose: '500 mg'}]},
  ]);
  expect(await phone.readStorage()).not.toContain('draft/');
});

test('the author edits a saved draft', async ({clinician, patient, phone}) => {
  const draft = await clinician.api.post('/documents', {
    patientId: patient.patientId,
    type: 'procedure',
    title: 'Filling',
    body: 'Tooth 36',
  });
  await phone.logIn(clinician);
  await phone.openScreen('Document', {documentId: draft.id});
  await phone.getButton('Edit draft').click();
  await phone.getField('What was done').fill('Tooth 37');

  await phone.getButton('Save draft').click();

  await expect(phone.getButton('Release to the patient')).toBeVisible();
  await expect(phone.getText('Tooth 37')).toBeVisible();
});

test("a plan's contract has its items and total", async ({
  clinic,
  staff,
  patient,
  phone,
}) => {
  const plan = await createApprovedPlan(clinic, staff, patient);
  await phone.logIn(staff);
  await phone.openScreen('Plan', {planId: plan.id});
  await phone.getButton(/contract/i).click();

  await phone.getButton('Preview').click();

  await expect(phone.getText(/^The total is R\$250.50/)).toBeVisible();
  await expect(phone.getText(/Composite filling/)).toBeVisible();
});
