import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAppointmentEventsInfinite} from '../../../api/generated/agenda';
import {PAGED_QUERY} from '../../../api/queryClient';
import Button from '../../../components/Button';
import ListSkeleton from '../../../components/feedback/ListSkeleton';
import Notice from '../../../components/feedback/Notice';
import QueryView from '../../../components/feedback/QueryView';
import RowGroup from '../../../components/layout/RowGroup';
import SectionHeader from '../../../components/layout/SectionHeader';
import HistoryRow from './HistoryRow';

const PAGE_SIZE = 20;

const AppointmentHistory: FC<{appointmentId: string}> = ({appointmentId}) => {
  const {t} = useTranslation();
  const query = useListAppointmentEventsInfinite(
    appointmentId,
    {limit: PAGE_SIZE},
    {query: PAGED_QUERY},
  );
  const events = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <>
      <SectionHeader title={t('agenda.history.title')} />
      <QueryView
        query={query}
        isInline
        skeleton={<ListSkeleton rowCount={2} />}>
        {() =>
          events.length > 0 ? (
            <RowGroup>
              {events.map(event => (
                <HistoryRow key={event.id} event={event} />
              ))}
            </RowGroup>
          ) : (
            <Notice
              tone="neutral"
              icon="history"
              message={t('agenda.history.empty')}
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('agenda.history.showEarlier')}
          isPending={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
};

export default AppointmentHistory;
