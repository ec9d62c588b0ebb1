import type {Clinic, Member} from './clinic';
import {getClinicInstant} from './clinicTime';
import type {Phone} from './phone';

export const PLAN_ITEMS = [
  {
    procedure: 'Composite filling',
    teeth: [16, 26],
    qty: 2,
    unitPrice: '100.00',
  },
  {procedure: 'Bitewing X-ray', teeth: [], qty: 1, unitPrice: '50.50'},
];

export const bookToday = (clinic: Clinic, patient: Member) =>
  clinic.bookAppointment(patient, getClinicInstant(0, '14:00'));

export const createProposedPlan = async (
  clinic: Clinic,
  staff: Member,
  patient: Member,
) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  const plan = await staff.api.post('/plans', {
    appointmentId,
    title: 'Restorations',
    items: PLAN_ITEMS,
  });
  return staff.api.post(`/plans/${plan.id}/quote`);
};

export const createApprovedPlan = async (
  clinic: Clinic,
  staff: Member,
  patient: Member,
) => {
  const {id, quoteDocumentId} = await createProposedPlan(
    clinic,
    staff,
    patient,
  );
  return patient.api.post(`/plans/${id}/approve`, {quoteDocumentId});
};

export const openNewPlan = async (
  phone: Phone,
  clinic: Clinic,
  patient: Member,
) => {
  const {id: appointmentId} = await bookToday(clinic, patient);
  const params = {
    patient: {id: patient.patientId, name: 'Ana Ribeiro'},
    appointmentId,
  };
  await phone.openScreen('NewPlan', params);
  return params;
};

export const pickTooth = async (
  phone: Phone,
  quadrant: string,
  name: string,
) => {
  await phone.getButton(quadrant).last().click();
  await phone.page.getByRole('checkbox', {name}).last().click();
};

export const addPlanItem = async (
  phone: Phone,
  procedure: string,
  quantity: string,
  unitPrice: string,
) => {
  await phone.getButton('Add item').click();
  await phone.getField('Procedure').fill(procedure);
  await phone.getField('Quantity').fill(quantity);
  await phone.getField('Unit price').fill(unitPrice);
  await phone.getButton('Save item').click();
};

/** Presses a button, and then the one of the same name in its confirmation sheet. */
export const confirmAction = async (phone: Phone, name: string) => {
  await phone.getButton(name).click();
  await phone.sheet.getByRole('button', {name}).click();
};
