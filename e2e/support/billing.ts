import type {Member} from './clinic';
import {getClinicDate} from './clinicTime';

/** For 1026.56, due on 2025-02-22. */
export const SLIP_LINE =
  '00190.00009 01149.718601 68524.522114 2 10000000102656';

export const createTitle = (
  staff: Member,
  patient: Member,
  fields: object = {},
) =>
  staff.api.post('/titles', {
    patientId: patient.patientId,
    description: 'Crown',
    amount: '1026.56',
    dueDate: getClinicDate(-6),
    ...fields,
  });

export const registerSlip = (staff: Member, title: {id: string}) =>
  staff.api.put(`/titles/${title.id}/slip`, {slipLine: SLIP_LINE});

export const payTitle = (
  staff: Member,
  title: {id: string; balance: string},
  fields: object = {},
) =>
  staff.api.post(`/titles/${title.id}/payments`, {
    amount: title.balance,
    paymentMethod: 'pix',
    ...fields,
  });
