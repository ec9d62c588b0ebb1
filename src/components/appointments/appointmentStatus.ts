import type {
  AppointmentRead,
  AppointmentStatus,
} from '../../api/generated/api.schemas';
import type {Tone} from '../../theme/colors';

export const APPOINTMENT_TONES: Record<AppointmentStatus, Tone> = {
  scheduled: 'primary',
  checked_in: 'info',
  in_room: 'warning',
  finished: 'success',
  cancelled: 'neutral',
  no_show: 'error',
};

export type StatusFields = Pick<AppointmentRead, 'status' | 'confirmedAt'>;

/** Confirmation is not a status on the server, but users read it as one. */
export const getDisplayStatus = ({
  status,
  confirmedAt,
}: StatusFields): AppointmentStatus | 'confirmed' =>
  status === 'scheduled' && confirmedAt ? 'confirmed' : status;
