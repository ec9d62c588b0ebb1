import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useConfirmAppointment} from '../../api/generated/scheduling';
import {useWrite} from '../../hooks/useWrite';
import WriteButton from '../WriteButton';

export const hasAttendanceAction = (appointment: AppointmentRead): boolean =>
  appointment.canCheckIn || appointment.canConfirm;

/** A patient's next step: Check in on the day, and Confirm before it. */
const AttendanceButton: FC<{appointment: AppointmentRead}> = ({
  appointment,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmation = useWrite(useConfirmAppointment(), {
    successMessage: t('appointments.confirmed'),
  });
  const appointmentId = appointment.id;

  if (appointment.canCheckIn) {
    return (
      <WriteButton
        icon="qrcode-scan"
        label={t('appointments.checkIn')}
        onPress={() => navigation.navigate('CheckIn', {appointmentId})}
      />
    );
  }
  return (
    <WriteButton
      icon="check"
      label={t('appointments.confirm')}
      isPending={confirmation.isPending}
      onPress={() => confirmation.submit({appointmentId})}
    />
  );
};

export default AttendanceButton;
