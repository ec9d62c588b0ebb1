import type {
  AppointmentRead,
  AppointmentStatus,
} from '../../api/generated/api.schemas';
import {countMinutesBetween} from '../../utils/calendar';

type Stages = Pick<AppointmentRead, 'status' | 'checkedInAt' | 'inRoomAt'>;

interface DaySummary {
  appointmentCount: number;
  waitingCount: number;
  averageWaitMinutes: number | null;
}

const UNFINISHED_STATUSES: AppointmentStatus[] = [
  'scheduled',
  'checked_in',
  'in_room',
];

/** Returns the time from check-in to the room, or to `now` for a patient who is still waiting. */
const getWaitMinutes = (
  {status, checkedInAt, inRoomAt}: Stages,
  now: number,
): number | null => {
  const waitEnd = status === 'checked_in' ? now : inRoomAt;
  return checkedInAt && waitEnd
    ? Math.max(countMinutesBetween(checkedInAt, waitEnd), 0)
    : null;
};

export const summarizeDay = (
  appointments: Stages[],
  now: number,
): DaySummary => {
  const statuses = appointments.map(({status}) => status);
  const waits = appointments
    .map(appointment => getWaitMinutes(appointment, now))
    .filter(minutes => minutes !== null);
  const totalWait = waits.reduce((total, minutes) => total + minutes, 0);
  return {
    appointmentCount: statuses.filter(status => status !== 'cancelled').length,
    waitingCount: statuses.filter(status => status === 'checked_in').length,
    averageWaitMinutes:
      waits.length > 0 ? Math.round(totalWait / waits.length) : null,
  };
};

/** Keeps the first `limit` unfinished appointments, and fills the rest with the latest others. */
export const limitAppointments = <Item extends Pick<Stages, 'status'>>(
  appointments: Item[],
  limit: number,
): Item[] => {
  const isUnfinished = ({status}: Item): boolean =>
    UNFINISHED_STATUSES.includes(status);
  const selected = [
    ...appointments.filter(isUnfinished),
    ...appointments.filter(item => !isUnfinished(item)).reverse(),
  ].slice(0, limit);
  return appointments.filter(item => selected.includes(item));
};
