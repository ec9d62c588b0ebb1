import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';

const DAY_MS = 86_400_000;
const CLINIC_HOUR = 9;

const findMorningTimezone = () => {
  const offsetHours = ((CLINIC_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The Etc zones have inverted signs.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
};

/** A zone in which the run starts between 09:00 and 10:00, whatever the real time is. */
export const CLINIC_TIMEZONE = findMorningTimezone();

export const getClinicDate = (dayOffset: number, pattern = 'yyyy-MM-dd') =>
  formatInTimeZone(Date.now() + dayOffset * DAY_MS, CLINIC_TIMEZONE, pattern);

export const getClinicInstant = (dayOffset: number, time: string) =>
  fromZonedTime(
    `${getClinicDate(dayOffset)}T${time}`,
    CLINIC_TIMEZONE,
  ).toISOString();
