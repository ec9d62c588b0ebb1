import type {ShiftRead} from '../../api/generated/api.schemas';
import type {Formatter} from '../../i18n/formatter';
import {countDaysBetween} from '../../utils/calendar';

/** For example, "08:00–12:00", "22:00–06:00 (+1)" across midnight, or "08:00–…" without an end. */
export const describeShift = (
  {start, end}: ShiftRead,
  {formatTime, getClinicDate}: Formatter,
): string => {
  const times = [start, end]
    .map(instant => (instant ? formatTime(instant) : '…'))
    .join('–');
  const dayCount =
    start && end
      ? countDaysBetween(getClinicDate(start), getClinicDate(end))
      : 0;
  return dayCount > 0 ? `${times} (+${dayCount})` : times;
};
