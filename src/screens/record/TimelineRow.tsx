import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimelineEntry} from '../../api/generated/api.schemas';
import AnamnesisStatusPill from '../../components/anamnesis/AnamnesisStatusPill';
import AppointmentStatusPill from '../../components/appointments/AppointmentStatusPill';
import {DOCUMENT_ICONS} from '../../components/documents/documentIcons';
import {STATUS_APPEARANCES} from '../../components/documents/DocumentStatusPill';
import Pill from '../../components/Pill';
import PlanStatusPill from '../../components/plans/PlanStatusPill';
import StatusRow from '../../components/StatusRow';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {getShortName} from '../../utils/names';
import {joinDetails} from '../../utils/text';

interface Props {
  entry: TimelineEntry;
  onOpenPhotos(): void;
}

const TimelineRow: FC<Props> = ({entry, onOpenPhotos}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatTime, formatMoney} = useFormatter();
  const day = useDayLabel()(entry.occurredAt);
  const {id} = entry;

  switch (entry.kind) {
    case 'appointment':
      return (
        <StatusRow
          icon="calendar-check-outline"
          title={entry.service}
          subtitle={joinDetails(
            `${day}, ${formatTime(entry.occurredAt)}`,
            getShortName(entry.professionalName),
          )}
          status={<AppointmentStatusPill appointment={entry} />}
          onPress={() => navigate('AppointmentDetail', {appointmentId: id})}
        />
      );
    case 'document': {
      const status = entry.isWithdrawn ? 'withdrawn' : entry.status;
      return (
        <StatusRow
          icon={DOCUMENT_ICONS[entry.type]}
          title={entry.title}
          subtitle={joinDetails(day, getShortName(entry.authorName))}
          status={
            status !== 'released' && (
              <Pill
                tone={STATUS_APPEARANCES[status].tone}
                label={t(`documents.status.${status}`)}
              />
            )
          }
          onPress={() => navigate('Document', {documentId: id})}
        />
      );
    }
    case 'anamnesis':
      return (
        <StatusRow
          icon="clipboard-text-outline"
          title={entry.name}
          subtitle={day}
          status={<AnamnesisStatusPill status={entry.status} />}
          onPress={() => navigate('Anamnesis', {responseId: id})}
        />
      );
    case 'plan':
      return (
        <StatusRow
          icon="clipboard-list-outline"
          title={t('record.timeline.plan', {title: entry.title})}
          subtitle={joinDetails(day, formatMoney(entry.total))}
          status={<PlanStatusPill status={entry.status} />}
          onPress={() => navigate('Plan', {planId: id})}
        />
      );
    case 'payment':
      return (
        <StatusRow
          icon="cash-check"
          title={t('record.timeline.payment', {
            amount: formatMoney(entry.amount),
          })}
          subtitle={joinDetails(day, entry.description)}
          status={
            entry.isReversed && (
              <Pill tone="error" label={t('record.timeline.reversed')} />
            )
          }
          onPress={() => navigate('Title', {titleId: entry.titleId})}
        />
      );
    case 'attachments':
      return (
        <StatusRow
          icon="image-outline"
          title={t(`record.timeline.attachments.${entry.label}`)}
          subtitle={joinDetails(
            day,
            t('record.timeline.images', {count: entry.imageCount}),
          )}
          onPress={onOpenPhotos}
        />
      );
  }
};

export default TimelineRow;
