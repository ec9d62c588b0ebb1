import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentEventRead} from '../../../api/generated/api.schemas';
import {APPOINTMENT_TONES} from '../../../components/appointments/appointmentStatus';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import {useDayLabel} from '../../../hooks/useDayLabel';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Tone} from '../../../theme/colors';
import type {IconName} from '../../../types/icons';
import {joinDetails} from '../../../utils/text';
import {STATUS_ICONS} from '../statusIcons';

interface EventDescription {
  icon: IconName;
  tone?: Tone;
  title: string;
}

const HistoryRow: FC<{event: AppointmentEventRead}> = ({event}) => {
  const {t} = useTranslation();
  const {formatDateTime, formatTime} = useFormatter();
  const getDayLabel = useDayLabel();
  const {action, previousStatus, status, previousStart, start, createdAt} =
    event;

  const describeEvent = (): EventDescription => {
    if (previousStatus && status) {
      return {
        icon: STATUS_ICONS[status],
        tone: APPOINTMENT_TONES[status],
        title: [previousStatus, status]
          .map(value => t(`appointments.status.${value}`))
          .join(' → '),
      };
    }
    if (previousStart && start) {
      return {
        icon: 'calendar-arrow-right',
        title: t('agenda.history.rescheduled', {
          previousDate: formatDateTime(previousStart),
          date: formatDateTime(start),
          name: event.professionalName,
        }),
      };
    }
    switch (action) {
      case 'created':
        return {icon: 'calendar-plus', title: t('agenda.history.created')};
      case 'confirmed':
        return {
          icon: STATUS_ICONS.confirmed,
          title: t('appointments.confirmed'),
        };
      case 'cancelled':
        return {
          icon: STATUS_ICONS.cancelled,
          tone: 'neutral',
          title: t('appointments.cancelled'),
        };
      case 'updated':
        return {
          icon: 'note-text-outline',
          title: t('agenda.history.notesEdited'),
        };
      default:
        return {icon: 'history', title: t('agenda.history.changed')};
    }
  };

  const {icon, tone, title} = describeEvent();
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        event.userName ?? t('agenda.history.automatic'),
        `${getDayLabel(createdAt)}, ${formatTime(createdAt)}`,
      )}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
};

export default HistoryRow;
