import {useNavigation} from '@react-navigation/native';
import {type FC, Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {
  useListAppointments,
  useListAppointmentsInfinite,
} from '../../api/generated/scheduling';
import {PAGED_QUERY} from '../../api/queryClient';
import AppointmentCard from '../../components/appointments/AppointmentCard';
import EmptyState from '../../components/feedback/EmptyState';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import SectionHeader from '../../components/layout/SectionHeader';
import PagedList from '../../components/PagedList';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeFirst} from '../../utils/text';
import type {SectionProps} from './sections';

const MAX_UPCOMING_COUNT = 500;

const AppointmentsSection: FC<SectionProps> = ({patient, header}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const upcomingQuery = useListAppointments({
    patientId: patient.id,
    period: 'upcoming',
    limit: MAX_UPCOMING_COUNT,
  });
  const pastQuery = useListAppointmentsInfinite(
    {patientId: patient.id, period: 'past'},
    {query: PAGED_QUERY},
  );

  const renderAppointment = (appointment: AppointmentRead): ReactElement => (
    <AppointmentCard
      appointment={appointment}
      timeCaption={formatDate(appointment.start, 'shortDay')}
      title={appointment.service}
      subtitle={appointment.professionalName}
      onPress={() =>
        navigation.navigate('AppointmentDetail', {
          appointmentId: appointment.id,
        })
      }
    />
  );

  return (
    <PagedList
      query={pastQuery}
      layout="cards"
      header={
        <>
          {header}
          <SectionHeader title={t('appointments.upcoming.tab')} />
          <QueryView
            query={upcomingQuery}
            skeleton={<ListSkeleton rowCount={1} />}
            isInline>
            {({items}) =>
              items.length > 0 ? (
                items.map(appointment => (
                  <Fragment key={appointment.id}>
                    {renderAppointment(appointment)}
                  </Fragment>
                ))
              ) : (
                <Notice
                  tone="neutral"
                  icon="calendar-blank-outline"
                  message={t('record.appointments.noUpcoming')}
                />
              )
            }
          </QueryView>
        </>
      }
      getSectionTitle={({start}) =>
        capitalizeFirst(formatDate(start, 'monthYear'))
      }
      renderItem={renderAppointment}
      emptyState={
        <EmptyState
          icon="history"
          title={t('record.appointments.emptyTitle')}
          message={t('record.appointments.emptyMessage')}
        />
      }
    />
  );
};

export default AppointmentsSection;
