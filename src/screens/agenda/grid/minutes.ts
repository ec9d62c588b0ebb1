/** The grid's unit of time is the minute of a clinic day, from 0 to DAY_MINUTES. */
import type {Formatter} from '../../../i18n/formatter';
import {addCalendarDays, DAY_MS, MINUTE_MS} from '../../../utils/calendar';

export const DAY_MINUTES = 24 * 60;
export const HOUR_STARTS = Array.from({length: 24}, (_, hour) => hour * 60);

export interface Span {
  start: number;
  end: number;
}

/** Accepts `HH:mm` and `HH:mm:ss`. */
export const parseMinute = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const formatMinute = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** Returns a function from an instant to its minute of `date`, clamped to that day. */
export const createMinuteConverter = (
  date: string,
  {getInstant, formatTime}: Formatter,
): ((instant: string | number) => number) => {
  const dayStart = Date.parse(getInstant(date, '00:00'));
  const dayEnd = Date.parse(getInstant(addCalendarDays(date, 1), '00:00'));

  return instant => {
    const time = new Date(instant).getTime();
    if (time <= dayStart) {
      return 0;
    }
    if (time >= dayEnd) {
      return DAY_MINUTES;
    }
    // formatTime calls Intl, which is slow in Hermes, so only a day whose offset changes uses it.
    return dayEnd - dayStart === DAY_MS
      ? (time - dayStart) / MINUTE_MS
      : parseMinute(formatTime(time));
  };
};
