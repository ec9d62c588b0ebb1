import {useQueryClient} from '@tanstack/react-query';
import {findListedDocument} from '../../api/documentQueries';
import type {DocumentRead} from '../../api/generated/api.schemas';
import {useGetDocument} from '../../api/generated/documents';
import type {QueryState} from '../../components/feedback/QueryView';

type DocumentQuery = QueryState<DocumentRead> & {dataUpdatedAt: number};

/** Shows a list's copy while it is the newer one, which makes a listed document readable offline. */
export const useDocument = (documentId: string): DocumentQuery => {
  const queryClient = useQueryClient();
  const {data, dataUpdatedAt, error, refetch} = useGetDocument(documentId);
  const listed = findListedDocument(queryClient, documentId);

  return listed && listed.updatedAt > dataUpdatedAt
    ? {data: listed.document, dataUpdatedAt: listed.updatedAt, error, refetch}
    : {data, dataUpdatedAt, error, refetch};
};
