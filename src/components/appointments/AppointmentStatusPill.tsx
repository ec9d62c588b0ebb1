import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../Pill';
import {
  APPOINTMENT_TONES,
  getDisplayStatus,
  type StatusFields,
} from './appointmentStatus';

const AppointmentStatusPill: FC<{appointment: StatusFields}> = ({
  appointment,
}) => {
  const {t} = useTranslation();
  return (
    <Pill
      tone={APPOINTMENT_TONES[appointment.status]}
      label={t(`appointments.status.${getDisplayStatus(appointment)}`)}
    />
  );
};

export default AppointmentStatusPill;
