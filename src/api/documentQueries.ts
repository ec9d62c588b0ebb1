import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import type {DocumentRead} from './generated/api.schemas';
import {
  getListDocumentsInfiniteQueryKey,
  getListDocumentsInfiniteQueryOptions,
  useGetDocument,
} from './generated/documents';
import {type ItemQuery, selectLatestCopy} from './latestCopy';
import {PAGED_QUERY} from './queryClient';

/** All of a patient's documents with their bodies, so that tabs and search work offline. */
export const PATIENT_DOCUMENTS_QUERY = getListDocumentsInfiniteQueryOptions(
  {limit: 200},
  {query: PAGED_QUERY},
);

export const prefetchPatientDocuments = (
  queryClient: QueryClient,
): Promise<void> => queryClient.prefetchInfiniteQuery(PATIENT_DOCUMENTS_QUERY);

export const useDocument = (documentId: string): ItemQuery<DocumentRead> =>
  selectLatestCopy<DocumentRead>(
    useQueryClient(),
    getListDocumentsInfiniteQueryKey(),
    documentId,
    useGetDocument(documentId),
  );
