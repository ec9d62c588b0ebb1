import type {QueryClient} from '@tanstack/react-query';
import {prefetchPatientAnamneses} from './anamnesisQueries';
import {prefetchPatientDocuments} from './documentQueries';
import {AppointmentPeriod} from './generated/api.schemas';
import {
  getListProfessionalsQueryOptions,
  getListServicesQueryOptions,
} from './generated/clinics';
import {
  getGetPatientHomeQueryOptions,
  getListFamilyMembersQueryOptions,
} from './generated/home';
import {getListNotificationsInfiniteQueryOptions} from './generated/notifications';
import {
  getGetAppointmentQueryKey,
  getListAppointmentsInfiniteQueryOptions,
} from './generated/scheduling';
import {getListWaitlistEntriesQueryOptions} from './generated/waitlist';
import {prefetchPatientPlans} from './planQueries';
import {PAGED_QUERY} from './queryClient';
import {getRequestScope} from './sendRequest';
import {prefetchPatientTitles} from './titleQueries';

const prefetchAppointments = async (
  queryClient: QueryClient,
  period: AppointmentPeriod,
): Promise<void> => {
  const {pages} = await queryClient.fetchInfiniteQuery(
    getListAppointmentsInfiniteQueryOptions({period}, {query: PAGED_QUERY}),
  );
  // A list item is the whole appointment, so its own screen needs no request.
  for (const appointment of pages.flatMap(page => page.items)) {
    queryClient.setQueryData(
      getGetAppointmentQueryKey(appointment.id),
      appointment,
    );
  }
};

/** Loads the lists that a patient can read offline. A list that fails is left to its screen. */
export const prefetchPatientLists = async (
  queryClient: QueryClient,
): Promise<void> => {
  const scope = getRequestScope();
  // Joins Home's own request, with which the lists would otherwise compete.
  await queryClient.prefetchQuery(getGetPatientHomeQueryOptions());
  if (scope !== getRequestScope()) {
    return;
  }
  await Promise.allSettled([
    ...Object.values(AppointmentPeriod).map(period =>
      prefetchAppointments(queryClient, period),
    ),
    prefetchPatientAnamneses(queryClient),
    prefetchPatientDocuments(queryClient),
    prefetchPatientPlans(queryClient),
    prefetchPatientTitles(queryClient),
    queryClient.prefetchQuery(getListProfessionalsQueryOptions()),
    queryClient.prefetchQuery(getListServicesQueryOptions()),
    queryClient.prefetchQuery(getListFamilyMembersQueryOptions()),
    queryClient.prefetchQuery(getListWaitlistEntriesQueryOptions()),
    queryClient.prefetchInfiniteQuery(
      getListNotificationsInfiniteQueryOptions(undefined, {query: PAGED_QUERY}),
    ),
  ]);
};
