import {useTranslation} from 'react-i18next';
import type {DateStyle} from '../i18n/datePatterns';
import {countDaysBetween, isCalendarDate} from '../utils/calendar';
import {capitalizeFirst} from '../utils/text';
import {useFormatter} from './useFormatter';
import {useToday} from './useNow';

const RELATIVE_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const getYear = (date: string): string => date.slice(0, 4);

/**
 * Returns a function that names the day of an instant or a calendar date, for the start of a
 * line: "Today", a date in `style`, or a date with its year if that isn't the current one.
 */
export const useDayLabel = (): ((
  value: string,
  style?: DateStyle,
) => string) => {
  const {t} = useTranslation();
  const {formatDate, getClinicDate} = useFormatter();
  const today = useToday();

  return (value, style = 'shortDay') => {
    const date = isCalendarDate(value) ? value : getClinicDate(value);
    const relativeDay = RELATIVE_DAYS[countDaysBetween(today, date)];
    if (relativeDay) {
      return t(`common.${relativeDay}`);
    }
    return capitalizeFirst(
      formatDate(date, getYear(date) === getYear(today) ? style : 'shortDate'),
    );
  };
};
