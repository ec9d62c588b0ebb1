import type {AppointmentRead} from '../../api/generated/api.schemas';
import type {Formatter} from '../../i18n/formatter';
import {getShortName} from '../../utils/names';
import {joinDetails} from '../../utils/text';

/** A no-break space keeps a title on the same line as its name. */
export const formatProfessionalName = (name: string): string =>
  getShortName(name).replace(' ', '\u00a0');

/** For example, "09:45 · Extraction · Dr. Rafael". */
export const describeAppointment = (
  {start, service, professionalName}: AppointmentRead,
  {formatTime}: Formatter,
): string =>
  joinDetails(
    formatTime(start),
    service,
    formatProfessionalName(professionalName),
  );
