import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppointmentPeriod} from '../../api/generated/api.schemas';
import {useListAppointmentsInfinite} from '../../api/generated/scheduling';
import {useListWaitlistEntries} from '../../api/generated/waitlist';
import {PAGED_QUERY} from '../../api/queryClient';
import AppointmentCard from '../../components/appointments/AppointmentCard';
import EmptyState from '../../components/feedback/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import TabStrip from '../../components/TabStrip';
import WriteButton from '../../components/WriteButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import type {ScreenProps} from '../../types/navigation';
import {capitalizeFirst} from '../../utils/text';
import WaitlistEntries from './WaitlistEntries';

const MyAppointmentsScreen: FC<ScreenProps<'MyAppointments'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const openBooking = useOpenBooking();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = useListAppointmentsInfinite({period}, {query: PAGED_QUERY});
  const hasAppointments = Boolean(query.data?.pages[0]?.items.length);
  const waitlistQuery = useListWaitlistEntries();
  const waitlistEntries = waitlistQuery.data?.items ?? [];
  useRefetchOnFocus(waitlistQuery.refetch);

  return (
    <Screen
      header={<Header title={t('appointments.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <TabStrip
        tabs={Object.values(AppointmentPeriod).map(value => ({
          value,
          label: t(`appointments.${value}.tab`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <PagedList
        key={period}
        query={query}
        layout="cards"
        header={
          period === 'upcoming' &&
          waitlistEntries.length > 0 && (
            <WaitlistEntries entries={waitlistEntries} />
          )
        }
        bottomPadding={hasAppointments ? FLOATING_BUTTON_CLEARANCE : 0}
        getSectionTitle={({start}) =>
          capitalizeFirst(formatDate(start, 'monthYear'))
        }
        renderItem={appointment => (
          <AppointmentCard
            appointment={appointment}
            timeCaption={capitalizeFirst(
              formatDate(appointment.start, 'weekdayAndDay'),
            )}
            title={appointment.service}
            subtitle={appointment.professionalName}
            onPress={() =>
              navigation.navigate('MyAppointment', {
                appointmentId: appointment.id,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={period === 'past' ? 'history' : 'calendar-blank-outline'}
            title={t(`appointments.${period}.empty`)}
            message={t(`appointments.${period}.emptyHint`)}>
            <WriteButton label={t('booking.title')} onPress={openBooking} />
          </EmptyState>
        }
      />
      {hasAppointments && (
        <FloatingButton
          icon="plus"
          label={t('booking.title')}
          onPress={openBooking}
        />
      )}
    </Screen>
  );
};

export default MyAppointmentsScreen;
