/** A column is one professional's day: the day view has one date, the week view one professional. */
import type {
  AppointmentRead,
  BlockRead,
  ProfessionalRead,
} from '../../../api/generated/api.schemas';
import {isActiveStatus} from '../../../components/appointments/careStages';
import type {Catalog} from '../../../hooks/useCatalog';
import type {Formatter} from '../../../i18n/formatter';
import {getWeekday} from '../weeks';
import {assignLanes, type Lane} from './lanes';
import {
  createMinuteConverter,
  DAY_MINUTES,
  parseMinute,
  type Span,
} from './minutes';

const MIN_CARD_MINUTES_RANGE = {min: 15, max: 24};

export type ProfessionalReference = Pick<ProfessionalRead, 'id' | 'name'>;

export interface AgendaData extends Catalog {
  appointments: AppointmentRead[];
  blocks: BlockRead[];
}

export interface GridColumn {
  key: string;
  date: string;
  professional: ProfessionalReference;
  workingSpans: Span[];
  blockSpans: (Span & {block: BlockRead})[];
  cards: (Span & Lane & {appointment: AppointmentRead})[];
}

/** Returns the time that the smallest card covers. A clinic with short services gets a taller grid. */
export const getMinCardMinutes = ({services}: Catalog): number =>
  Math.max(
    MIN_CARD_MINUTES_RANGE.min,
    Math.min(
      MIN_CARD_MINUTES_RANGE.max,
      ...services.map(service => service.durationMinutes),
    ),
  );

/** Returns the active professionals, then deactivated ones who still have appointments. */
const listProfessionals = ({
  professionals,
  appointments,
}: AgendaData): ProfessionalReference[] => {
  const namesById = new Map(professionals.map(({id, name}) => [id, name]));
  for (const {professionalId, professionalName} of appointments) {
    namesById.set(professionalId, professionalName);
  }
  return Array.from(namesById, ([id, name]) => ({id, name}));
};

const buildColumn = (
  data: AgendaData,
  date: string,
  professional: ProfessionalReference,
  getMinute: (instant: string) => number,
): GridColumn => {
  const {id} = professional;
  const weekday = getWeekday(date);
  const minCardMinutes = getMinCardMinutes(data);
  const workingHours =
    data.professionals.find(other => other.id === id)?.workingHours ?? [];
  const getSpan = ({start, end}: BlockRead | AppointmentRead): Span => ({
    start: getMinute(start),
    end: getMinute(end),
  });
  const isOnDate = ({start, end}: Span): boolean =>
    start < DAY_MINUTES && end > 0;

  const cards = data.appointments
    .filter(({professionalId}) => professionalId === id)
    .map(appointment => ({appointment, ...getSpan(appointment)}))
    .filter(isOnDate)
    .map(({appointment, start, end}) => ({
      appointment,
      isActive: isActiveStatus(appointment.status),
      start: Math.min(start, DAY_MINUTES - minCardMinutes),
      end: Math.min(Math.max(end, start + minCardMinutes), DAY_MINUTES),
    }));

  return {
    key: `${date} ${id}`,
    date,
    professional,
    workingSpans: workingHours
      .filter(hours => hours.weekday === weekday)
      .map(({start, end}) => ({
        start: parseMinute(start),
        end: parseMinute(end),
      })),
    blockSpans: data.blocks
      .filter(
        ({professionalId}) => professionalId === null || professionalId === id,
      )
      .map(block => ({block, ...getSpan(block)}))
      .filter(isOnDate),
    cards: assignLanes(cards),
  };
};

/** Without `professional`, each date has a column for every professional. */
export const buildColumns = (
  data: AgendaData,
  dates: string[],
  professional: ProfessionalReference | undefined,
  formatter: Formatter,
): GridColumn[] => {
  const professionals = professional ? [professional] : listProfessionals(data);
  return dates.flatMap(date => {
    const getMinute = createMinuteConverter(date, formatter);
    return professionals.map(item => buildColumn(data, date, item, getMinute));
  });
};
