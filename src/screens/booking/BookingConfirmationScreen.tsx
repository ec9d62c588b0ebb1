import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPatientHome} from '../../api/generated/home';
import {useGetAppointment} from '../../api/generated/scheduling';
import AppointmentSummaryCard from '../../components/appointments/AppointmentSummaryCard';
import Button from '../../components/Button';
import ClinicCard from '../../components/ClinicCard';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import EmptyState from '../../components/feedback/EmptyState';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PendingAnamnesisRow from '../../components/PendingAnamnesisRow';
import {useOpenTab} from '../../hooks/useOpenTab';
import type {ScreenProps} from '../../types/navigation';

const BookingConfirmationScreen: FC<ScreenProps<'BookingConfirmation'>> = ({
  route,
}) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {appointmentId, isRescheduled} = route.params;
  const query = useGetAppointment(appointmentId);
  const pendingAnamnesis = useGetPatientHome().data?.pendingItems.anamneses[0];

  return (
    <Screen
      header={
        <Header
          title={t(isRescheduled ? 'appointments.reschedule' : 'booking.title')}
        />
      }
      footer={
        <Button
          label={t('booking.viewAppointments')}
          onPress={() => openTab('AppointmentsTab')}
        />
      }>
      <ScrollContent>
        <EmptyState
          tone="success"
          icon="calendar-check-outline"
          title={t(isRescheduled ? 'booking.rescheduled' : 'booking.booked')}
          message={t('booking.confirmationHint')}
        />
        <QueryView
          query={query}
          isInline
          skeleton={<CardSkeleton contentHeight={40} />}>
          {appointment => <AppointmentSummaryCard appointment={appointment} />}
        </QueryView>
        {pendingAnamnesis && (
          <RowGroup>
            <PendingAnamnesisRow anamnesis={pendingAnamnesis} />
          </RowGroup>
        )}
        <ClinicCard />
      </ScrollContent>
    </Screen>
  );
};

export default BookingConfirmationScreen;
