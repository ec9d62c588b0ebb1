import {createClinic} from '../support/clinic';
import {releaseDocument} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {drawSignature} from '../support/signature';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

demoTest("a patient's documents", async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Clínica Aurora');
  await phone.getTab('Documents').click();
  await captureScene(phone, 'documents');
  await phone.getTab('Prescriptions').click();
  await phone.getButton(/^Receita/).click();
  await captureScene(phone, 'document-prescription');
  await phone.getButton('Back').click();
  await phone.getButton('Search').click();
  await phone.page.getByRole('searchbox').fill('marina');
  await captureScene(phone, 'documents-search');
  await phone.getButton(/^Consentimento/).click();
  await phone.page.getByLabel('Signature of').scrollIntoViewIfNeeded();
  await captureScene(phone, 'document-signed');
  await phone.getButton('Back').click();
  await phone.page.getByRole('searchbox').fill('zzz');
  await captureScene(phone, 'documents-search-empty');
  await phone.getButton('Close').click();
  await phone.getTab('Contracts').click();
  await phone.getButton('Awaiting an answer').click();
  await expect(phone.getButton('Review this quote')).toBeVisible();
  await captureScene(phone, 'document-quote');
  await phone.getButton('Back').click();
  await phone.getButton(/^Contrato de serviços/).click();
  await captureScene(phone, 'document-contract');
  await phone.setAirplaneMode(true);
  await phone.getButton('Open PDF').click();
  await captureScene(phone, 'pdf-offline');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await captureScene(phone, 'documents-offline');
});

demoTest('vital signs', async ({phone}) => {
  await phone.logIn(getDemoCredentials('ana.ribeiro'), 'Centro Médico Ipê');
  await phone.getTab('Documents').click();
  await phone.getTab('Evaluations').click();
  await phone.getButton(/^Check-up anual/).click();
  await captureScene(phone, 'document-evaluation');
});

demoTest('pending signatures', async ({phone}) => {
  await phone.logIn(getDemoCredentials('paula.nunes'));
  await phone.openScreen('PendingSignatures');
  await captureScene(phone, 'pending-signatures');
  await phone.getButton('Add a document').click();
  await captureScene(phone, 'pending-signatures-add');
});

test('signing', async ({staff, patient, phone}) => {
  await releaseDocument(staff, patient);
  await phone.logIn(patient);
  await phone.getTab('Documents').click();
  await phone.getTab('Prescriptions').click();
  await captureScene(phone, 'documents-empty');
  await phone.getTab('Contracts').click();
  await phone.getButton(/^Orthodontic/).click();
  await phone.getButton(/^Sign$/).click();
  await captureScene(phone, 'signature-pad-empty');
  await drawSignature(phone);
  await captureScene(phone, 'signature-pad');
  await phone.updateDevice({locationPermission: 'blocked'});
  await phone.getButton('Submit signature').click();
  await captureScene(phone, 'signature-pad-permission');
  await phone.getButton('Sign without location').click();
  await expect(phone.getHeading('Document signed')).toBeVisible();
  await captureScene(phone, 'signature-confirmation');
  await phone.getButton('Done').click();
  await phone.getButton('Open PDF').click();
  await captureScene(phone, 'pdf');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`documents in the ${state} state`, async ({patient, phone}) => {
    await interceptRequests(phone, /\/api\/documents(\?|\/)/);
    await phone.logIn(patient);
    await phone.getTab('Documents').click();
    await captureScene(phone, `documents-${state}`);
    await phone.openScreen('Document', {documentId: 'unknown'});
    await captureScene(phone, `document-${state}`);
    await phone.openScreen('Pdf', {
      path: '/documents/unknown/pdf',
      title: 'Contrato',
    });
    await captureScene(phone, `pdf-${state}`);
  });
}

test('issuing', async ({backend, staff, patient, phone}) => {
  await phone.logIn(staff);
  await phone.openScreen('PendingSignatures');
  await captureScene(phone, 'pending-signatures-empty');
  await phone.openScreen('IssueDocument', {type: 'contract'});
  await phone.getButton('Preview').click();
  await captureScene(phone, 'issue-contract-invalid');
  await phone.getButton(/^Patient$/).click();
  await phone.getButton('Ana Ribeiro').click();
  await captureScene(phone, 'issue-contract');
  await phone.getButton('Preview').click();
  await expect(phone.getButton('Release only')).toBeVisible();
  await captureScene(phone, 'issue-missing-value');
  await backend.runSql(
    "UPDATE patient SET tax_id = '52998224725' WHERE id = $1",
    patient.patientId,
  );
  await phone.getButton('Back').click();
  await phone.getTab('Drafts').click();
  await phone.getButton('Ana Ribeiro').click();
  await phone.getButton('Delete draft').scrollIntoViewIfNeeded();
  await captureScene(phone, 'issue-preview');
  await phone.getButton('Sign and release').click();
  await captureScene(phone, 'signature-pad-staff');
  await phone.getButton('Back').click();
  await phone.getButton('Release only').click();
  await captureScene(phone, 'document-release');
  await phone.sheet.getByRole('button', {name: 'Release'}).click();
  await phone.getButton('Withdraw document').click();
  await phone.getField('Reason').fill('Emitente incorreto');
  await captureScene(phone, 'document-withdraw');
  await phone.sheet.getByRole('button', {name: 'Withdraw'}).click();
  await phone.getText('Withdrawn').scrollIntoViewIfNeeded();
  await captureScene(phone, 'document-withdrawn');
});

test('issuing without an issuer', async ({backend, clinic, staff, phone}) => {
  await backend.runSql(
    'UPDATE issuer SET active = false WHERE clinic_id = $1',
    clinic.id,
  );
  await phone.logIn(staff);
  await phone.openScreen('IssueDocument', {type: 'contract'});
  await captureScene(phone, 'issue-contract-empty');
});

test('clinical notes', async ({backend, phone}) => {
  const clinic = await createClinic(backend, {platform: 'medical'});
  const physician = await clinic.createMember('staff', 'Dr. Marina Souza');
  const patient = await physician.api.post('/patients', {name: 'Ana Ribeiro'});
  await backend.runSql(
    'UPDATE patient SET alerts = $1 WHERE id = $2',
    ['Alergia: penicilina'],
    patient.id,
  );
  await phone.logIn(physician);
  await phone.openScreen('ClinicalNoteForm', {type: 'evaluation', patient});
  await phone
    .getField('Findings and plan')
    .fill('Bom estado geral. Retorno em 90 dias.');
  await phone.getField('Systolic').fill('118');
  await phone.getField('Diastolic').fill('76');
  await captureScene(phone, 'note-evaluation');
  await phone.getButton('Back').click();
  await phone.openScreen('ClinicalNoteForm', {type: 'evaluation', patient});
  await phone.getButton('Discard').click();
  await captureScene(phone, 'note-discard');
  await phone.sheet.getByRole('button', {name: 'Discard'}).click();
  await expect(phone.getField('Findings and plan')).toBeEmpty();
  await phone.openScreen('ClinicalNoteForm', {type: 'prescription', patient});
  await phone.getField('Medicine').fill('Amoxicilina');
  await phone.getButton('Release').click();
  await captureScene(phone, 'note-prescription-invalid');
  await phone.setAirplaneMode(true);
  await phone.openScreen('ClinicalNoteForm', {type: 'procedure', patient});
  await phone.getField('What was done').fill('Eletrocardiograma de repouso.');
  await captureScene(phone, 'note-procedure-offline');
});

demoTest('adding a document to the record', async ({phone}) => {
  await phone.logIn(getDemoCredentials('marina.souza'));
  await phone.getTab('Patients').click();
  await phone.page.getByRole('searchbox').fill('95555-0140');
  await phone.getButton('Ana Ribeiro').click();

  await phone.getOption('Documents').click();
  await phone.getButton('Add a document').click();
  await captureScene(phone, 'record-documents-add');
});
