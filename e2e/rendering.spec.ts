import {getAgendaCard, openAgenda} from './support/agenda';
import {dragCard, getCard, openBoard} from './support/careFlow';
import type {Member} from './support/clinic';
import {getClinicInstant} from './support/clinicTime';
import {expect, test} from './support/fixtures';
import {flushRenderLog, startRenderLog} from './support/renderLog';

const START = getClinicInstant(0, '14:00');

const checkInPatient = async (patient: Member, staff: Member) => {
  const {qrPayload} = await staff.api.get('/checkin/qr');
  await patient.api.post('/checkin', {qrPayload});
};

test('cached screens draw before any response arrives', async ({
  clinic,
  patient,
  phone,
}) => {
  const {id} = await clinic.bookAppointment(patient, START);
  await phone.logIn(patient);
  await phone.waitUntilStored(`/appointments/${id}`);
  await phone.page.route('**/api/**', () => undefined);

  await phone.launchApp();

  await expect(phone.getText('Next appointment')).toBeVisible();
  await phone.getTab('Visits').click();
  await expect(phone.getButton('Scheduled')).toBeVisible();
});

test('Patient home draws from one response, and prefetching waits for it', async ({
  clinic,
  patient,
  phone,
}) => {
  await clinic.bookAppointment(patient, START);
  await phone.page.route(/api\/(?!auth|home)/, () => undefined);
  const events: string[] = [];
  phone.page
    .waitForResponse('**/api/home')
    .then(() => events.push('home response'));
  phone.page
    .waitForRequest('**/api/documents?*')
    .then(() => events.push('prefetch request'));

  await phone.logIn(patient);

  await expect(phone.getText('Next appointment')).toBeVisible();
  await expect
    .poll(() => events)
    .toEqual(['home response', 'prefetch request']);
});

test.describe('with two appointments today', () => {
  test.beforeEach(async ({clinic, patient, otherPatient, phone}) => {
    await clinic.bookAppointment(otherPatient, START);
    await clinic.bookAppointment(patient, getClinicInstant(0, '13:00'));
    await startRenderLog(phone.page);
  });

  test.describe('on the care flow board', () => {
    test.beforeEach(async ({staff, phone}) => {
      await phone.logIn(staff);
      await openBoard(phone);
      await expect(getCard(phone, 'Scheduled', 'Bruno Costa')).toBeVisible();
    });

    test('a live event renders only the card that changed', async ({
      patient,
      staff,
      phone,
    }) => {
      await flushRenderLog(phone.page);

      await checkInPatient(patient, staff);

      await expect(getCard(phone, 'Checked in')).toBeVisible();
      const renderedTexts = (await flushRenderLog(phone.page)).flat();
      expect(renderedTexts).toContain('Ana Ribeiro');
      expect(renderedTexts).not.toContain('Bruno Costa');
    });

    test('the frames of a drag render nothing', async ({phone}) => {
      await dragCard(phone, getCard(phone, 'Scheduled'), 200);
      await expect(phone.getText('Ana Ribeiro')).toHaveCount(2);
      await flushRenderLog(phone.page);

      await phone.page.mouse.move(320, 600, {steps: 30});

      await expect
        .poll(
          async () =>
            (await phone.getText('Ana Ribeiro').last().boundingBox())?.y,
        )
        .toBeGreaterThan(550);
      const commits = await flushRenderLog(phone.page);
      expect(commits.flat()).toEqual([]);
      // A hidden tab's timer can commit meanwhile.
      expect(commits.length).toBeLessThan(10);
    });
  });

  test.describe('on the agenda', () => {
    test.beforeEach(async ({staff, phone}) => {
      await openAgenda(phone, staff);
      await expect(getAgendaCard(phone, 'Bruno Costa')).toBeVisible();
    });

    test('a live event renders only the card that changed', async ({
      patient,
      staff,
      phone,
    }) => {
      await flushRenderLog(phone.page);

      await checkInPatient(patient, staff);

      await expect(getAgendaCard(phone, 'Ana Ribeiro')).toContainText(
        'Checked in',
      );
      const renderedTexts = (await flushRenderLog(phone.page)).flat();
      expect(renderedTexts).toContain('Ana Ribeiro');
      expect(renderedTexts).not.toContain('Bruno Costa');
    });

    test('a live event is not rendered while another tab is open', async ({
      patient,
      staff,
      phone,
    }) => {
      const card = await getAgendaCard(phone, 'Ana Ribeiro').elementHandle();
      await openBoard(phone);

      await checkInPatient(patient, staff);

      await expect(getCard(phone, 'Checked in')).toBeVisible();
      expect(await card?.textContent()).toContain('Scheduled');
    });

    test('returning to the tab shows a live event before any response', async ({
      patient,
      staff,
      phone,
    }) => {
      await openBoard(phone);
      await checkInPatient(patient, staff);
      await expect(getCard(phone, 'Checked in')).toBeVisible();
      await phone.page.route('**/api/**', () => undefined);

      await phone.getTab('Agenda').click();

      await expect(getAgendaCard(phone, 'Ana Ribeiro')).toContainText(
        'Checked in',
      );
    });
  });
});
