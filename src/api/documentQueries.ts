import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {DocumentRead, PageDocumentRead} from './generated/api.schemas';
import {
  getListDocumentsInfiniteQueryKey,
  getListDocumentsInfiniteQueryOptions,
} from './generated/documents';
import {PAGED_QUERY} from './queryClient';

/** All of a patient's documents with their bodies, so that tabs and search work offline. */
export const PATIENT_DOCUMENTS_QUERY = getListDocumentsInfiniteQueryOptions(
  {limit: 200},
  {query: PAGED_QUERY},
);

export const prefetchPatientDocuments = (
  queryClient: QueryClient,
): Promise<void> => queryClient.prefetchInfiniteQuery(PATIENT_DOCUMENTS_QUERY);

interface ListedDocument {
  document: DocumentRead;
  updatedAt: number;
}

/** Returns the most recent copy of a document in any cached list. */
export const findListedDocument = (
  queryClient: QueryClient,
  documentId: string,
): ListedDocument | undefined =>
  queryClient
    .getQueriesData<InfiniteData<PageDocumentRead>>({
      queryKey: getListDocumentsInfiniteQueryKey(),
    })
    .flatMap(([queryKey, data]) => {
      const document = data?.pages
        .flatMap(page => page.items)
        .find(({id}) => id === documentId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return document ? [{document, updatedAt}] : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
