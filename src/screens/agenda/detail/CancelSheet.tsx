import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useCancelAppointment} from '../../../api/generated/scheduling';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useFormatter} from '../../../hooks/useFormatter';
import {useWrite} from '../../../hooks/useWrite';
import {MAX_REASON_LENGTH} from '../textLimits';

interface Props {
  appointment: AppointmentRead;
  onClose(): void;
}

/** Open while it is mounted. */
const CancelSheet: FC<Props> = ({appointment, onClose}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const form = useForm({defaultValues: {reason: ''}});
  const cancellation = useWrite(useCancelAppointment(), {
    form,
    successMessage: t('appointments.cancelled'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('appointments.cancelTitle')}
      message={t('agenda.detail.cancelMessage', {
        name: appointment.patientName,
        date: formatDateTime(appointment.start),
      })}
      confirmLabel={t('appointments.cancel')}
      cancelLabel={t('appointments.keep')}
      isDestructive
      isPending={cancellation.isPending}
      onConfirm={form.handleSubmit(data =>
        cancellation.submit({appointmentId: appointment.id, data}),
      )}>
      <TextField
        control={form.control}
        name="reason"
        label={t('agenda.reason')}
        hint={t('agenda.notes.hint')}
        icon="text-short"
        isRequired
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
};

export default CancelSheet;
