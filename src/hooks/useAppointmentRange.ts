import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {
  AppointmentRead,
  ListAppointmentsParams,
  PageAppointmentRead,
} from '../api/generated/api.schemas';
import {
  getListAppointmentsQueryKey,
  listAppointments,
} from '../api/generated/scheduling';
import {useLiveAppointments} from './useLiveAppointments';

const MAX_PAGE_SIZE = 500;

interface AppointmentRange {
  startDate: string;
  endDate: string;
  professionalId?: string;
}

const fetchAllPages = async (
  params: ListAppointmentsParams,
  signal: AbortSignal,
): Promise<PageAppointmentRead> => {
  const items: AppointmentRead[] = [];
  let cursor: string | undefined;
  do {
    const page = await listAppointments({...params, cursor}, {signal});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return {items, nextCursor: null};
};

const selectItems = (page: PageAppointmentRead): AppointmentRead[] =>
  page.items;

/** All appointments of the clinic dates, inclusive: ordered by start, and live. */
export const useAppointmentRange = (
  range: AppointmentRange,
): UseQueryResult<AppointmentRead[]> => {
  const params = {...range, limit: MAX_PAGE_SIZE};
  const isFocused = useIsFocused();
  useLiveAppointments();
  return useQuery({
    queryKey: getListAppointmentsQueryKey(params),
    queryFn: ({signal}) => fetchAllPages(params, signal),
    select: selectItems,
    // A hidden screen would otherwise render each live event, which delays the visible one.
    subscribed: isFocused,
  });
};
