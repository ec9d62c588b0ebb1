import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListPatientTimelineInfinite} from '../../api/generated/record';
import {PAGED_QUERY} from '../../api/queryClient';
import EmptyState from '../../components/feedback/EmptyState';
import PagedList from '../../components/PagedList';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeFirst} from '../../utils/text';
import type {SectionProps} from './sections';
import TimelineRow from './TimelineRow';

interface Props extends SectionProps {
  onOpenPhotos(): void;
}

const TimelineSection: FC<Props> = ({patient, header, onOpenPhotos}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const query = useListPatientTimelineInfinite(patient.id, undefined, {
    query: PAGED_QUERY,
  });

  return (
    <PagedList
      query={query}
      layout="rows"
      header={header}
      getSectionTitle={({occurredAt}) =>
        capitalizeFirst(formatDate(occurredAt, 'monthYear'))
      }
      renderItem={entry => (
        <TimelineRow entry={entry} onOpenPhotos={onOpenPhotos} />
      )}
      emptyState={
        <EmptyState
          icon="timeline-text-outline"
          title={t('record.timeline.emptyTitle')}
          message={t('record.timeline.emptyMessage')}
        />
      }
    />
  );
};

export default TimelineSection;
