import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {createClinic} from './support/clinic';
import {
  DESKTOP_VIEWPORT,
  PATIENT_SPREADSHEET,
  submitConsoleLogin,
} from './support/console';
import {expect, test as appTest} from './support/fixtures';

/** Fails the test on a script error, or on a blocked or missing resource. */
const test = appTest.extend<{desktop: Page}>({
  desktop: async ({browser}, provide) => {
    const page = await browser.newPage({viewport: DESKTOP_VIEWPORT});
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (/Content Security Policy|status of 404/.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

const clickLink = (page: Page, name: string) =>
  page.getByRole('link', {name}).first().click();

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).last().click();

const submitForm = async (
  page: Page,
  values: Record<string, string>,
  buttonName = 'Save',
) => {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
  await clickButton(page, buttonName);
};

const countPrintedPages = async (page: Page) =>
  (await page.pdf({format: 'A4'})).toString().match(/\/Type \/Page\b/g)?.length;

test('a new clinic is set up, and an imported patient books with their letter', async ({
  backend,
  desktop,
  phone,
}) => {
  const newPassword = randomUUID();

  await test.step('the first manager replaces their temporary password', async () => {
    const clinic = await createClinic(backend, {
      services: [],
      professionals: [],
    });
    const login = randomUUID();
    const {temporaryPassword} = await backend.runCommand([
      'create-account',
      `--clinic-id=${clinic.id}`,
      `--login=${login}`,
      '--name=Helena Dias',
      '--role=manager',
    ]);
    await submitConsoleLogin(desktop, {login, password: temporaryPassword});
    await submitForm(desktop, {
      'New password': newPassword,
      'Repeat the new password': newPassword,
    });
  });

  await test.step('they add a service and a professional', async () => {
    await clickLink(desktop, 'Add your services');
    await clickLink(desktop, 'New service');
    await submitForm(desktop, {
      Name: 'Cleaning',
      'Duration in minutes': '60',
      'Price in R$ (optional)': '180,50',
    });
    await expect(desktop.getByText('R$180.50')).toBeVisible();
    await clickLink(desktop, 'Professionals');
    await clickLink(desktop, 'New professional');
    await desktop.getByLabel('Cleaning').check();
    await submitForm(desktop, {
      Name: 'Dr. Marina Souza',
      Specialty: 'General practice',
    });
  });

  await test.step('they import a spreadsheet and create the letters', async () => {
    await clickLink(desktop, 'Import patients');
    await desktop.getByLabel('Spreadsheet').setInputFiles(PATIENT_SPREADSHEET);
    await clickButton(desktop, 'Check the file');
    await expect(desktop.getByText('Row 5')).toBeVisible();
    await clickButton(desktop, 'Import the new patients');
    await clickLink(desktop, 'Login letters');
    await desktop.getByLabel('Select everyone').check();
    await desktop.getByLabel('Also send by e-mail').check();
    await clickButton(desktop, 'Create logins and letters');
    await expect(desktop.getByRole('article')).toHaveCount(2);
    expect(await countPrintedPages(desktop)).toBe(2);
  });

  await test.step('the patient books in the app', async () => {
    const [login, password] = await desktop
      .getByRole('article')
      .filter({hasText: 'João da Conceição'})
      .getByRole('definition')
      .allTextContents();
    await phone.launchApp();
    await phone.submitLogin({login, password});
    await phone.getField('New password').fill(newPassword);
    await phone.getField('Repeat the new password').fill(newPassword);
    await phone.getButton('Save password').click();
    await phone.getButton('Book a visit').click();
    await phone
      .getOption(/^\d\d:00/)
      .last()
      .click();
    await phone.getButton(/at \d\d:00/).click();
    await expect(phone.getHeading("You're booked")).toBeVisible();
  });
});

test('the reception poster prints on one page', async ({manager, desktop}) => {
  await submitConsoleLogin(desktop, manager);

  await clickLink(desktop, 'Reception QR');

  await expect(desktop.getByRole('img', {name: 'Reception QR'})).toBeVisible();
  expect(await countPrintedPages(desktop)).toBe(1);
});

test('a manager blocks a login from a phone, after a confirmation', async ({
  manager,
  patient,
  page,
}) => {
  await submitConsoleLogin(page, manager);
  await clickButton(page, 'Menu');
  await clickLink(page, 'Accounts');
  await clickLink(page, 'Ana Ribeiro');
  await clickButton(page, 'Block login');

  await page.getByRole('dialog').getByRole('button', {name: 'Block'}).click();

  await expect(page.getByText('Blocked', {exact: true})).toBeVisible();
  await expect(patient.api.get('/services')).rejects.toThrow('account_blocked');
});

test('saving the default anamnesis form keeps its questions and adds one', async ({
  clinic,
  manager,
  backend,
  desktop,
}) => {
  const readQuestions = async () => {
    const [{questions}] = await backend.runSql(
      'SELECT questions FROM anamnesis_template WHERE clinic_id = $1 AND is_default',
      clinic.id,
    );
    return JSON.parse(questions);
  };
  const originalQuestions = await readQuestions();
  await submitConsoleLogin(desktop, manager);
  await clickLink(desktop, 'Anamnesis forms');
  await clickLink(desktop, 'Default form');
  await desktop.getByText('Add a question').click();

  await desktop.getByRole('textbox', {name: /^Question/}).fill('Do you snore?');
  await clickButton(desktop, 'Save');

  await expect(desktop.getByRole('status')).toHaveText('Changes saved');
  expect(await readQuestions()).toEqual([
    ...originalQuestions,
    expect.objectContaining({text: 'Do you snore?', kind: 'yes_no'}),
  ]);
});
