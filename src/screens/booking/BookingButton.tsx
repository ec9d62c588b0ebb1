import {useQueryClient} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {
  getGetAppointmentQueryKey,
  useBookAppointment,
  useRescheduleAppointment,
} from '../../api/generated/scheduling';
import WriteButton from '../../components/WriteButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {showToast} from '../../utils/toast';

interface Props {
  professionalId: string;
  serviceId: string;
  /** The appointment to move, if this is not a new booking. */
  appointmentId?: string;
  start: string | null;
  onSaved(appointmentId: string): void;
  onSlotUnavailable(): void;
}

const BookingButton: FC<Props> = ({
  professionalId,
  serviceId,
  appointmentId,
  start,
  onSaved,
  onSlotUnavailable,
}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {formatDate, formatTime} = useFormatter();
  const writeOptions = {
    onSuccess: (appointment: AppointmentRead) => {
      // The confirmation screen then draws without a request.
      queryClient.setQueryData(
        getGetAppointmentQueryKey(appointment.id),
        appointment,
      );
      onSaved(appointment.id);
    },
    onRejection: {
      slot_unavailable: (message: string) => {
        showToast('error', message);
        onSlotUnavailable();
      },
    },
  };
  const booking = useWrite(useBookAppointment(), writeOptions);
  const rescheduling = useWrite(useRescheduleAppointment(), writeOptions);

  const saveAppointment = (slotStart: string): Promise<boolean> =>
    appointmentId
      ? rescheduling.submit({
          appointmentId,
          data: {professionalId, start: slotStart},
        })
      : booking.submit({
          data: {
            id: booking.requestId,
            professionalId,
            serviceId,
            start: slotStart,
          },
        });

  const getLabel = (slotStart: string): string =>
    t(appointmentId ? 'booking.moveTo' : 'booking.bookAt', {
      date: formatDate(slotStart, 'shortWeekday'),
      time: formatTime(slotStart),
    });

  return (
    <WriteButton
      label={start ? getLabel(start) : t('booking.chooseTime')}
      isDisabled={!start}
      isPending={booking.isPending || rescheduling.isPending}
      onPress={() => start && saveAppointment(start)}
    />
  );
};

export default BookingButton;
