import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {addCalendarDays} from '../../utils/calendar';

export const WEEK_DAY_COUNT = 7;

/** Monday is 1. */
export const getWeekday = (date: string): number => getISODay(parseISO(date));

/** Returns Monday to Sunday of the week that contains `date`. */
export const listWeekDates = (date: string): string[] =>
  Array.from({length: WEEK_DAY_COUNT}, (_, index) =>
    addCalendarDays(date, index + 1 - getWeekday(date)),
  );
