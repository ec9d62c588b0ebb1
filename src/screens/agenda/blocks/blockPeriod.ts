import type {BlockRead} from '../../../api/generated/api.schemas';
import type {Formatter} from '../../../i18n/formatter';
import {addCalendarDays} from '../../../utils/calendar';
import {capitalizeFirst} from '../../../utils/text';

type Period = Pick<BlockRead, 'start' | 'end'>;

export interface BlockValues {
  /** Null blocks the whole clinic. */
  professionalId: string | null;
  reason: string;
  isAllDay: boolean;
  startDate: string;
  /** Inclusive. Only an all-day block uses it. */
  endDate: string;
  startTime: string;
  endTime: string;
}

export const getBlockPeriod = (
  {isAllDay, startDate, endDate, startTime, endTime}: BlockValues,
  {getInstant}: Formatter,
): Period =>
  isAllDay
    ? {
        start: getInstant(startDate, '00:00'),
        end: getInstant(addCalendarDays(endDate, 1), '00:00'),
      }
    : {
        start: getInstant(startDate, startTime),
        end: getInstant(startDate, endTime),
      };

export const formatBlockPeriod = (
  {start, end}: Period,
  {formatDate, formatDateTime, formatTime}: Formatter,
): string => {
  const firstDay = formatDate(start, 'shortWeekday');
  // `end` is exclusive.
  const lastDay = formatDate(Date.parse(end) - 1, 'shortWeekday');
  const isOneDay = firstDay === lastDay;
  if (formatTime(start) === '00:00' && formatTime(end) === '00:00') {
    return capitalizeFirst(isOneDay ? firstDay : `${firstDay} – ${lastDay}`);
  }
  const endText = isOneDay
    ? formatTime(end)
    : formatDateTime(end, 'shortWeekday');
  return capitalizeFirst(
    `${formatDateTime(start, 'shortWeekday')} – ${endText}`,
  );
};
