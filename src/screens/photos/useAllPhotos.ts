import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {
  AttachmentRead,
  ListAttachmentsParams,
} from '../../api/generated/api.schemas';
import {useListAttachmentsInfinite} from '../../api/generated/attachments';
import {PAGED_QUERY} from '../../api/queryClient';

/** Loads every page of a gallery, sharing the gallery's cache. The latest photo comes first. */
export const useAllPhotos = (
  filters: ListAttachmentsParams,
): UseInfiniteQueryResult<AttachmentRead[], unknown> => {
  const query = useListAttachmentsInfinite(filters, {
    query: {
      ...PAGED_QUERY,
      select: ({pages}) => pages.flatMap(page => page.items),
    },
  });
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;

  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  return query;
};
