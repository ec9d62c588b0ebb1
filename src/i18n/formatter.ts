import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import {parseISO} from 'date-fns/parseISO';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {CALENDAR_DATE_PATTERN, isCalendarDate} from '../utils/calendar';
import {formatInTimeZone} from '../utils/timeZones';
import {DATE_PATTERNS, type DateStyle} from './datePatterns';
import {LANGUAGE_TAGS, type Locale} from './locales';

const DATE_LOCALES = {pt: ptBR, en: enUS, es};

// Intl's currency style would print "BRL" in Spanish.
const CURRENCY_PREFIXES = {pt: 'R$\u00a0', en: 'R$', es: 'R$\u00a0'};

/** An ISO 8601 string with an offset, or epoch milliseconds. */
type Instant = string | number;

/** Formats in one language, and in the clinic's time zone. */
export interface Formatter {
  locale: Locale;
  /** Returns the clinic's `YYYY-MM-DD` date at `instant`. */
  getClinicDate(instant: Instant): string;
  /** Returns the ISO instant of a clinic date and an `HH:mm` time. */
  getInstant(date: string, time: string): string;
  /** Accepts an instant, or a calendar date, which no time zone shifts. */
  formatDate(value: Instant, style: DateStyle): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant, style?: DateStyle): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatMoney(amount: string): string;
}

export const createFormatter = (
  locale: Locale,
  timezone: string,
): Formatter => {
  const moneyFormat = new Intl.NumberFormat(LANGUAGE_TAGS[locale], {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  const getClinicDate = (instant: Instant): string =>
    formatInTimeZone(instant, timezone, CALENDAR_DATE_PATTERN);

  const formatTime = (instant: Instant): string =>
    formatInTimeZone(instant, timezone, 'HH:mm');

  const formatDate = (value: Instant, style: DateStyle): string => {
    const date =
      typeof value === 'string' && isCalendarDate(value)
        ? value
        : getClinicDate(value);
    const text = format(parseISO(date), DATE_PATTERNS[style][locale], {
      locale: DATE_LOCALES[locale],
    });
    // date-fns omits this accent in its short Portuguese weekdays.
    return text.replace(/^sab\b/, 'sáb');
  };

  return {
    locale,
    getClinicDate,
    getInstant: (date, time) =>
      fromZonedTime(`${date}T${time}`, timezone).toISOString(),
    formatDate,
    formatTime,
    formatDateTime: (instant, style = 'shortDay') =>
      `${formatDate(instant, style)}, ${formatTime(instant)}`,
    formatNumber: (value, maximumFractionDigits = 0) =>
      value.toLocaleString(LANGUAGE_TAGS[locale], {maximumFractionDigits}),
    formatMoney: amount =>
      CURRENCY_PREFIXES[locale] + moneyFormat.format(Number(amount)),
  };
};
