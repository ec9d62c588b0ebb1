/** Keeps the cached appointment queries current. */
import type {Query, QueryClient, QueryFilters} from '@tanstack/react-query';
import {CALENDAR_DATE_PATTERN} from '../utils/calendar';
import {formatInTimeZone} from '../utils/timeZones';
import type {
  AppointmentRead,
  ListAppointmentsParams,
  PageAppointmentRead,
} from './generated/api.schemas';
import {
  getGetAppointmentQueryKey,
  getListAppointmentsInfiniteQueryKey,
  getListAppointmentsQueryKey,
} from './generated/scheduling';

const matchPathPrefix = (prefix: string): QueryFilters => ({
  predicate: ({queryKey}) =>
    queryKey.some(part => typeof part === 'string' && part.startsWith(prefix)),
});

const APPOINTMENT_QUERIES = matchPathPrefix('/appointments');

/** The server's order. */
const compareAppointments = (
  left: AppointmentRead,
  right: AppointmentRead,
): number =>
  Date.parse(left.start) - Date.parse(right.start) ||
  (left.id < right.id ? -1 : 1);

const matchesParams = (
  {professionalId, patientId}: AppointmentRead,
  date: string,
  params: ListAppointmentsParams,
): boolean =>
  date >= (params.startDate ?? date) &&
  date <= (params.endDate ?? date) &&
  professionalId === (params.professionalId ?? professionalId) &&
  patientId === (params.patientId ?? patientId);

/** Returns undefined if the list is unaffected. */
const updateList = (
  {items}: PageAppointmentRead,
  appointment: AppointmentRead,
  isMatch: boolean,
): PageAppointmentRead | undefined => {
  const otherItems = items.filter(({id}) => id !== appointment.id);
  if (isMatch) {
    const sortedItems = [...otherItems, appointment].sort(compareAppointments);
    return {items: sortedItems, nextCursor: null};
  }
  return otherItems.length < items.length
    ? {items: otherItems, nextCursor: null}
    : undefined;
};

/** A response that is in flight may predate the change, so `update` also runs after it. */
const runNowAndAfterFetch = (query: Query, update: () => unknown): void => {
  if (query.state.fetchStatus === 'fetching') {
    query.promise?.then(update, () => undefined);
  }
  update();
};

/** Writes `appointment` into each query that it belongs to, with no request where possible. */
export const applyAppointmentChange = (
  queryClient: QueryClient,
  appointment: AppointmentRead,
  timezone: string,
): void => {
  const cache = queryClient.getQueryCache();
  const date = formatInTimeZone(
    appointment.start,
    timezone,
    CALENDAR_DATE_PATTERN,
  );

  const updateListQuery = ({queryKey}: Query): void => {
    const params = (queryKey[1] ?? {}) as ListAppointmentsParams;
    const page = queryClient.getQueryData<PageAppointmentRead>(queryKey);
    // Only the server knows the boundaries of a page and of a period.
    if (page?.nextCursor || params.cursor || params.period) {
      queryClient.invalidateQueries(
        {queryKey, exact: true},
        {cancelRefetch: false},
      );
    } else if (page) {
      const isMatch = matchesParams(appointment, date, params);
      queryClient.setQueryData(
        queryKey,
        updateList(page, appointment, isMatch),
      );
    }
  };

  for (const query of cache.findAll({
    queryKey: getListAppointmentsQueryKey(),
  })) {
    runNowAndAfterFetch(query, () => updateListQuery(query));
  }
  const detailKey = getGetAppointmentQueryKey(appointment.id);
  for (const query of cache.findAll({queryKey: detailKey})) {
    runNowAndAfterFetch(query, () =>
      queryClient.setQueryData(detailKey, appointment),
    );
  }
  queryClient.invalidateQueries({
    queryKey: getListAppointmentsInfiniteQueryKey(),
  });
  queryClient.invalidateQueries(
    matchPathPrefix(`/appointments/${appointment.id}/`),
  );
};

/** Refetches the appointments on screen, unless a request for them is in flight. */
export const pollAppointments = (queryClient: QueryClient): Promise<void> =>
  queryClient.invalidateQueries(APPOINTMENT_QUERIES, {cancelRefetch: false});

/** Also restarts the requests in flight, which may predate a missed change. */
export const reloadAppointments = async (
  queryClient: QueryClient,
): Promise<void> => {
  await queryClient.cancelQueries(APPOINTMENT_QUERIES);
  await pollAppointments(queryClient);
};
