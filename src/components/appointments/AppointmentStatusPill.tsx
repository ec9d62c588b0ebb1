import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import Pill from '../Pill';
import {APPOINTMENT_TONES, getDisplayStatus} from './appointmentStatus';

const AppointmentStatusPill: FC<{appointment: AppointmentRead}> = ({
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
