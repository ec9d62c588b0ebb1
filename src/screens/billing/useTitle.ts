import {useQueryClient} from '@tanstack/react-query';
import type {TitleRead} from '../../api/generated/api.schemas';
import {useGetTitle} from '../../api/generated/billing';
import {findListedTitle} from '../../api/titleQueries';
import type {QueryState} from '../../components/feedback/QueryView';

/** Uses a list's copy while that is the most recent, so a title opens at once, and offline. */
export const useTitle = (
  titleId: string,
): QueryState<TitleRead> & {dataUpdatedAt: number} => {
  const query = useGetTitle(titleId);
  const listedTitle = findListedTitle(useQueryClient(), titleId);
  return listedTitle && listedTitle.dataUpdatedAt > query.dataUpdatedAt
    ? {...listedTitle, error: query.error, refetch: query.refetch}
    : query;
};
