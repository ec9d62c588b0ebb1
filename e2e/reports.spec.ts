import {createTitle, payTitle} from './support/billing';
import {getClinicDate} from './support/clinicTime';
import {expect, test} from './support/fixtures';

const PREVIOUS_MONTH_OFFSET = -Number(getClinicDate(0, 'd'));

test('the report compares a month with the previous one, and opens that one', async ({
  manager,
  patient,
  phone,
}) => {
  const title = await createTitle(manager, patient);
  const paidAt = getClinicDate(PREVIOUS_MONTH_OFFSET, 'yyyy-MM-01');
  await payTitle(manager, title, {amount: '200.00', paidAt});
  await payTitle(manager, title, {amount: '300.00'});
  await phone.logIn(manager);
  await phone.getTab('Billing').click();
  await phone.getButton('Reports').click();
  const previousMonth = getClinicDate(PREVIOUS_MONTH_OFFSET, 'MMMM');
  await expect(
    phone.getButton(`Received R$300 ↑ 50% on ${previousMonth}`),
  ).toBeVisible();

  await phone.getButton('change month').click();
  await phone.getOption(previousMonth).first().click();

  await expect(phone.getButton('Received R$200')).toBeVisible();
});
