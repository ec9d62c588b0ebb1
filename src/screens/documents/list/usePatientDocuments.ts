import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {PATIENT_DOCUMENTS_QUERY} from '../../../api/documentQueries';
import type {DocumentRead} from '../../../api/generated/api.schemas';

interface PatientDocuments {
  /** Undefined until the first page has loaded. */
  documents: DocumentRead[] | undefined;
  dataUpdatedAt: number;
  isFetching: boolean;
}

/** Loads every page, because tab counts and search cover all of a patient's documents. */
export const usePatientDocuments = (): PatientDocuments => {
  const {data, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage} =
    useInfiniteQuery(PATIENT_DOCUMENTS_QUERY);

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    documents: data?.pages.flatMap(page => page.items),
    dataUpdatedAt,
    isFetching,
  };
};
