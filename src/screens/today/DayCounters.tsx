import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import FigureBand from '../../components/FigureBand';
import {useNow} from '../../hooks/useNow';
import {summarizeDay} from './daySummary';

const DayCounters: FC<{appointments: AppointmentRead[] | undefined}> = ({
  appointments,
}) => {
  const {t} = useTranslation();
  const now = useNow();
  const summary = appointments && summarizeDay(appointments, now);
  const minutes = summary?.averageWaitMinutes ?? null;

  return (
    <FigureBand
      variant="display"
      figures={[
        {
          label: t('today.counters.appointments'),
          value: summary?.appointmentCount,
        },
        {label: t('today.counters.waiting'), value: summary?.waitingCount},
        {
          label: t('today.counters.averageWait'),
          value: minutes === null ? null : t('common.minutes', {minutes}),
        },
      ]}
    />
  );
};

export default DayCounters;
