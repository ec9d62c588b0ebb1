import type {AppointmentRead} from '../../api/generated/api.schemas';
import type {RouteParams} from '../../types/navigation';
import type {PatientReference} from '../../types/patients';

export const getPatientReference = ({
  patientId,
  patientName,
}: AppointmentRead): PatientReference => ({
  id: patientId,
  name: patientName,
});

export const getRebookingParams = (
  appointment: AppointmentRead,
): RouteParams['AppointmentForm'] => ({
  patient: getPatientReference(appointment),
  professionalId: appointment.professionalId,
  serviceId: appointment.serviceId,
});
