import {format} from 'date-fns/format';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

/** date-fns-tz's function of this name imports all of date-fns, which adds 165 KB. */
export const formatInTimeZone = (
  instant: string | number,
  timezone: string,
  pattern: string,
): string => format(toZonedTime(instant, timezone), pattern);
