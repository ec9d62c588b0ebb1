import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import WriteButton from '../../components/WriteButton';
import {useMembership} from '../../state/session';
import CancelAppointmentButton from './CancelAppointmentButton';

/** What the patient can still change, or why they can't. */
const AppointmentChanges: FC<{appointment: AppointmentRead}> = ({
  appointment,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hours = useMembership().clinic.cancelCutoffH;
  const {id, professionalId, serviceId} = appointment;

  if (appointment.status !== 'scheduled') {
    return (
      <WriteButton
        variant="tonal"
        icon="calendar-plus"
        label={t('appointments.bookAgain')}
        onPress={() =>
          navigation.navigate('BookAppointment', {professionalId, serviceId})
        }
      />
    );
  }
  if (!appointment.canCancel) {
    return (
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        message={t('errors.cutoff_passed', {hours})}
      />
    );
  }
  return (
    <Card>
      <AppText color="secondaryText">
        {t('appointments.cutoffHint', {hours})}
      </AppText>
      <WriteButton
        variant="tonal"
        icon="calendar-clock-outline"
        label={t('appointments.reschedule')}
        onPress={() =>
          navigation.navigate('BookAppointment', {
            professionalId,
            serviceId,
            appointmentId: id,
          })
        }
      />
      <CancelAppointmentButton appointment={appointment} />
    </Card>
  );
};

export default AppointmentChanges;
