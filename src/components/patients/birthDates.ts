import {differenceInYears} from 'date-fns/differenceInYears';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

const DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-]((?:19|20)\d{2})$/;

/** Returns the `YYYY-MM-DD` date of day-first `text`, or null if it is not one. */
export const parseBirthDate = (text: string): string | null => {
  const match = DATE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, day = '', month = '', year] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValid(parseISO(date)) ? date : null;
};

/** Adds the slashes after the day and the month, which iOS's number pad cannot type. */
export const insertDateSeparators = (text: string): string =>
  text
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}[/.-]\d{2})(\d+)$/, '$1/$2');

export const formatBirthDate = (date: string): string =>
  date.split('-').reverse().join('/');

export const getAge = (birthDate: string, today: string): number =>
  // Noon exists on every date, whereas daylight saving time can skip midnight.
  differenceInYears(parseISO(`${today}T12:00`), parseISO(`${birthDate}T12:00`));
