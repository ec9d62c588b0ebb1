/** Arithmetic on `YYYY-MM-DD` dates, which belong to no time zone. */
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';

export const isCalendarDate = (value: string): boolean =>
  value.length === CALENDAR_DATE_PATTERN.length;

export const addCalendarDays = (date: string, dayCount: number): string =>
  format(addDays(parseISO(date), dayCount), CALENDAR_DATE_PATTERN);

export const addCalendarMonths = (date: string, monthCount: number): string =>
  format(addMonths(parseISO(date), monthCount), CALENDAR_DATE_PATTERN);

export const countDaysBetween = (startDate: string, endDate: string): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Counts whole minutes between two ISO instants or epoch milliseconds. */
export const countMinutesBetween = (
  start: string | number,
  end: string | number,
): number =>
  Math.trunc((new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS);
