import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {
  AttachmentRead,
  ListAttachmentsParams,
} from '../../api/generated/api.schemas';
import {useListAttachmentsInfinite} from '../../api/generated/attachments';
import {PAGED_QUERY} from '../../api/queryClient';
import {useFetchAllPages} from '../../hooks/useFetchAllPages';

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
  useFetchAllPages(query);

  return query;
};
