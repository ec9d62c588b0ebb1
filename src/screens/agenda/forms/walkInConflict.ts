import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {isActiveStatus} from '../../../components/appointments/careStages';
import {MINUTE_MS} from '../../../utils/calendar';

type Booking = Pick<AppointmentRead, 'start' | 'end' | 'status'>;

/** Returns the first active appointment that a walk-in starting at `now` would overlap. */
export const findWalkInConflict = (
  appointments: Booking[],
  now: number,
  durationMinutes: number,
): Booking | undefined =>
  appointments.find(
    ({start, end, status}) =>
      isActiveStatus(status) &&
      Date.parse(end) > now &&
      Date.parse(start) < now + durationMinutes * MINUTE_MS,
  );
