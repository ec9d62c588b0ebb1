import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import type {
  AppointmentRead,
  PageAppointmentRead,
} from '../../../api/generated/api.schemas';
import {
  getListAppointmentsQueryKey,
  useGetAppointment,
} from '../../../api/generated/scheduling';
import {useLiveAppointments} from '../../../hooks/useLiveAppointments';

/** A live appointment. It starts from the agenda's copy, so it opens at once, and offline. */
export const useAppointment = (
  appointmentId: string,
): UseQueryResult<AppointmentRead | undefined, unknown> => {
  const queryClient = useQueryClient();
  useLiveAppointments();

  const findLatestCopy = () =>
    queryClient
      .getQueriesData<PageAppointmentRead>({
        queryKey: getListAppointmentsQueryKey(),
      })
      .map(([queryKey, page]) => ({
        appointment: page?.items.find(({id}) => id === appointmentId),
        updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
      }))
      .sort((left, right) => right.updatedAt - left.updatedAt)
      .find(({appointment}) => appointment);

  return useGetAppointment(appointmentId, {
    query: {
      initialData: () => findLatestCopy()?.appointment,
      initialDataUpdatedAt: () => findLatestCopy()?.updatedAt,
    },
  });
};
