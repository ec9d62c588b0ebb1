import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetAppointment} from '../../api/generated/scheduling';
import AppointmentSummaryCard from '../../components/appointments/AppointmentSummaryCard';
import AttendanceButton, {
  hasAttendanceAction,
} from '../../components/appointments/AttendanceButton';
import ClinicCard from '../../components/ClinicCard';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WaitlistLink from '../../components/waitlist/WaitlistLink';
import type {ScreenProps} from '../../types/navigation';
import AppointmentChanges from './AppointmentChanges';

const MyAppointmentScreen: FC<ScreenProps<'MyAppointment'>> = ({route}) => {
  const {t} = useTranslation();
  const query = useGetAppointment(route.params.appointmentId);

  return (
    <Screen
      header={<Header title={t('appointments.detailTitle')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data &&
        hasAttendanceAction(query.data) && (
          <AttendanceButton appointment={query.data} />
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={40} />
            <ListSkeleton rowCount={3} />
          </>
        }>
        {appointment => (
          <ScrollContent refetch={query.refetch}>
            <Hero />
            <AppointmentSummaryCard appointment={appointment} />
            <ClinicTimeNotice />
            <AppointmentChanges appointment={appointment} />
            {appointment.status === 'scheduled' && (
              <WaitlistLink
                appointmentId={appointment.id}
                professionalId={appointment.professionalId}
                serviceId={appointment.serviceId}
              />
            )}
            <ClinicCard />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default MyAppointmentScreen;
