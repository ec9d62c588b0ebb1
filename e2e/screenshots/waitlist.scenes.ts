import {expect, test} from '../support/fixtures';
import {captureScene, demoTest, getDemoCredentials} from './capture';

demoTest('waiting list and offer', async ({phone}) => {
  await phone.logIn(getDemoCredentials('elisa.prado'), 'Theo Prado');
  await phone.getButton('A time has opened up').first().click();
  await captureScene(phone, 'slot-offer');
  await phone.getButton('Back').click();
  await phone.page.route(/offers/, async route => {
    const offer = await (await route.fetch()).json();
    await route.fulfill({json: {...offer, canAccept: false}});
  });
  await phone.getButton('A time has opened up').first().click();
  await expect(phone.getHeading('This time is gone')).toBeVisible();
  await captureScene(phone, 'slot-offer-gone');
  await phone.getButton('Back').click();
  await phone.getButton('· Avaliação').click();
  await phone.getButton("You're on the waiting list").click();
  await phone.page.getByRole('checkbox', {name: 'Morning'}).click();
  await captureScene(phone, 'waitlist');
  await phone.getButton('Leave the list').click();
  await captureScene(phone, 'waitlist-leave');
});

test('waiting without an appointment', async ({patient, phone}) => {
  await phone.logIn(patient);
  await phone.getTab('Visits').click();
  await phone.getButton('Book appointment').click();
  await phone.getButton('No time that suits you?').click();
  await captureScene(phone, 'waitlist-join');
  await phone.getButton('Join the waiting list').click();
  await expect(phone.getButton("You're on the waiting list")).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.toast).toBeHidden();
  await captureScene(phone, 'my-appointments-waitlist');
  await phone.getButton('Any day · Any time').click();
  await expect(phone.getButton('Leave the list')).toBeVisible();
});

demoTest('recalls', async ({phone}) => {
  await phone.logIn(getDemoCredentials('paula.nunes'));
  await phone.openScreen('Recalls');
  await captureScene(phone, 'recalls');
  await phone
    .getButton(/Dra?\. /)
    .first()
    .click();
  await captureScene(phone, 'recalls-menu');
  await phone.getButton('Close').click();
  await phone.getTab('Waiting list').click();
  await captureScene(phone, 'recalls-waitlist');
});

test('no recalls', async ({staff, phone}) => {
  await phone.logIn(staff);
  await phone.openScreen('Recalls');
  await captureScene(phone, 'recalls-empty');
});
