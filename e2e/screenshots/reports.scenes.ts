import {test} from '../support/fixtures';
import {
  captureScene,
  demoTest,
  failRequests,
  getDemoCredentials,
  stallRequests,
} from './capture';

const REPORTS_PATH = /api\/reports/;

demoTest('reports', async ({phone}) => {
  await phone.logIn(getDemoCredentials('helena.dias'), 'Clínica Aurora');
  await phone.openScreen('Reports');
  await captureScene(phone, 'reports-current-month');
  await phone.getButton('change month').click();
  await captureScene(phone, 'reports-months');
  await phone.sheet.getByRole('radio').nth(1).click();
  await captureScene(phone, 'reports');
  await phone.getButton('New patients').scrollIntoViewIfNeeded();
  await captureScene(phone, 'reports-overdue');
  await phone.getButton('Agenda filled').click();
  await captureScene(phone, 'reports-definition');
  await phone.getButton('Close').last().click();
  await phone.getOption('Marina Souza').click();
  await captureScene(phone, 'reports-professional');
  await phone.setAirplaneMode(true);
  await captureScene(phone, 'reports-offline');
});

test('reports without figures', async ({manager, phone}) => {
  await phone.logIn(manager);
  await phone.openScreen('Reports');
  await captureScene(phone, 'reports-empty');
  await failRequests(phone, REPORTS_PATH);
  await phone.getOption('Marina Souza').click();
  await captureScene(phone, 'reports-error');
  await stallRequests(phone, REPORTS_PATH);
  await phone.getOption('Rafael Lima').click();
  await captureScene(phone, 'reports-loading');
});
