/** Converts between a picker's text values and the device-local Dates of the native picker. */
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {CALENDAR_DATE_PATTERN} from '../../utils/calendar';
import type {DatePickerProps} from '../views';

type PickerMode = DatePickerProps['mode'];

interface NativeDates {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** A day without a daylight saving change, so that every time exists on it. */
const TIME_REFERENCE_DATE = '2020-01-15';

export const convertToNativeDates = ({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): NativeDates => ({
  mode,
  value: parseISO(
    mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`,
  ),
  minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
});

export const convertFromNativeDate = (mode: PickerMode, date: Date): string =>
  format(date, mode === 'date' ? CALENDAR_DATE_PATTERN : 'HH:mm');
