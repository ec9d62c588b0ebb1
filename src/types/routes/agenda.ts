import type {PatientReference} from '../patients';

export type AgendaRoutes = {
  /** Without `date`, the agenda follows today across midnight. */
  Agenda: {date?: string} | undefined;
  AppointmentDetail: {
    appointmentId: string;
    tab?: 'details' | 'plans' | 'notes' | 'photos';
  };
  /** Creates an appointment. Each parameter fills a field. `start` is an ISO instant. */
  AppointmentForm: {
    patient?: PatientReference;
    professionalId?: string;
    serviceId?: string;
    start?: string;
    date?: string;
    isWalkIn?: boolean;
  };
  MoveAppointment: {appointmentId: string};
  BlockForm: {date: string; professionalId?: string};
};
