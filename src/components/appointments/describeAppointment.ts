import type {AppointmentRead} from '../../api/generated/api.schemas';
import type {Formatter} from '../../i18n/formatter';
import {getShortName} from '../../utils/names';
import {joinDetails} from '../../utils/text';

/** For example, "09:45 · Extraction · Dr. Rafael". */
export const describeAppointment = (
  {start, service, professionalName}: AppointmentRead,
  {formatTime}: Formatter,
): string =>
  joinDetails(
    formatTime(start),
    service,
    // Keeps a title on the same line as its name.
    getShortName(professionalName).replace(' ', '\u00a0'),
  );
