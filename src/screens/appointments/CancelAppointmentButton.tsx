import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useCancelAppointment} from '../../api/generated/scheduling';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';

const CancelAppointmentButton: FC<{appointment: AppointmentRead}> = ({
  appointment,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatter();
  const sheet = useDisclosure();
  const cancellation = useWrite(useCancelAppointment(), {
    successMessage: t('appointments.cancelled'),
    onSuccess: sheet.close,
  });

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="calendar-remove-outline"
        label={t('appointments.cancel')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('appointments.cancelTitle')}
        message={t('appointments.cancelMessage', {
          date: formatDate(appointment.start, 'longWeekday'),
          time: formatTime(appointment.start),
        })}
        confirmLabel={t('appointments.cancel')}
        cancelLabel={t('appointments.keep')}
        isDestructive
        isPending={cancellation.isPending}
        onConfirm={() =>
          cancellation.submit({appointmentId: appointment.id, data: {}})
        }
      />
    </>
  );
};

export default CancelAppointmentButton;
