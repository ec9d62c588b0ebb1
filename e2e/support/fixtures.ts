import {test as baseTest, expect, type Page} from '@playwright/test';
import {type Backend, startBackend} from './backend';
import {type Clinic, createClinic, type Member} from './clinic';
import {CLINIC_TIMEZONE} from './clinicTime';
import {Phone} from './phone';

interface TestFixtures {
  clinic: Clinic;
  patient: Member;
  otherPatient: Member;
  staff: Member;
  clinician: Member;
  manager: Member;
  phone: Phone;
  secondPhone: Phone;
}

/** Fails the test if the app throws or logs an error. */
const providePhone = async (
  page: Page,
  provide: (phone: Phone) => Promise<void>,
) => {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // The browser itself logs each rejected request and dropped socket.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(
      message.text(),
    );
    if (message.type() === 'error' && !isNetworkLog) {
      errors.push(message.text());
    }
  });
  await provide(new Phone(page));
  expect(errors).toEqual([]);
};

export const test = baseTest.extend<TestFixtures, {backend: Backend}>({
  timezoneId: CLINIC_TIMEZONE,
  backend: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const backend = startBackend();
      await provide(backend);
      backend.stopRunner();
    },
    {scope: 'worker'},
  ],
  clinic: async ({backend}, provide) => provide(await createClinic(backend)),
  patient: async ({clinic}, provide) =>
    provide(await clinic.createMember('patient', 'Ana Ribeiro')),
  otherPatient: async ({clinic}, provide) =>
    provide(await clinic.createMember('patient', 'Bruno Costa')),
  staff: async ({clinic}, provide) =>
    provide(await clinic.createMember('staff', 'Paula Nunes')),
  clinician: async ({clinic}, provide) =>
    provide(
      await clinic.createMember(
        'staff',
        'Dr. Marina Souza',
        `--professional-id=${clinic.professionalIds[0]}`,
      ),
    ),
  manager: async ({clinic}, provide) =>
    provide(await clinic.createMember('manager', 'Helena Dias')),
  phone: ({page}, provide) => providePhone(page, provide),
  secondPhone: async ({browser}, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export {expect};
