import {TabActions, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import StaffAppointmentCard from '../../components/appointments/StaffAppointmentCard';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import WriteButton from '../../components/WriteButton';
import {countMinutesBetween} from '../../utils/calendar';
import {limitAppointments} from './daySummary';

const MAX_CARD_COUNT = 5;

interface Props {
  appointments: AppointmentRead[];
  /** Null lists the whole clinic. */
  professionalId: string | null;
}

const DayAppointments: FC<Props> = ({appointments, professionalId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWholeClinic = professionalId === null;
  const matches = appointments.filter(
    appointment =>
      appointment.status !== 'cancelled' &&
      (isWholeClinic || appointment.professionalId === professionalId),
  );

  if (matches.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('today.empty')}
          message={t('today.emptyHint')}>
          <WriteButton
            variant="tonal"
            icon="calendar-plus"
            label={t('agenda.newAppointment')}
            onPress={() => navigation.navigate('AppointmentForm', {})}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      {limitAppointments(matches, MAX_CARD_COUNT).map(appointment => (
        <StaffAppointmentCard
          key={appointment.id}
          appointment={appointment}
          timeCaption={t('common.minutes', {
            minutes: countMinutesBetween(appointment.start, appointment.end),
          })}
          showsProfessional={isWholeClinic}
        />
      ))}
      {matches.length > MAX_CARD_COUNT && (
        <Button
          variant="text"
          label={t('today.seeAgenda', {total: matches.length})}
          onPress={() =>
            navigation.dispatch(
              TabActions.jumpTo('AgendaTab', {
                screen: 'Agenda',
                params: {date: undefined},
              }),
            )
          }
        />
      )}
    </>
  );
};

export default DayAppointments;
