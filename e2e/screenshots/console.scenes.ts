import {join} from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {createClinic} from '../support/clinic';
import {getClinicDate, getClinicInstant} from '../support/clinicTime';
import {
  DESKTOP_VIEWPORT,
  getConsoleUrl,
  PATIENT_SPREADSHEET,
  submitConsoleLogin,
} from '../support/console';
import {expect, test} from '../support/fixtures';
import {getDemoCredentials} from './capture';
import {OUTPUT_DIRECTORY} from './indexPage';

// The server renders the language, so each variant repeats the steps.
const VARIANTS = [
  {viewport: DESKTOP_VIEWPORT, colorScheme: 'light', locale: 'en'},
  {viewport: {width: 390, height: 844}, colorScheme: 'dark', locale: 'pt'},
  {viewport: {width: 320, height: 568}, colorScheme: 'light', locale: 'es'},
] as const;

const MAX_HEIGHT = 2000;

const LIST_SECTIONS = [
  'accounts',
  'patients',
  'services',
  'professionals',
  'issuers',
  'templates',
  'anamnesis',
];
const OTHER_SECTIONS = [
  'details',
  'closures',
  'pix',
  'poster',
  'letters',
  'import',
  'exports',
  'audit',
];

const submitForm = (page: Page) =>
  page.locator('.content > form[method=post] button').first().click();

for (const variant of VARIANTS) {
  const variantName = `${variant.viewport.width}-${variant.colorScheme}-${variant.locale}`;
  if (!variantName.match(process.env.SCREENSHOT_VARIANTS ?? '')) {
    continue;
  }

  const capturePage = async (page: Page, scene: string) => {
    await page.waitForLoadState();
    await page.mouse.move(0, 0);
    // A full-page screenshot would draw the pinned elements in the middle of the page.
    const pageHeight = await page.evaluate(
      () => document.documentElement.scrollHeight,
    );
    await page.setViewportSize({
      ...variant.viewport,
      height: Math.min(pageHeight, MAX_HEIGHT),
    });
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `console-${scene}`, `${variantName}.png`),
    });
    await page.setViewportSize(variant.viewport);
    const {violations} = await new AxeBuilder({page})
      .withTags(['wcag2a', 'wcag2aa'])
      .setLegacyMode()
      .analyze();
    const failures = violations.map(({id, nodes}) => `${id} ${nodes[0].html}`);
    expect.soft(failures, scene).toEqual([]);
    const pageWidth = await page.evaluate(() => document.body.scrollWidth);
    expect.soft(pageWidth, scene).toBe(variant.viewport.width);
  };

  test.describe(`console ${variantName}`, () => {
    test.use(variant);

    test('demo clinic', async ({page}) => {
      await submitConsoleLogin(page, getDemoCredentials('helena.dias'));
      await capturePage(page, 'clinics');
      await page.getByRole('link', {name: 'Aurora'}).click();
      await capturePage(page, 'overview');
      const clinicUrl = page.url();
      for (const section of LIST_SECTIONS) {
        await page.goto(clinicUrl + section);
        await capturePage(page, section);
        await page.locator('a.row').first().click();
        await capturePage(page, `${section}-item`);
      }
      await page.locator('summary').nth(1).click();
      await capturePage(page, 'anamnesis-question');
      for (const section of OTHER_SECTIONS) {
        const response = await page.goto(clinicUrl + section);
        expect(response?.status(), section).toBe(200);
        await capturePage(page, section);
      }
      await page.goto(`${clinicUrl}missing`);
      await capturePage(page, 'error');
      await page.goto(`${getConsoleUrl()}/password`);
      await capturePage(page, 'password');
      await submitConsoleLogin(page, getDemoCredentials('paula.nunes'));
      await capturePage(page, 'login-rejected');
    });

    test('new clinic', async ({backend, page}) => {
      const clinic = await createClinic(backend, {
        locale: variant.locale,
        services: [],
        professionals: [],
      });
      const manager = await clinic.createMember('manager', 'Helena Dias');
      await submitConsoleLogin(page, manager);
      await capturePage(page, 'overview-empty');
      const clinicUrl = page.url();
      await page.locator('[popovertarget]:visible').first().click();
      await capturePage(page, 'menu');
      await page.goto(`${clinicUrl}services`);
      await capturePage(page, 'services-empty');
      await page.goto(`${clinicUrl}services/new`);
      await page.locator('#price').fill('1.234');
      await submitForm(page);
      await capturePage(page, 'services-invalid');
      await page.goto(`${clinicUrl}import`);
      await page.locator('#file').setInputFiles(PATIENT_SPREADSHEET);
      await submitForm(page);
      await capturePage(page, 'import-preview');
      await submitForm(page);
      await capturePage(page, 'import-result');
      await page.goto(`${clinicUrl}letters`);
      await page.locator('[data-select-all]').check();
      await submitForm(page);
      await capturePage(page, 'letters-created');
      await page.emulateMedia({media: 'print'});
      await capturePage(page, 'letters-printed');
    });

    test('changes', async ({clinic, manager, patient, page}) => {
      await clinic.bookAppointment(patient, getClinicInstant(3, '10:00'));
      const child = await manager.api.post('/patients', {
        name: 'Lia Ribeiro',
        birthDate: getClinicDate(-3000),
      });
      await submitConsoleLogin(page, manager);
      const clinicUrl = `${getConsoleUrl()}/clinics/${clinic.id}/`;
      await page.goto(`${clinicUrl}closures/new`);
      await page.locator('#reason').fill('Carnaval');
      await page.locator('#startDate').fill(getClinicDate(3));
      await capturePage(page, 'closures-new');
      await submitForm(page);
      await capturePage(page, 'closures-affected');
      await page.goto(`${clinicUrl}access/account?patientId=${child.id}`);
      await capturePage(page, 'access-guardian');
      await page.goto(`${clinicUrl}access/link-code`);
      await capturePage(page, 'access-staff');
      await submitForm(page);
      await capturePage(page, 'link-code');
      await page.goto(`${clinicUrl}access/link-code?patientId=${child.id}`);
      await submitForm(page);
      await page.goto(`${clinicUrl}accounts`);
      await capturePage(page, 'accounts-link-codes');
      await page.goto(`${clinicUrl}accounts/${patient.userId}`);
      await page.locator('main [popovertarget]').first().click();
      await capturePage(page, 'accounts-confirmation');
    });
  });
}
