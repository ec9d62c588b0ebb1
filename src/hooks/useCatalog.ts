import {
  type RefetchOptions,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  PageProfessionalRead,
  PageServiceRead,
  ProfessionalRead,
  ServiceRead,
} from '../api/generated/api.schemas';
import {
  getListProfessionalsQueryOptions,
  getListServicesQueryOptions,
} from '../api/generated/clinics';
import type {QueryState} from '../components/feedback/QueryView';

export interface Catalog {
  professionals: ProfessionalRead[];
  services: ServiceRead[];
}

const combineQueries = ([professionals, services]: [
  UseQueryResult<PageProfessionalRead, unknown>,
  UseQueryResult<PageServiceRead, unknown>,
]): QueryState<Catalog> => ({
  data: professionals.data &&
    services.data && {
      professionals: professionals.data.items,
      services: services.data.items,
    },
  error: professionals.error ?? services.error,
  refetch: (options?: RefetchOptions) =>
    Promise.all([professionals.refetch(options), services.refetch(options)]),
});

/** The clinic's professionals and services, as one query. */
export const useCatalog = (): QueryState<Catalog> =>
  useQueries({
    queries: [
      getListProfessionalsQueryOptions(),
      getListServicesQueryOptions(),
    ],
    combine: combineQueries,
  });
