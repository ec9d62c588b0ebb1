import type {Backend} from '../support/backend';
import {openBoard} from '../support/careFlow';
import {CLINIC_DEFINITION, createClinic} from '../support/clinic';
import {getClinicInstant} from '../support/clinicTime';
import {test} from '../support/fixtures';
import {captureScene} from './capture';

const FIRST_NAMES =
  'Alice Bento Cecília Davi Elisa Fábio Gabriela Heitor Isadora Joaquim'.split(
    ' ',
  );
const START_TIMES =
  '07:00 08:00 09:00 10:00 10:15 11:00 14:00 15:00 16:00 17:00'.split(' ');

/** Ten professionals with ten appointments each, and one cancelled. Returns a staff member. */
const createCrowdedDay = async (backend: Backend) => {
  const clinic = await createClinic(backend, {
    professionals: FIRST_NAMES.map(name => ({
      ...CLINIC_DEFINITION.professionals[0],
      name: `Dr. ${name} Moraes`,
    })),
  });
  const staff = await clinic.createMember('staff', 'Paula Nunes');
  for (const [index, professionalId] of clinic.professionalIds.entries()) {
    const patient = await staff.api.post('/patients', {
      name: `${FIRST_NAMES.at(-index)} Aparecida de Albuquerque Vasconcelos Bittencourt Neves`,
    });
    const bookAppointment = (time: string) =>
      clinic.bookAppointment(staff, getClinicInstant(0, time), {
        professionalId,
        patientId: patient.id,
        durationMinutes: time.startsWith('10') ? 15 : 45,
        allowOutsideHours: true,
      });
    const cancelled = await bookAppointment('09:00');
    await staff.api.post(`/appointments/${cancelled.id}/cancel`);
    await Promise.all(START_TIMES.map(bookAppointment));
  }
  await backend.runSql(
    `UPDATE appointment SET status = 'finished', finished_at = "end"
     WHERE clinic_id = $1 AND status <> 'cancelled' AND start < now()`,
    clinic.id,
  );
  await backend.runSql(
    "UPDATE patient SET alerts = $2 WHERE clinic_id = $1 AND name < 'G'",
    clinic.id,
    [
      'Allergy: penicillin, dipyrone, latex and iodine contrast',
      'Anticoagulant',
    ],
  );
  return staff;
};

// A phone in another time zone also shows the clinic time notice.
test.use({timezoneId: 'Asia/Kathmandu'});

test('a day with a hundred appointments', async ({backend, phone}) => {
  await phone.logIn(await createCrowdedDay(backend));
  await phone.getButton('Anticoagulant').first().scrollIntoViewIfNeeded();
  await captureScene(phone, 'today-crowded');
  await phone.getButton('Anticoagulant').first().click();
  await captureScene(phone, 'appointment-alerts');
  await phone.getButton('Back').click();
  await phone.getButton('See all 100 in the agenda').click();
  await phone.getButton('Filter agenda').click();
  await phone.getOption('Show').click();
  await captureScene(phone, 'agenda-crowded');
  await openBoard(phone);
  await captureScene(phone, 'care-flow-crowded');
});
