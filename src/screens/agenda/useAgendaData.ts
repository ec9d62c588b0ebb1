import type {ProfessionalRead} from '../../api/generated/api.schemas';
import {useListBlocks} from '../../api/generated/scheduling';
import type {QueryState} from '../../components/feedback/QueryView';
import {useAppointmentRange} from '../../hooks/useAppointmentRange';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormatter} from '../../hooks/useFormatter';
import {useMembership} from '../../state/session';
import {addCalendarDays, MINUTE_MS} from '../../utils/calendar';
import type {AgendaData} from './grid/columns';
import type {AgendaView} from './useAgendaView';

const moveToFront = (
  professionals: ProfessionalRead[],
  professionalId: string | null,
): ProfessionalRead[] => [
  ...professionals.filter(({id}) => id === professionalId),
  ...professionals.filter(({id}) => id !== professionalId),
];

/** The catalog, appointments and blocks of `view`, as one query. */
export const useAgendaData = (
  view: AgendaView,
): QueryState<AgendaData> & {dataUpdatedAt: number} => {
  const {getInstant} = useFormatter();
  const ownProfessionalId = useMembership().professionalId;
  const startDate = view.dates[0] ?? view.date;
  const endDate = view.dates.at(-1) ?? view.date;
  const previousDate = addCalendarDays(startDate, -1);
  // A day is loaded whole, so that it shares its cache entry with Today and the care flow.
  const professionalId =
    view.mode === 'week' ? view.professional?.id : undefined;

  const catalog = useCatalog();
  const range = useAppointmentRange({startDate, endDate, professionalId});
  // The API lists an appointment under the date of its start, even if it ends after midnight.
  const previousDay = useAppointmentRange({
    startDate: previousDate,
    endDate: previousDate,
    professionalId,
  });
  // The socket carries no block events.
  const blocks = useListBlocks(
    {startDate, endDate},
    {query: {refetchInterval: MINUTE_MS}},
  );
  const queries = [catalog, range, previousDay, blocks];

  const rangeStart = Date.parse(getInstant(startDate, '00:00'));
  const overnightItems =
    previousDay.data?.filter(({end}) => Date.parse(end) > rangeStart) ?? [];

  return {
    data: catalog.data &&
      range.data && {
        services: catalog.data.services,
        professionals: moveToFront(
          catalog.data.professionals,
          ownProfessionalId,
        ),
        appointments: [...overnightItems, ...range.data].filter(
          ({status}) => view.showsCancelled || status !== 'cancelled',
        ),
        blocks: blocks.data?.items ?? [],
      },
    error: queries.find(query => query.error)?.error,
    refetch: options =>
      Promise.all(queries.map(query => query.refetch(options))),
    dataUpdatedAt: range.dataUpdatedAt,
  };
};
