import {useTranslation} from 'react-i18next';
import type {RescheduleRequest} from '../../../api/generated/api.schemas';
import {useRescheduleAppointment} from '../../../api/generated/scheduling';
import type {Disclosure} from '../../../hooks/useDisclosure';
import {useWrite} from '../../../hooks/useWrite';
import {useTimeRejections} from './useTimeRejections';

interface Move {
  submit(request: RescheduleRequest): Promise<boolean>;
  isPending: boolean;
  isSaved: boolean;
  outsideHoursPrompt: Disclosure;
}

/** Reschedules an appointment, for the form and for a drop alike. */
export const useMove = (
  appointmentId: string,
  showTimeError: (message: string) => void,
): Move => {
  const {t} = useTranslation();
  const {outsideHoursPrompt, onRejection} = useTimeRejections(
    showTimeError,
    t('agenda.form.overlap'),
  );
  const mutation = useRescheduleAppointment();
  const write = useWrite(mutation, {
    successMessage: t('agenda.move.done'),
    onRejection,
  });

  return {
    submit: request =>
      write.submit({
        appointmentId,
        data: {...request, allowOutsideHours: outsideHoursPrompt.isOpen},
      }),
    isPending: write.isPending,
    isSaved: mutation.isSuccess,
    outsideHoursPrompt,
  };
};
