import {HOUR_MS, MINUTE_MS} from '../../../utils/calendar';

export const SECOND_MS = 1000;

/** Returns `mm:ss`, or `h:mm:ss` from one hour on. */
export const formatElapsedTime = (elapsedMs: number): string => {
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutesAndSeconds = [MINUTE_MS, SECOND_MS]
    .map(unitMs => String(Math.floor(elapsedMs / unitMs) % 60).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
};
