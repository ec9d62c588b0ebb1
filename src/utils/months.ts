/** Months are `YYYY-MM` strings. */
import {addCalendarMonths} from './calendar';

export const getMonth = (date: string): string =>
  date.slice(0, 'YYYY-MM'.length);

export const getFirstDate = (month: string): string => `${month}-01`;

export const addMonths = (month: string, monthCount: number): string =>
  getMonth(addCalendarMonths(getFirstDate(month), monthCount));
