import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAppointmentsInfinite} from '../../api/generated/scheduling';
import {PAGED_QUERY} from '../../api/queryClient';
import AppointmentCard from '../../components/appointments/AppointmentCard';
import EmptyState from '../../components/feedback/EmptyState';
import IconButton from '../../components/IconButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useToday} from '../../hooks/useNow';
import {addCalendarDays, countMinutesBetween} from '../../utils/calendar';
import {joinDetails} from '../../utils/text';

const AgendaScreen: FC = () => {
  const {t} = useTranslation();
  const getDayLabel = useDayLabel();
  const [date, setDate] = useState(useToday());
  const query = useListAppointmentsInfinite(
    {startDate: date, endDate: date},
    {query: PAGED_QUERY},
  );

  const dayButtons = (
    <>
      <IconButton
        icon="chevron-left"
        color="onHeader"
        label={t('booking.previousDays')}
        onPress={() => setDate(addCalendarDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        color="onHeader"
        label={t('booking.nextDays')}
        onPress={() => setDate(addCalendarDays(date, 1))}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={getDayLabel(date, 'longWeekday')} actions={dayButtons} />
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={appointment => (
          <AppointmentCard
            appointment={appointment}
            timeCaption={t('common.minutes', {
              minutes: countMinutesBetween(appointment.start, appointment.end),
            })}
            title={appointment.patientName}
            subtitle={joinDetails(
              appointment.service,
              appointment.professionalName,
            )}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('appointments.upcoming.empty')}
            message={getDayLabel(date)}
          />
        }
      />
    </Screen>
  );
};

export default AgendaScreen;
