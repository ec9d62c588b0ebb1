import {createFormatter, type Formatter} from '../i18n/formatter';
import type {Locale} from '../i18n/locales';
import {useMembership} from '../state/session';
import {useLocale} from './useLocale';

// Shared between components, because Intl objects are slow to construct in Hermes.
const formatters = new Map<string, Formatter>();

export const getFormatter = (locale: Locale, timezone: string): Formatter => {
  const key = `${locale} ${timezone}`;
  const formatter = formatters.get(key) ?? createFormatter(locale, timezone);
  formatters.set(key, formatter);
  return formatter;
};

export const useFormatter = (): Formatter =>
  getFormatter(useLocale(), useMembership().clinic.timezone);
