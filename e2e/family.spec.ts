import {getClinicDate} from './support/clinicTime';
import {releaseDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import {drawSignature} from './support/signature';

test('a guardian switches to a child and signs on their behalf', async ({
  backend,
  clinic,
  patient,
  staff,
  phone,
}) => {
  const {id} = await staff.api.post('/patients', {
    name: 'Lia Ribeiro',
    birthDate: getClinicDate(-3000),
  });
  const child = await clinic.addMembership(
    patient,
    'patient',
    `--patient-id=${id}`,
  );
  await backend.runSql(
    "UPDATE membership SET relationship = 'child' WHERE id = $1",
    child.membershipId,
  );
  await releaseDocument(staff, child);
  await phone.logIn(patient, 'Ana Ribeiro');
  await phone.getButton('Family').click();
  await phone.getButton(/Lia Ribeiro.*To sign/).click();
  await expect(phone.getText("You're acting for Lia Ribeiro")).toBeVisible();
  await phone.getButton('Sign: Orthodontic treatment').click();
  await phone.getButton(/^Sign$/).click();

  await drawSignature(phone);
  await phone.getButton('Submit signature').click();

  await phone.getButton('Done').click();
  await expect(phone.getText('On behalf of Lia Ribeiro')).toBeVisible();
});
